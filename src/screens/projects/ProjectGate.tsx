import type { ReactNode } from 'react';
import type { Project } from '../../../domain/models';
import { canManageProject } from '../../../domain/rights';
import { AccessGate } from '../../components/AccessGate';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectProject } from '../../store/selectors/directory';

interface ProjectGateProps {
  projectId: string;
  isManagerOnly?: boolean;
  children(project: Project): ReactNode;
}

/** Provides the live project, and sends the user Home when they lose access to it. */
export function ProjectGate({ projectId, isManagerOnly, children }: ProjectGateProps) {
  const profile = useProfile();
  const project = useAppSelector(state => selectProject(state, projectId));
  const hasAccess = !!project && (!isManagerOnly || canManageProject(profile, project));
  return <AccessGate hasAccess={hasAccess}>{project && children(project)}</AccessGate>;
}
