import { Screen, TitleHeader } from '../../components/ui';

export function ItemFormScreen() {
  return <Screen header={<TitleHeader title="ItemForm" />}>{null}</Screen>;
}
