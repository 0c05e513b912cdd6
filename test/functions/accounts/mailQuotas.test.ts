import { range } from 'es-toolkit';
import { CODE_MAIL_QUOTAS } from '../../../domain/operations/accounts';
import { NOW } from '../../support/factories';
import { createProfile } from '../../support/team';
import { countOutcomes } from '../support/callOperation';
import { callOperation, mailService, MINUTE_MS } from './support';

jest.mock('firebase-functions/logger');

const HOUR_MS = 60 * MINUTE_MS;
const OFFICE_IP = '203.0.113.7';

let now = NOW;

function requestCodes(count, getClientIp = _index => OFFICE_IP) {
  return countOutcomes(
    range(count).map(index => {
      const options = { now, clientIp: getClientIp(index) };
      return callOperation(null, 'requestPasswordReset', { email: createProfile().email }, options);
    }),
  );
}

beforeAll(() => {
  jest.replaceProperty(CODE_MAIL_QUOTAS, 'perNetwork', 2);
  jest.replaceProperty(CODE_MAIL_QUOTAS, 'perDeployment', 3);
});

beforeEach(async () => {
  now += HOUR_MS;
  await requestCodes(2);
});

test('a network at its quota gets no mail for a new address, and is told when to retry', async () => {
  const profile = createProfile();

  await expect(
    callOperation(null, 'signUp', profile, { now, clientIp: OFFICE_IP }),
  ).rejects.toThrow('This network asked for too many codes. Try again in an hour.');
  expect(mailService.listMail(profile.email)).toEqual([]);
});

test("one network's refused requests do not lock out another", async () => {
  await requestCodes(3);
  expect(await requestCodes(1, () => '198.51.100.1')).toEqual({ ok: 1 });
});

test('the quota of the deployment holds across networks', async () => {
  await requestCodes(1, () => '198.51.100.1');
  expect(await requestCodes(3, index => `192.0.2.${index}`)).toEqual({ limitReached: 3 });
});

test('the next hour has a new quota', async () => {
  now += HOUR_MS;
  expect(await requestCodes(2)).toEqual({ ok: 2 });
});
