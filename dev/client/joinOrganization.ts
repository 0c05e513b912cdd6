import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import type { Role } from '../../domain/models';
import type { Account } from './accounts';

/** Has `admin` invite `invitee`, who accepts. */
export async function joinOrganization(admin: Account, invitee: Account, role: Role) {
  await admin.callOperation('inviteMembers', { emails: [invitee.email], role, projectIds: [] });
  const invitations = collection(invitee.restFirestore, 'invitations');
  const snapshot = await getDocs(query(invitations, where('email', '==', invitee.email)));
  const invitation = snapshot.docs.find(candidate => candidate.get('invitedBy') === admin.id);
  if (!invitation) {
    throw new Error(`No invitation from ${admin.email} to ${invitee.email} exists`);
  }
  await invitee.callOperation('acceptInvitation', { invitationId: invitation.id });
}
