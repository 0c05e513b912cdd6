import { Screen, TitleHeader } from '../../components/ui';

export function DashboardsScreen() {
  return <Screen header={<TitleHeader title="Dashboards" />}>{null}</Screen>;
}
