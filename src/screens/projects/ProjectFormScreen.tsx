import { canCreateProjects } from '../../../domain/rights';
import { AccessGate } from '../../components/AccessGate';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { ProjectForm } from './form/ProjectForm';
import { ProjectGate } from './ProjectGate';

export function ProjectFormScreen({ route }: StackScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  const profile = useProfile();
  if (projectId === undefined) {
    return (
      <AccessGate hasAccess={canCreateProjects(profile)}>
        <ProjectForm project={null} />
      </AccessGate>
    );
  }
  return (
    <ProjectGate projectId={projectId} isManagerOnly>
      {project => <ProjectForm project={project} />}
    </ProjectGate>
  );
}
