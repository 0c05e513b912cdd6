import { Screen, TitleHeader } from '../../components/ui';

export function NotificationsScreen() {
  return <Screen header={<TitleHeader title="Notifications" />}>{null}</Screen>;
}
