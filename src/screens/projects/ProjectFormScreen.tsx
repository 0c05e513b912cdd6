import { Screen, TitleHeader } from '../../components/ui';

export function ProjectFormScreen() {
  return <Screen header={<TitleHeader title="ProjectForm" />}>{null}</Screen>;
}
