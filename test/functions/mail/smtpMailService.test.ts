import { createTransport } from 'nodemailer';
import {
  createSmtpMailService,
  createTransportOptions,
} from '../../../functions/src/mail/smtpMailService';
import { testBackend } from '../../support/backend';
import { listMail, setMailOutage } from '../../support/mail';
import { createProfile } from '../../support/team';

const SETTINGS = {
  host: testBackend.host,
  port: testBackend.ports.smtp,
  user: '',
  password: '',
  from: 'Intray <intray@acme.test>',
};
const CONTENT = { subject: 'Café 上海', text: 'Hello', html: '<p>Hello</p>' };
const mailService = createSmtpMailService(() => SETTINGS);

describe('the SMTP mail service', () => {
  test('delivers the subject and both parts', async () => {
    const { email } = createProfile();
    await mailService.send({ ...CONTENT, to: email });
    expect(await listMail(email)).toMatchObject([{ ...CONTENT, to: [email] }]);
  });

  test('does not treat a comma in the address as a list of recipients', async () => {
    const emails = [createProfile().email, createProfile().email];
    await Promise.allSettled([mailService.send({ ...CONTENT, to: emails.join(',') })]);
    expect(await Promise.all(emails.map(listMail))).toEqual([[], []]);
  });

  test('reports a refusal as mailUnavailable, with the SMTP error as its cause', async () => {
    const { email } = createProfile();
    await setMailOutage(email, true);
    await expect(mailService.send({ ...CONTENT, to: email })).rejects.toMatchObject({
      reason: 'mailUnavailable',
      cause: { responseCode: 451 },
    });
  });

  test('sends nothing without TLS under the options of a remote host', async () => {
    const { email } = createProfile();
    const remoteOptions = createTransportOptions({ ...SETTINGS, host: 'smtp.acme.test' });
    // The local mail catcher offers no STARTTLS.
    const transport = createTransport({ ...remoteOptions, host: SETTINGS.host });

    await expect(
      transport.sendMail({ ...CONTENT, from: SETTINGS.from, to: email }),
    ).rejects.toMatchObject({ code: 'ETLS' });
    expect(await listMail(email)).toEqual([]);
  });
});
