import { union } from 'es-toolkit';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { getManagedProject } from './access';
import { grantProjectAccess, requireActiveColleagues, requireMemberCapacity } from './members';

export const addProjectMembers = withTransaction<'addProjectMembers'>(
  async ({ projectId, userIds }, { caller, transaction }) => {
    const project = await getManagedProject(transaction, caller, projectId);
    const memberIds = union(project.memberIds, userIds);
    requireMemberCapacity(memberIds, 'userIds');
    await requireActiveColleagues(transaction, project.orgId, userIds, 'userIds');

    transaction.update(collections.projects.doc(projectId), { memberIds });
    grantProjectAccess(transaction, projectId, userIds);
    return null;
  },
);
