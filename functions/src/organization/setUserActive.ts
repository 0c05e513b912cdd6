import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { getMember, requireOtherActiveAdmin } from './members';

/**
 * The Auth account stays enabled: every rule and callable checks `active`, and an open app learns
 * of the change from its own user document.
 */
export const setUserActive = withTransaction<'setUserActive'>(
  async ({ userId, active }, { caller, transaction }) => {
    const orgId = requireAdminOrgId(caller);
    const member = await getMember(transaction, orgId, userId);
    if (!active) {
      await requireOtherActiveAdmin(transaction, member);
    }
    transaction.update(collections.users.doc(userId), { active });
    enqueueSweep(transaction, { kind: 'copyActiveFlag', userId, orgId });
    return null;
  },
);
