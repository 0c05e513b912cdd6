import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { getMember, requireOtherActiveAdmin } from './members';

/**
 * The Auth account stays enabled: every rule and callable checks `active`, and an open app learns
 * of the change from its own user document.
 */
export const setUserActive = withTransaction<'setUserActive'>(
  async ({ userId, active }, { caller, transaction }) => {
    const member = await getMember(transaction, requireAdminOrgId(caller), userId);
    if (!active) {
      await requireOtherActiveAdmin(transaction, member);
    }
    transaction.update(collections.users.doc(userId), { active });
    return null;
  },
);
