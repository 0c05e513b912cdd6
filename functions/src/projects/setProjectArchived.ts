import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { getReadableProject, requireProjectManager } from './access';

export const setProjectArchived = withTransaction<'setProjectArchived'>(
  async ({ projectId, archived }, { caller, transaction }) => {
    requireProjectManager(caller, await getReadableProject(transaction, caller, projectId));
    transaction.update(collections.projects.doc(projectId), { archived });
    return null;
  },
);
