import { Screen, TitleHeader } from '../../components/ui';

export function ProjectMembersScreen() {
  return <Screen header={<TitleHeader title="ProjectMembers" />}>{null}</Screen>;
}
