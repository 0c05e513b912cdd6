import { findUserByEmail } from '../../../functions/src/accounts/findUserByEmail';
import { collections } from '../../../functions/src/core/collections';
import { auth } from '../../../functions/src/core/firebase';
import { NOW } from '../../support/factories';
import { createProfile } from '../../support/team';
import { findDocuments } from '../support/documents';
import {
  callOperation,
  createVerifiedUser,
  getLatestCode,
  mailService,
  MINUTE_MS,
  signUp,
} from './support';

const PASSWORD_SIGN_IN = { signIn: { provider: 'password' }, now: NOW + MINUTE_MS };

afterEach(() => {
  jest.restoreAllMocks();
});

describe('signing up', () => {
  test('creates a user without an organization, under the normalized address', async () => {
    const { email, password } = createProfile();
    const typedEmail = ` ${email.toUpperCase()} `;
    await callOperation(null, 'signUp', {
      displayName: ' Sam  Taylor',
      email: typedEmail,
      password,
    });
    await callOperation(null, 'verifyEmail', {
      email: typedEmail,
      password,
      code: getLatestCode(email),
    });

    expect(await findUserByEmail(email)).toEqual({
      id: (await auth.getUserByEmail(email)).uid,
      orgId: null,
      email,
      displayName: 'Sam Taylor',
      role: 'member',
      active: true,
      projectIds: [],
      validAfter: 0,
    });
  });

  test('refuses a password of 7 characters', async () => {
    await expect(signUp({ ...createProfile(), password: '1234567' })).rejects.toMatchObject({
      reason: 'invalidInput',
      field: 'password',
    });
  });

  test('replaces an earlier unverified account and its name', async () => {
    const profile = createProfile('Real Owner');
    await signUp({ ...profile, displayName: 'Stranger' }, { now: NOW - MINUTE_MS });
    const otherPersonAccount = await auth.getUserByEmail(profile.email);

    expect(await createVerifiedUser(profile)).toMatchObject({ displayName: 'Real Owner' });
    await expect(auth.getUser(otherPersonAccount.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('leaves a verified account unchanged, and mails it a notice without a code', async () => {
    const { email } = await createVerifiedUser();
    const account = await auth.getUserByEmail(email);

    expect(await callOperation(null, 'signUp', { ...createProfile('Stranger'), email })).toBeNull();
    expect(await auth.getUserByEmail(email)).toEqual(account);
    expect(mailService.listMail(email).at(-1)).toMatchObject({
      subject: 'You already have an Intray account',
      text: expect.not.stringMatching(/\d{6}/),
    });
  });

  test('succeeds after another user gave their Auth account this address', async () => {
    const profile = createProfile();
    const otherPerson = await createVerifiedUser();
    await auth.updateUser(otherPerson.id, { email: profile.email });

    const owner = await createVerifiedUser(profile);
    expect(owner.id).not.toBe(otherPerson.id);
    expect((await auth.getUserByEmail(profile.email)).uid).toBe(owner.id);
  });
});

describe('repeating a verification under its clientId', () => {
  const options = { clientId: 'request-1' };

  test('returns a token again after a lost reply, and creates one user', async () => {
    const attempt = await signUp();
    await callOperation(null, 'verifyEmail', attempt, options);

    expect(await callOperation(null, 'verifyEmail', attempt, options)).toHaveProperty(
      'customToken',
    );
    expect(await findDocuments(collections.users, { email: attempt.email })).toHaveLength(1);
  });

  test('completes the account after a failure of the Auth service', async () => {
    const attempt = await signUp();
    jest.spyOn(auth, 'createUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(callOperation(null, 'verifyEmail', attempt, options)).rejects.toThrow(
      'unavailable',
    );

    await callOperation(null, 'verifyEmail', attempt, options);
    const user = await findUserByEmail(attempt.email);
    expect((await auth.getUserByEmail(attempt.email)).uid).toBe(user?.id);
  });
});

describe('resendCode', () => {
  test('mails an unverified caller a code that works', async () => {
    const { email, password } = await signUp();
    const { uid } = await auth.getUserByEmail(email);
    await callOperation({ id: uid }, 'resendCode', {}, PASSWORD_SIGN_IN);

    const attempt = { email, password, code: getLatestCode(email) };
    expect(mailService.listMail(email)).toHaveLength(2);
    expect(await callOperation(null, 'verifyEmail', attempt)).toHaveProperty('customToken');
  });

  test('refuses a verified caller', async () => {
    const user = await createVerifiedUser();
    await expect(callOperation(user, 'resendCode', {}, PASSWORD_SIGN_IN)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
