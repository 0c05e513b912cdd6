import { Screen, TitleHeader } from '../../components/ui';

export function MyWeekScreen() {
  return <Screen header={<TitleHeader title="MyWeek" />}>{null}</Screen>;
}
