import { chunk, difference } from 'es-toolkit';
import type { Invitation, Role } from '../../../../domain/models';
import { INVITATION_LIMITS } from '../../../../domain/operations/organization';
import { requireOrgId } from '../../core/caller';
import type { CallerContext } from '../../core/handlers';
import type { Mail, MailService } from '../../mail/MailService';
import { renderMail } from '../../mail/renderMail';
import { recordFailedMail } from './mailLog';

/** SMTP servers limit the simultaneous connections of one sender. */
const MAIL_BATCH_SIZE = 10;

const ROLE_PHRASES: Record<Role, string> = {
  member: 'a member',
  lead: 'a lead',
  admin: 'an admin',
};

function createInvitationMail({ email, orgName, role, invitedByName }: Invitation): Mail {
  return renderMail({
    to: email,
    subject: `${invitedByName} invited you to ${orgName} on Intray`,
    heading: `Join ${orgName} on Intray`,
    blocks: [
      {
        kind: 'paragraph',
        text: `${invitedByName} invited you to join ${orgName} as ${ROLE_PHRASES[role]}. Intray keeps your team's work items, and the chat about them, on your phone.`,
      },
      {
        kind: 'paragraph',
        text: 'To accept, open the Intray app and sign up or sign in with this address:',
      },
      { kind: 'quote', text: email },
      { kind: 'paragraph', text: `The invitation lasts ${INVITATION_LIMITS.lifetimeDays} days.` },
    ],
    footer: 'If you did not expect this invitation, ignore this e-mail.',
  });
}

/** Mails `invitations`, which `reserveMail` has logged. Returns the addresses that failed. */
export async function mailInvitations(
  mailService: MailService,
  invitations: Invitation[],
  context: CallerContext,
): Promise<string[]> {
  const delivered: Invitation[] = [];
  for (const batch of chunk(invitations, MAIL_BATCH_SIZE)) {
    const results = await Promise.allSettled(
      batch.map(invitation => mailService.send(createInvitationMail(invitation))),
    );
    const deliveredInBatch = batch.filter((_, index) => results[index]?.status === 'fulfilled');
    if (deliveredInBatch.length === 0) {
      // The server is down. A timeout for each further batch would outlast the request.
      break;
    }
    delivered.push(...deliveredInBatch);
  }

  const failedEmails = difference(invitations, delivered).map(invitation => invitation.email);
  if (failedEmails.length > 0) {
    await recordFailedMail(requireOrgId(context.caller), failedEmails, context);
  }
  return failedEmails;
}
