import { Screen, TitleHeader } from '../../components/ui';

export function SearchScreen() {
  return <Screen header={<TitleHeader title="Search" />}>{null}</Screen>;
}
