import { Screen, TitleHeader } from '../../components/ui';

export function ProjectsScreen() {
  return <Screen header={<TitleHeader title="Projects" />}>{null}</Screen>;
}
