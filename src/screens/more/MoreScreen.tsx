import { Screen, TitleHeader } from '../../components/ui';

export function MoreScreen() {
  return <Screen header={<TitleHeader title="More" />}>{null}</Screen>;
}
