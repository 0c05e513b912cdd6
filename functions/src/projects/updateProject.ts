import { AppError } from '../../../domain/errors';
import { withTransaction } from '../core/handlers';
import { getManagedProject } from './access';
import { requireUnusedKey } from './projectKeys';
import { writeProjectFields } from './writeProject';

export const updateProject = withTransaction<'updateProject'>(
  async ({ projectId, name, key }, { caller, transaction }) => {
    const project = await getManagedProject(transaction, caller, projectId);
    if (key !== project.key) {
      if (project.hasItems) {
        throw new AppError('invalidInput', 'The key is fixed once a project has items.', 'key');
      }
      await requireUnusedKey(transaction, project.orgId, key);
    }
    writeProjectFields(transaction, projectId, { name, key });
    return null;
  },
);
