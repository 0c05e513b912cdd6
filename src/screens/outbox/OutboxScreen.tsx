import { Screen, TitleHeader } from '../../components/ui';

export function OutboxScreen() {
  return <Screen header={<TitleHeader title="Outbox" />}>{null}</Screen>;
}
