import { difference } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireAdminOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { writeProjectFields } from '../projects/writeProject';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { findReadableProjectIds, getMember, requireOtherActiveAdmin } from './members';

async function removeFromProjectLeads(transaction: Transaction, userId: string): Promise<void> {
  const ledProjects = collections.projects.where('leadIds', 'array-contains', userId);
  for (const snapshot of (await transaction.get(ledProjects.select())).docs) {
    writeProjectFields(transaction, snapshot.id, { leadIds: FieldValue.arrayRemove(userId) });
  }
}

export const changeRole = withTransaction<'changeRole'>(
  async ({ userId, role }, { caller, transaction }) => {
    const member = await getMember(transaction, requireAdminOrgId(caller), userId);
    if (member.role === role) {
      return null;
    }
    await requireOtherActiveAdmin(transaction, member);
    const projectIds = await findReadableProjectIds(transaction, { ...member, role });

    if (role === 'member') {
      await removeFromProjectLeads(transaction, userId);
    }
    transaction.update(collections.users.doc(userId), { role, projectIds });

    const lostProjectIds = difference(member.projectIds, projectIds);
    if (lostProjectIds.length > 0) {
      enqueueSweep(transaction, {
        kind: 'revokeProjectAccess',
        userId,
        projectIds: lostProjectIds,
      });
    }
    return null;
  },
);
