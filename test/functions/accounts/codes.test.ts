import { range } from 'es-toolkit';
import { getCodeRecordReference } from '../../../functions/src/accounts/codes/codeRecords';
import { findUserByEmail } from '../../../functions/src/accounts/findUserByEmail';
import { NOW } from '../../support/factories';
import { createProfile } from '../../support/team';
import { countOutcomes, type CallOptions } from '../support/callOperation';
import { callOperation, getWrongCode, mailService, MINUTE_MS, signUp } from './support';

type Attempt = Awaited<ReturnType<typeof signUp>>;

const DAY_MS = 24 * 60 * MINUTE_MS;
const WRONG_CODE = { reason: 'wrongCode', field: 'code' };
const TOKEN = { customToken: expect.any(String) };

function verifyEmail(attempt: Attempt, options?: CallOptions) {
  return callOperation(null, 'verifyEmail', attempt, options);
}

async function enterWrongCodes(attempt: Attempt, count: number, now = NOW) {
  for (let index = 0; index < count; index++) {
    const wrongAttempt = { ...attempt, code: getWrongCode(attempt.code) };
    await expect(verifyEmail(wrongAttempt, { now })).rejects.toMatchObject(WRONG_CODE);
  }
}

describe('entering a code', () => {
  test('refuses a wrong code and creates no user', async () => {
    const attempt = await signUp();
    await enterWrongCodes(attempt, 1);
    expect(await findUserByEmail(attempt.email)).toBeUndefined();
  });

  test("refuses another address's code", async () => {
    const attempt = { ...(await signUp()), email: createProfile().email };
    await expect(verifyEmail(attempt)).rejects.toMatchObject(WRONG_CODE);
  });

  test('accepts a code pasted with spaces', async () => {
    const attempt = await signUp();
    const code = ` ${attempt.code.slice(0, 3)} ${attempt.code.slice(3)}\n`;
    expect(await verifyEmail({ ...attempt, code })).toEqual(TOKEN);
  });

  test('accepts a code for just under 10 minutes', async () => {
    expect(await verifyEmail(await signUp(), { now: NOW + 10 * MINUTE_MS - 1 })).toEqual(TOKEN);
  });

  test('refuses a code after 10 minutes', async () => {
    const now = NOW + 10 * MINUTE_MS;
    await expect(verifyEmail(await signUp(), { now })).rejects.toMatchObject(WRONG_CODE);
  });

  test('refuses a reused code and says to sign in', async () => {
    const attempt = await signUp();
    await verifyEmail(attempt);
    await expect(verifyEmail(attempt)).rejects.toMatchObject({
      ...WRONG_CODE,
      message: 'That code was already used. Sign in with the password you chose.',
    });
  });

  test('accepts only one of two simultaneous uses', async () => {
    const attempt = await signUp();
    const outcomes = await countOutcomes([verifyEmail(attempt), verifyEmail(attempt)]);
    expect(outcomes).toEqual({ ok: 1, wrongCode: 1 });
  });

  test('accepts the right code after 4 wrong tries', async () => {
    const attempt = await signUp();
    await enterWrongCodes(attempt, 4);
    expect(await verifyEmail(attempt)).toEqual(TOKEN);
  });

  test('refuses the right code after 5 wrong tries', async () => {
    const attempt = await signUp();
    await enterWrongCodes(attempt, 5);
    await expect(verifyEmail(attempt)).rejects.toMatchObject({
      ...WRONG_CODE,
      message: 'Too many wrong tries for this code. Ask for a new one.',
    });
  });

  test('locks an address for a day after 10 wrong tries, however many codes', async () => {
    const profile = createProfile();
    const now = NOW + 2 * MINUTE_MS;
    await enterWrongCodes(await signUp(profile), 4);
    await enterWrongCodes(await signUp(profile, { now: NOW + MINUTE_MS }), 4, now);
    const attempt = await signUp(profile, { now });
    await enterWrongCodes(attempt, 2, now);

    await expect(verifyEmail(attempt, { now })).rejects.toMatchObject({
      reason: 'limitReached',
      message: 'Too many wrong codes for this address. Try again in a day.',
    });
    await expect(signUp(profile, { now: NOW + DAY_MS - 1 })).rejects.toMatchObject({
      reason: 'limitReached',
    });
    const nextDay = { now: NOW + DAY_MS };
    expect(await verifyEmail(await signUp(profile, nextDay), nextDay)).toEqual(TOKEN);
  });
});

describe('sending a code', () => {
  test('stores the code only as a hash', async () => {
    const { email, code } = await signUp();
    const record = (await getCodeRecordReference(email).get()).data();
    expect(record?.codes.signUp?.hash).toMatch(/^[0-9a-f]{64}$/);
    expect(JSON.stringify(record)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('refuses a resend within 60 seconds and names the wait', async () => {
    const profile = createProfile();
    await signUp(profile);
    await expect(signUp(profile, { now: NOW + 59_500 })).rejects.toMatchObject({
      reason: 'limitReached',
      message: 'We just mailed this address. Try again in 1 second.',
    });
  });

  test('a resent code has its own tries', async () => {
    const profile = createProfile();
    await enterWrongCodes(await signUp(profile), 5);
    const options = { now: NOW + MINUTE_MS };
    expect(await verifyEmail(await signUp(profile, options), options)).toEqual(TOKEN);
  });

  test('sends an address at most 10 codes an hour', async () => {
    const profile = createProfile();
    for (const minute of range(10)) {
      await signUp(profile, { now: NOW + minute * MINUTE_MS });
    }
    await expect(signUp(profile, { now: NOW + 30 * MINUTE_MS })).rejects.toMatchObject({
      reason: 'limitReached',
      message: 'An address gets at most 10 codes an hour. Try again in 30 minutes.',
    });
    await signUp(profile, { now: NOW + 60 * MINUTE_MS });
    expect(mailService.listMail(profile.email)).toHaveLength(11);
  });

  test('a replayed request sends one mail', async () => {
    const profile = createProfile();
    await signUp(profile, { clientId: 'request-1' });
    await signUp(profile, { clientId: 'request-1' });
    expect(mailService.listMail(profile.email)).toHaveLength(1);
  });

  test('a failed resend leaves the previous code valid', async () => {
    const profile = createProfile();
    const attempt = await signUp(profile);
    const options = { now: NOW + MINUTE_MS };
    mailService.unavailableEmails.add(profile.email);

    await expect(signUp(profile, options)).rejects.toMatchObject({ reason: 'mailUnavailable' });
    expect(await verifyEmail(attempt, options)).toEqual(TOKEN);
  });
});
