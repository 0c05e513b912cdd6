import { Screen, TitleHeader } from '../../components/ui';

export function InboxScreen() {
  return <Screen header={<TitleHeader title="Inbox" />}>{null}</Screen>;
}
