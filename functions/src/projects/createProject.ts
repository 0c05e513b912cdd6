import { union } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { canCreateProjects } from '../../../domain/rights';
import { DEFAULT_STATES } from '../../../domain/workflow';
import { requireOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { grantProjectAccess, requireActiveColleagues, requireMemberCapacity } from './members';
import { requireUnusedKey } from './projectKeys';
import { writeNewProject } from './writeProject';

export const createProject = withTransaction<'createProject'>(
  async ({ name, key, memberIds: chosenIds }, { caller, transaction }) => {
    const orgId = requireOrgId(caller);
    if (!canCreateProjects(caller)) {
      throw new AppError('forbidden', 'Only a lead or an admin can create a project.');
    }
    const memberIds = union([caller.id], chosenIds);
    requireMemberCapacity(memberIds, 'memberIds');

    const [admins, projectCount] = await Promise.all([
      transaction.get(
        collections.users.where('orgId', '==', orgId).where('role', '==', 'admin').select(),
      ),
      transaction.get(collections.projects.where('orgId', '==', orgId).count()),
    ]);
    if (projectCount.data().count >= LIMITS.projectsPerOrganization) {
      throw new AppError(
        'limitReached',
        `An organization can have at most ${LIMITS.projectsPerOrganization} projects.`,
      );
    }
    await requireUnusedKey(transaction, orgId, key);
    await requireActiveColleagues(transaction, orgId, memberIds, 'memberIds');

    const projectId = collections.projects.doc().id;
    writeNewProject(transaction, {
      id: projectId,
      projectId,
      orgId,
      key,
      name,
      memberIds,
      leadIds: [caller.id],
      states: DEFAULT_STATES,
      archived: false,
      hasItems: false,
    });
    const adminIds = admins.docs.map(admin => admin.id);
    grantProjectAccess(transaction, projectId, union(memberIds, adminIds));
    return { projectId };
  },
);
