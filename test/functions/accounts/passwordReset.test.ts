import { toFailure } from '../../../domain/errors';
import { collections } from '../../../functions/src/core/collections';
import { createProfile } from '../../support/team';
import {
  callOperation,
  createVerifiedUser,
  getLatestCode,
  getWrongCode,
  mailService,
} from './support';

const password = 'a new password';

/** Returns the replies to a request during an outage, a retry, an early resend and 6 wrong codes. */
async function collectReplies(email: string, getCode: () => string) {
  const requestReset = () =>
    callOperation(null, 'requestPasswordReset', { email }).catch(toFailure);
  const replies: unknown[] = [];
  mailService.unavailableEmails.add(email);
  replies.push(await requestReset());
  mailService.unavailableEmails.delete(email);
  replies.push(await requestReset(), await requestReset());
  for (let index = 0; index < 6; index++) {
    const attempt = { email, password, code: getCode() };
    replies.push(await callOperation(null, 'resetPassword', attempt).catch(toFailure));
  }
  return replies;
}

async function requestResetCode(email: string) {
  await callOperation(null, 'requestPasswordReset', { email });
  return { email, password, code: getLatestCode(email) };
}

describe('resetting a password', () => {
  test('an unknown address gets the same replies as a known one', async () => {
    const { email } = await createVerifiedUser();
    const getCode = () => getWrongCode(getLatestCode(email));
    const replies = await collectReplies(email, getCode);

    expect(replies.slice(0, 4)).toMatchObject([
      { reason: 'mailUnavailable' },
      null,
      { reason: 'limitReached' },
      { reason: 'wrongCode' },
    ]);
    expect(await collectReplies(createProfile().email, getCode)).toEqual(replies);
  });

  test('an unknown address is mailed a notice without a code', async () => {
    const { email } = createProfile();
    await callOperation(null, 'requestPasswordReset', { email });
    expect(mailService.listMail(email)).toMatchObject([
      { subject: 'This address has no Intray account', text: expect.not.stringMatching(/\d{6}/) },
    ]);
  });

  test('refuses a sign-up code', async () => {
    const { email } = await createVerifiedUser();
    await expect(
      callOperation(null, 'resetPassword', { email, password, code: getLatestCode(email) }),
    ).rejects.toMatchObject({ reason: 'wrongCode' });
  });

  test('accepts a used code only under the clientId that used it', async () => {
    const attempt = await requestResetCode((await createVerifiedUser()).email);
    const resetPassword = (clientId: string) =>
      callOperation(null, 'resetPassword', attempt, { clientId });
    await resetPassword('request-1');

    await expect(resetPassword('request-2')).rejects.toMatchObject({ reason: 'wrongCode' });
    expect(await resetPassword('request-1')).toHaveProperty('customToken');
  });

  test('gives a deactivated user no token', async () => {
    const user = await createVerifiedUser();
    await collections.users.doc(user.id).update({ active: false });
    await expect(
      callOperation(null, 'resetPassword', await requestResetCode(user.email)),
    ).rejects.toMatchObject({ reason: 'deactivated' });
  });
});
