import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';

export const setWeekStart = withTransaction<'setWeekStart'>(
  async ({ weekStart }, { caller, transaction }) => {
    transaction.update(collections.organizations.doc(requireAdminOrgId(caller)), { weekStart });
    return null;
  },
);
