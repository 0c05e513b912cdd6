import { Screen, TitleHeader } from '../../components/ui';

export function ItemLinkScreen() {
  return <Screen header={<TitleHeader title="ItemLink" />}>{null}</Screen>;
}
