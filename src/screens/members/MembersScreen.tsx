import { Screen, TitleHeader } from '../../components/ui';

export function MembersScreen() {
  return <Screen header={<TitleHeader title="Members" />}>{null}</Screen>;
}
