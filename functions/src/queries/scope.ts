import { difference } from 'es-toolkit';
import type { Project, User } from '../../../domain/models';
import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { requireReadableProject } from '../projects/access';

/** The projects that a dashboard or an item list covers. */
export interface Scope {
  orgId: string;
  projectIds: string[];
  /** Null for the organization. */
  project: Project | null;
}

/** A null `projectId` means every unarchived project of the organization, for admins only. */
export async function getScope(caller: User, projectId: string | null): Promise<Scope> {
  if (projectId !== null) {
    const snapshot = await collections.projects.doc(projectId).get();
    const project = requireReadableProject(caller, snapshot.data());
    return { orgId: project.orgId, projectIds: [projectId], project };
  }

  const orgId = requireAdminOrgId(caller);
  const archivedProjects = await collections.projects
    .where('orgId', '==', orgId)
    .where('archived', '==', true)
    .select()
    .get();
  const archivedIds = archivedProjects.docs.map(project => project.id);
  return { orgId, projectIds: difference(caller.projectIds, archivedIds), project: null };
}
