import type { StackScreenProps } from '../../navigation/routes';
import { ProjectMembers } from './members/ProjectMembers';
import { ProjectGate } from './ProjectGate';

export function ProjectMembersScreen({ route }: StackScreenProps<'ProjectMembers'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => <ProjectMembers project={project} />}
    </ProjectGate>
  );
}
