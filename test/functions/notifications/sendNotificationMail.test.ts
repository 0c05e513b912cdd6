import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { collections, getSettingsReference } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { createSmtpMailService } from '../../../functions/src/mail/smtpMailService';
import {
  runMailJob,
  sendNotificationMail,
} from '../../../functions/src/notifications/sendNotificationMail';
import { storedNotifications } from '../../../functions/src/notifications/writeNotifications';
import { readPortBase } from '../../../dev/readPortBase';
import { testBackend } from '../../support/backend';
import { createNotification, createSettings } from '../../support/factories';
import { storeDocuments } from '../support/documents';
import { createRandomId, seedTeam } from '../support/seedTeam';

jest.mock('firebase-functions/logger');

const REFUSING_SMTP_PORT = readPortBase() + 47;
const openItemUrl = `${testBackend.functionsUrl}/openItem`;

let userId;
let notificationId;
beforeEach(async () => {
  const { member, project } = await seedTeam();
  userId = member.id;
  notificationId = createRandomId();
  const notification = createNotification({ id: notificationId, userId, projectId: project.id });
  await storeDocuments(storedNotifications, [
    { ...notification, eventId: 'event', mailGroupId: 'group' },
  ]);
});

function sendThrough(mailService) {
  return sendNotificationMail({ userId, mailGroupId: 'group' }, { mailService, openItemUrl });
}

async function countSentMail() {
  const send = jest.fn();
  await sendThrough({ send });
  return send.mock.calls.length;
}

const storeSettings = overrides => getSettingsReference(userId).set(createSettings(overrides));

test('mail is on for a user without stored settings', async () => {
  expect(await countSentMail()).toBe(1);
});

test.each([
  ['the mail toggle is off', () => storeSettings({ toggles: { mail: false } })],
  ["the type's toggle is off", () => storeSettings({ toggles: { assigned: false } })],
  ['the item is muted', () => storeSettings({ mutedItems: { 'item-1': true } })],
  ['the user is deactivated', () => collections.users.doc(userId).update({ active: false })],
  ['the user left the project', () => collections.users.doc(userId).update({ projectIds: [] })],
  ['the user was deleted', () => collections.users.doc(userId).delete()],
  ['the notification was deleted', () => storedNotifications.doc(notificationId).delete()],
])('no mail is sent when %s', async (_description, arrange) => {
  await arrange();
  expect(await countSentMail()).toBe(0);
});

test('a job outlives a failed run, and sends nothing after a successful one', async () => {
  // The job is outside `mailJobs`, so the deployed trigger does not run it.
  const jobReference = firestore.collection('untriggeredMailJobs').doc();
  await jobReference.set({ userId, mailGroupId: 'group' });
  const send = jest.fn().mockRejectedValueOnce(new Error('Connection refused'));
  const runJob = () => runMailJob(jobReference, { mailService: { send }, openItemUrl });

  await expect(runJob()).rejects.toThrow('Connection refused');
  await runJob();
  await runJob();

  expect(send).toHaveBeenCalledTimes(2);
});

describe('an SMTP refusal', () => {
  let server;
  afterEach(() => new Promise(resolve => server.close(resolve)));

  async function sendThroughRefusingServer(hookName, responseCode) {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      [hookName]: (_address, _session, callback) =>
        callback(Object.assign(new Error('Refused'), { responseCode })),
    });
    await once(server.listen(REFUSING_SMTP_PORT, testBackend.host), 'listening');
    const settings = {
      host: testBackend.host,
      port: REFUSING_SMTP_PORT,
      user: '',
      password: '',
      from: 'intray@example.test',
    };
    return sendThrough(createSmtpMailService(() => settings));
  }

  test('is not retried when it is permanent for the recipient', async () => {
    await expect(sendThroughRefusingServer('onRcptTo', 550)).resolves.toBeUndefined();
  });

  test.each([
    ['is temporary', 'onRcptTo', 451],
    ['concerns the configured sender', 'onMailFrom', 550],
  ])('is retried when it %s', async (_description, hookName, responseCode) => {
    await expect(sendThroughRefusingServer(hookName, responseCode)).rejects.toMatchObject({
      reason: 'mailUnavailable',
    });
  });
});
