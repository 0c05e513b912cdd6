import { withTransaction } from '../core/handlers';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { getReadableProject, requireProjectManager } from './access';
import { writeProjectFields } from './writeProject';

export const setProjectArchived = withTransaction<'setProjectArchived'>(
  async ({ projectId, archived }, { caller, transaction }) => {
    const project = await getReadableProject(transaction, caller, projectId);
    requireProjectManager(caller, project);
    writeProjectFields(transaction, projectId, { archived });
    enqueueSweep(transaction, { kind: 'copyArchivedFlag', projectId, orgId: project.orgId });
    return null;
  },
);
