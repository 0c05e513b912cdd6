import { union } from 'es-toolkit';
import { withTransaction } from '../core/handlers';
import { getManagedProject } from './access';
import { grantProjectAccess, requireActiveColleagues, requireMemberCapacity } from './members';
import { writeProjectFields } from './writeProject';

export const addProjectMembers = withTransaction<'addProjectMembers'>(
  async ({ projectId, userIds }, { caller, transaction }) => {
    const project = await getManagedProject(transaction, caller, projectId);
    const memberIds = union(project.memberIds, userIds);
    requireMemberCapacity(memberIds, 'userIds');
    await requireActiveColleagues(transaction, project.orgId, userIds, 'userIds');

    writeProjectFields(transaction, projectId, { memberIds });
    grantProjectAccess(transaction, projectId, userIds);
    return null;
  },
);
