import { AppError } from '../../../../domain/errors';
import type { Invitation } from '../../../../domain/models';
import { requireAdminOrgId } from '../../core/caller';
import { collections } from '../../core/collections';
import { firestore } from '../../core/firebase';
import { withCaller, type CallerContext, type Handler } from '../../core/handlers';
import type { MailService } from '../../mail/MailService';
import { createSendFields, getInvitation } from './invitationDocuments';
import { mailInvitations } from './mailInvitations';
import { readMailLog, reserveMail, wasMailedByRequest } from './mailLog';

/** Restarts the invitation's lifetime. Returns null when the request is a replay. */
function renewInvitation(invitationId: string, context: CallerContext): Promise<Invitation | null> {
  const { caller, clientId, now } = context;
  const orgId = requireAdminOrgId(caller);

  return firestore.runTransaction(async transaction => {
    const [invitation, log] = await Promise.all([
      getInvitation(transaction, orgId, invitationId),
      readMailLog(transaction, orgId, now),
    ]);
    if (wasMailedByRequest(log, invitation.email, clientId)) {
      return null;
    }
    const renewedInvitation = { ...invitation, ...createSendFields(caller, now) };
    reserveMail(transaction, log, [invitation.email], context);
    transaction.set(collections.invitations.doc(invitationId), renewedInvitation);
    return renewedInvitation;
  });
}

export function createResendInvitationHandler(
  mailService: MailService,
): Handler<'resendInvitation'> {
  return withCaller<'resendInvitation'>(async ({ invitationId }, context) => {
    const invitation = await renewInvitation(invitationId, context);
    if (!invitation) {
      return null;
    }
    const failedEmails = await mailInvitations(mailService, [invitation], context);
    if (failedEmails.length > 0) {
      throw new AppError('mailUnavailable');
    }
    return null;
  });
}
