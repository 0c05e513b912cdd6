import { Screen, TitleHeader } from '../../components/ui';

export function LaunchScreen() {
  return <Screen header={<TitleHeader title="Launch" />}>{null}</Screen>;
}
