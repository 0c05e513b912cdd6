import type { StackScreenProps } from '../../navigation/routes';
import { ProjectForm } from './form/ProjectForm';
import { ProjectGate } from './ProjectGate';

export function ProjectFormScreen({ route }: StackScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  if (projectId === undefined) {
    return <ProjectForm project={null} />;
  }
  return (
    <ProjectGate projectId={projectId} isManagerOnly>
      {project => <ProjectForm project={project} />}
    </ProjectGate>
  );
}
