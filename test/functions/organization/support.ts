import type { User } from '../../../domain/models';
import type { OperationInput } from '../../../domain/operations';
import { collections } from '../../../functions/src/core/collections';
import { createOrganizationHandlers } from '../../../functions/src/organization/handlers';
import { getInvitationId } from '../../../functions/src/organization/invitations/invitationDocuments';
import { createUser, NOW } from '../../support/factories';
import { createFakeMailService } from '../mail/fakeMailService';
import { createOperationCaller } from '../support/callOperation';
import { readDocument, storeDocuments } from '../support/documents';
import { createRandomId, type Team } from '../support/seedTeam';

export const HOUR_MS = 3_600_000;
/** When an invitation sent at `NOW` expires. */
export const EXPIRY_TIME = NOW + 14 * 24 * HOUR_MS;

export const mailService = createFakeMailService();
export const callOperation = createOperationCaller(createOrganizationHandlers(mailService));

export async function seedUserWithoutOrganization(): Promise<User> {
  const user = createUser({ id: createRandomId(), orgId: null, projectIds: [] });
  await storeDocuments(collections.users, [user]);
  return user;
}

export function readUser({ id }: User) {
  return readDocument(collections.users, id);
}

/** Has `team.admin` invite `email`. Returns the input that names the invitation. */
export async function inviteAddress(
  team: Team,
  email: string,
  overrides: Partial<OperationInput<'inviteMembers'>> = {},
) {
  await callOperation(team.admin, 'inviteMembers', {
    emails: [email],
    role: 'member',
    projectIds: [],
    ...overrides,
  });
  return { invitationId: getInvitationId(team.organization.id, email) };
}
