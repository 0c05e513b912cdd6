import { Screen, TitleHeader } from '../../components/ui';

export function ItemScreen() {
  return <Screen header={<TitleHeader title="Item" />}>{null}</Screen>;
}
