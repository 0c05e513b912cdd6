import { Screen, TitleHeader } from '../../components/ui';

export function ProjectScreen() {
  return <Screen header={<TitleHeader title="Project" />}>{null}</Screen>;
}
