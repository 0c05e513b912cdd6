import '../support/withTriggers';
import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import type { Profile } from '../../../dev/client/accounts';
import type { BackendClient } from '../../../dev/client/backendClient';
import { listMail, setMailOutage, waitForCode, waitForMail } from '../../support/mail';
import {
  closeClients,
  createAccount,
  createProfile,
  createSignedOutClient,
  createTeam,
} from '../../support/team';

// These tests use the deployed callables, the security rules and SMTP.

const PERMISSION_DENIED = { code: 'permission-denied' };
const UNAUTHENTICATED = { reason: 'unauthenticated' };
const WRONG_PASSWORD = { code: 'auth/wrong-password' };

async function signInWithPassword({ email, password }: Profile) {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.firebase.auth, email, password);
  return client;
}

async function signIn(profile: Profile) {
  const client = await signInWithPassword(profile);
  const { customToken } = await client.callOperation('issueToken', {});
  await signInWithCustomToken(client.firebase.auth, customToken);
  return client;
}

async function createAdmin() {
  const admin = await createAccount();
  const { orgId } = await admin.callOperation('createOrganization', { name: 'Acme Ops' });
  return { admin, orgId };
}

async function readOrganizationName({ restFirestore }: BackendClient, orgId: string) {
  return (await getDoc(doc(restFirestore, 'organizations', orgId))).get('name');
}

async function countInvitations({ restFirestore }: BackendClient, email: string) {
  const invitations = collection(restFirestore, 'invitations');
  return (await getDocs(query(invitations, where('email', '==', email)))).size;
}

afterAll(closeClients);

describe('signing in', () => {
  test('a password and then a custom token give access', async () => {
    const { admin, orgId } = await createAdmin();
    expect(await readOrganizationName(await signIn(admin), orgId)).toBe('Acme Ops');
  });

  test('a password-only sign-in can neither read nor write', async () => {
    const { admin, orgId } = await createAdmin();
    const client = await signInWithPassword(admin);

    await expect(readOrganizationName(client, orgId)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(client.callOperation('setWeekStart', { weekStart: 'sun' })).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('a custom-token sign-in cannot get further tokens', async () => {
    const account = await createAccount();
    await expect(account.callOperation('issueToken', {})).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('deactivation ends access and refuses sign-in, until it is reversed', async () => {
    const { admin, member, orgId } = await createTeam();

    await admin.callOperation('setUserActive', { userId: member.id, active: false });
    await expect(readOrganizationName(member, orgId)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(signIn(member)).rejects.toMatchObject({ reason: 'deactivated' });

    await admin.callOperation('setUserActive', { userId: member.id, active: true });
    expect(await readOrganizationName(await signIn(member), orgId)).toBe('Acme Ops');
  });

  test("signing up first with someone else's address gains nothing, before or after they verify", async () => {
    const { admin } = await createAdmin();
    const owner = createProfile('Real Owner');
    const { email } = owner;
    await admin.callOperation('inviteMembers', { emails: [email], role: 'admin', projectIds: [] });
    const invitationMail = await waitForMail(email);

    const otherPersonProfile = { ...createProfile('Stranger'), email };
    await createSignedOutClient().callOperation('signUp', otherPersonProfile);
    const otherPerson = await signInWithPassword(otherPersonProfile);
    async function expectNoAccess() {
      await expect(countInvitations(otherPerson, email)).rejects.toMatchObject(PERMISSION_DENIED);
      await expect(otherPerson.callOperation('issueToken', {})).rejects.toMatchObject({
        reason: 'unverified',
      });
    }
    await expectNoAccess();

    const code = await waitForCode(email, invitationMail.id);
    await createSignedOutClient().callOperation('verifyEmail', { ...owner, code });
    await expectNoAccess();
    await expect(signIn(otherPersonProfile)).rejects.toMatchObject(WRONG_PASSWORD);
    expect(await countInvitations(await signIn(owner), email)).toBe(1);
  });

  test('a mail outage gives a clear error, and an immediate retry works', async () => {
    const profile = createProfile();
    const client = createSignedOutClient();
    await setMailOutage(profile.email, true);
    await expect(client.callOperation('signUp', profile)).rejects.toMatchObject({
      reason: 'mailUnavailable',
      message: 'We could not send the e-mail. Try again in a moment.',
    });

    await setMailOutage(profile.email, false);
    await client.callOperation('signUp', profile);
    const code = await waitForCode(profile.email);
    expect(await client.callOperation('verifyEmail', { ...profile, code })).toHaveProperty(
      'customToken',
    );
    expect(await listMail(profile.email)).toHaveLength(1);
  });
});

describe('after a password reset', () => {
  const password = 'a new password';

  async function resetPassword(email: string) {
    const client = createSignedOutClient();
    const previousMail = await waitForMail(email);
    await client.callOperation('requestPasswordReset', { email });
    const code = await waitForCode(email, previousMail.id);
    const { customToken } = await client.callOperation('resetPassword', { email, code, password });
    await signInWithCustomToken(client.firebase.auth, customToken);
    return client;
  }

  test('the resetting device has access at once', async () => {
    const { admin, orgId } = await createAdmin();
    expect(await readOrganizationName(await resetPassword(admin.email), orgId)).toBe('Acme Ops');
  });

  test('the resetting device keeps access when its ID token is refreshed', async () => {
    const { admin, orgId } = await createAdmin();
    const client = await resetPassword(admin.email);
    await client.firebase.auth.currentUser!.getIdToken(true);
    expect(await readOrganizationName(client, orgId)).toBe('Acme Ops');
  });

  test('a custom token that was issued before it and is redeemed after it gives no access', async () => {
    const { admin, orgId } = await createAdmin();
    await resetPassword(admin.email);
    const client = createSignedOutClient();
    await signInWithCustomToken(client.firebase.auth, admin.customToken);

    await expect(readOrganizationName(client, orgId)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(client.callOperation('setWeekStart', { weekStart: 'sun' })).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('only the new password signs in', async () => {
    const { admin, orgId } = await createAdmin();
    await resetPassword(admin.email);

    await expect(signIn(admin)).rejects.toMatchObject(WRONG_PASSWORD);
    expect(await readOrganizationName(await signIn({ ...admin, password }), orgId)).toBe(
      'Acme Ops',
    );
  });

  test('other devices can neither read nor write', async () => {
    const { admin, orgId } = await createAdmin();
    await resetPassword(admin.email);

    await expect(readOrganizationName(admin, orgId)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(admin.callOperation('setWeekStart', { weekStart: 'sun' })).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('an earlier password sign-in gets no token', async () => {
    const account = await createAccount();
    const client = await signInWithPassword(account);
    await resetPassword(account.email);
    await expect(client.callOperation('issueToken', {})).rejects.toMatchObject(UNAUTHENTICATED);
  });
});
