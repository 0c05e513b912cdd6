import { chunk, union, uniq } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../../domain/errors';
import { isInvitationExpired } from '../../../../domain/invitations';
import { IN_FILTER_SIZE } from '../../../../domain/limits';
import type { Invitation } from '../../../../domain/models';
import type { ParsedInput } from '../../../../domain/operations';
import type { InvitationOutcome } from '../../../../domain/operations/organization';
import { canReadProject } from '../../../../domain/rights';
import { requireAdminOrgId } from '../../core/caller';
import { collections } from '../../core/collections';
import { getOrganization } from '../../core/documents';
import { firestore } from '../../core/firebase';
import { withCaller, type CallerContext, type Handler } from '../../core/handlers';
import type { MailService } from '../../mail/MailService';
import { createSendFields, getInvitationId } from './invitationDocuments';
import { mailInvitations } from './mailInvitations';
import { hasLastMailFailed, readMailLog, reserveMail, wasMailedByRequest } from './mailLog';

async function findByEmails<Model>(
  transaction: Transaction,
  query: Query<Model>,
  emails: string[],
): Promise<Model[]> {
  const snapshots = await Promise.all(
    chunk(emails, IN_FILTER_SIZE).map(batch => transaction.get(query.where('email', 'in', batch))),
  );
  return snapshots.flatMap(snapshot => snapshot.docs.map(document => document.data()));
}

/** Returns each address's outcome before mailing, and the invitations to mail. */
async function storeInvitations(
  transaction: Transaction,
  input: ParsedInput<'inviteMembers'>,
  context: CallerContext,
) {
  const { caller, clientId, now } = context;
  const orgId = requireAdminOrgId(caller);
  if (!input.projectIds.every(projectId => canReadProject(caller, projectId))) {
    throw new AppError('invalidInput', 'Choose projects of your organization.', 'projectIds');
  }

  const emails = uniq(input.emails);
  const [organization, log, members, existingInvitations] = await Promise.all([
    getOrganization(orgId, transaction),
    readMailLog(transaction, orgId, now),
    findByEmails(transaction, collections.users.where('orgId', '==', orgId), emails),
    findByEmails(transaction, collections.invitations.where('orgId', '==', orgId), emails),
  ]);

  function getOutcome(email: string): InvitationOutcome {
    if (wasMailedByRequest(log, email, clientId)) {
      return 'invited';
    }
    if (members.some(member => member.email === email)) {
      return 'alreadyMember';
    }
    const isPending = existingInvitations.some(
      invitation => invitation.email === email && !isInvitationExpired(invitation, now),
    );
    return isPending && !hasLastMailFailed(log, email) ? 'alreadyInvited' : 'invited';
  }

  const results = emails.map(email => ({ email, outcome: getOutcome(email) }));
  const recipients = emails.filter(
    email => getOutcome(email) === 'invited' && !wasMailedByRequest(log, email, clientId),
  );
  const invitations = recipients.map((email): Invitation => ({
    id: getInvitationId(orgId, email),
    orgId,
    orgName: organization.name,
    email,
    role: input.role,
    projectIds: input.projectIds,
    ...createSendFields(caller, now),
  }));

  reserveMail(transaction, log, recipients, context);
  for (const invitation of invitations) {
    transaction.set(collections.invitations.doc(invitation.id), invitation);
  }
  for (const { id, email, projectIds } of existingInvitations) {
    if (getOutcome(email) === 'alreadyInvited') {
      transaction.update(collections.invitations.doc(id), {
        projectIds: union(projectIds, input.projectIds),
      });
    }
  }
  return { results, invitations };
}

export function createInviteMembersHandler(mailService: MailService): Handler<'inviteMembers'> {
  return withCaller<'inviteMembers'>(async (input, context) => {
    const { results, invitations } = await firestore.runTransaction(transaction =>
      storeInvitations(transaction, input, context),
    );
    const failedEmails = await mailInvitations(mailService, invitations, context);
    return {
      results: results.map(({ email, outcome }) => ({
        email,
        outcome: failedEmails.includes(email) ? 'mailFailed' : outcome,
      })),
    };
  });
}
