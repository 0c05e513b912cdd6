import { Screen, TitleHeader } from '../../components/ui';

export function ItemListScreen() {
  return <Screen header={<TitleHeader title="ItemList" />}>{null}</Screen>;
}
