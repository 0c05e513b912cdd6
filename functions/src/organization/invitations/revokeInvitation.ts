import { requireAdminOrgId } from '../../core/caller';
import { collections } from '../../core/collections';
import { withTransaction } from '../../core/handlers';
import { getInvitation } from './invitationDocuments';

export const revokeInvitation = withTransaction<'revokeInvitation'>(
  async ({ invitationId }, { caller, transaction }) => {
    const invitation = await getInvitation(transaction, requireAdminOrgId(caller), invitationId);
    transaction.delete(collections.invitations.doc(invitation.id));
    return null;
  },
);
