import { Filter } from 'firebase-admin/firestore';
import type { Project, User } from '../../../domain/models';
import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { requireReadableProject } from '../projects/access';
import { completePendingSweeps } from '../sweeps/runSweep';

/** The projects that a dashboard or an item list covers. */
export interface Scope {
  orgId: string;
  /** Selects the items, or the time entries, of those projects. */
  filter: Filter;
  /** Null for the organization. */
  project: Project | null;
}

/** A null `projectId` means every unarchived project of the organization, for admins only. */
export async function getScope(caller: User, projectId: string | null): Promise<Scope> {
  if (projectId !== null) {
    const snapshot = await collections.projects.doc(projectId).get();
    const project = requireReadableProject(caller, snapshot.data());
    return { orgId: project.orgId, filter: Filter.where('projectId', '==', projectId), project };
  }

  const orgId = requireAdminOrgId(caller);
  await completePendingSweeps(orgId, 'copyArchivedFlag');
  const filter = Filter.and(
    Filter.where('orgId', '==', orgId),
    Filter.where('isArchived', '==', false),
  );
  return { orgId, filter, project: null };
}
