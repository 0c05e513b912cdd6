import { compact, union } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../../domain/errors';
import { isInvitationExpired } from '../../../../domain/invitations';
import { LIMITS } from '../../../../domain/limits';
import type { Invitation, User } from '../../../../domain/models';
import { collections } from '../../core/collections';
import { withTransaction, type WriteContext } from '../../core/handlers';
import { writeProjectFields } from '../../projects/writeProject';
import { deleteOrganization } from '../deleteOrganization';
import { findReadableProjectIds, isOnlyMember } from '../members';
import { createMissingInvitationError } from './invitationDocuments';

async function getPendingInvitation(
  invitationId: string,
  { caller, transaction, now }: WriteContext,
): Promise<Invitation> {
  const invitation = (await transaction.get(collections.invitations.doc(invitationId))).data();
  if (invitation?.email !== caller.email) {
    throw createMissingInvitationError();
  }
  // The invitations of a deleted organization exist until its sweep reaches them.
  if (!(await transaction.get(collections.organizations.doc(invitation.orgId))).exists) {
    throw createMissingInvitationError();
  }
  if (isInvitationExpired(invitation, now)) {
    throw new AppError(
      'notFound',
      `This invitation has expired. Ask ${invitation.invitedByName} to send it again.`,
    );
  }
  return invitation;
}

async function requireCanLeaveOrganization(transaction: Transaction, user: User): Promise<void> {
  // An only member is an admin, whose `projectIds` lists every project of the organization.
  if (user.projectIds.length > 0 || !(await isOnlyMember(transaction, user))) {
    throw new AppError(
      'forbidden',
      'You are already in an organization. You can leave it only if it has no other members and no projects.',
    );
  }
}

async function getJoinableProjectIds(
  transaction: Transaction,
  invitation: Invitation,
): Promise<string[]> {
  const snapshots = await Promise.all(
    invitation.projectIds.map(projectId => transaction.get(collections.projects.doc(projectId))),
  );
  const projects = compact(snapshots.map(snapshot => snapshot.data()));
  const fullProject = projects.find(
    ({ memberIds }) => memberIds.length >= LIMITS.membersPerProject,
  );
  if (fullProject) {
    throw new AppError(
      'limitReached',
      `${fullProject.name} already has ${LIMITS.membersPerProject} members, the most a project can have. Ask ${invitation.invitedByName} for a new invitation.`,
    );
  }
  return projects.map(project => project.id);
}

export const acceptInvitation = withTransaction<'acceptInvitation'>(
  async ({ invitationId }, context) => {
    const { caller, transaction } = context;
    const invitation = await getPendingInvitation(invitationId, context);
    if (caller.orgId !== null) {
      await requireCanLeaveOrganization(transaction, caller);
    }
    const { orgId, role } = invitation;
    const [joinedProjectIds, readableProjectIds] = await Promise.all([
      getJoinableProjectIds(transaction, invitation),
      findReadableProjectIds(transaction, { ...caller, orgId, role }),
    ]);

    if (caller.orgId !== null) {
      deleteOrganization(transaction, caller.orgId);
    }
    for (const projectId of joinedProjectIds) {
      writeProjectFields(transaction, projectId, {
        memberIds: FieldValue.arrayUnion(caller.id),
      });
    }
    const projectIds = union(joinedProjectIds, readableProjectIds);
    transaction.update(collections.users.doc(caller.id), { orgId, role, projectIds });
    transaction.delete(collections.invitations.doc(invitationId));
    return { orgId };
  },
);
