import type { StackScreenProps } from '../../navigation/routes';
import { ProjectGate } from './ProjectGate';
import { WorkflowEditor } from './workflow/WorkflowEditor';

export function WorkflowScreen({ route }: StackScreenProps<'Workflow'>) {
  return (
    <ProjectGate projectId={route.params.projectId} isManagerOnly>
      {project => <WorkflowEditor project={project} />}
    </ProjectGate>
  );
}
