import type { Transaction } from 'firebase-admin/firestore';
import moment from 'moment';
import { AppError } from '../../../../domain/errors';
import type { Invitation, User } from '../../../../domain/models';
import { INVITATION_LIMITS } from '../../../../domain/operations/organization';
import { hashEmail } from '../../accounts/hashEmail';
import { collections } from '../../core/collections';

/** Deterministic, so an organization has at most one invitation per address. */
export function getInvitationId(orgId: string, email: string): string {
  return `${orgId}_${hashEmail(email)}`;
}

/** The fields that are set each time an invitation is sent. */
export function createSendFields(sender: User, now: number) {
  return {
    invitedBy: sender.id,
    invitedByName: sender.displayName,
    sentAt: now,
    expiresAt: moment.utc(now).add(INVITATION_LIMITS.lifetimeDays, 'days').valueOf(),
  };
}

export function createMissingInvitationError(): AppError {
  return new AppError('notFound', 'This invitation was withdrawn or already accepted.');
}

/** An unknown `invitationId` and an invitation of another organization fail alike. */
export async function getInvitation(
  transaction: Transaction,
  orgId: string,
  invitationId: string,
): Promise<Invitation> {
  const invitation = (await transaction.get(collections.invitations.doc(invitationId))).data();
  if (invitation?.orgId !== orgId) {
    throw createMissingInvitationError();
  }
  return invitation;
}
