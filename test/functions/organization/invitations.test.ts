import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import type { CallOptions } from '../support/callOperation';
import { findDocuments, readDocument } from '../support/documents';
import { createRandomId, seedTeam, type Team } from '../support/seedTeam';
import { callOperation, EXPIRY_TIME, HOUR_MS, inviteAddress, mailService } from './support';

const createEmail = () => `${createRandomId()}@acme.test`;

/** Returns the outcome for each distinct address. */
async function inviteMembers({ admin }: Team, emails: string[], options?: CallOptions) {
  const input = { emails, role: 'member' as const, projectIds: [] };
  const { results } = await callOperation(admin, 'inviteMembers', input, options);
  return results.map(result => result.outcome);
}

async function seedInvitation() {
  const team = await seedTeam();
  const email = createEmail();
  return { team, email, input: await inviteAddress(team, email) };
}

describe('inviteMembers', () => {
  test('stores the role, the projects and an expiry in 14 days', async () => {
    const team = await seedTeam();
    const email = createEmail();
    const projectIds = [team.project.id];
    const { invitationId } = await inviteAddress(team, email, { role: 'lead', projectIds });

    expect(await readDocument(collections.invitations, invitationId)).toEqual({
      id: invitationId,
      orgId: team.organization.id,
      orgName: 'Acme Ops',
      email,
      role: 'lead',
      projectIds,
      invitedBy: team.admin.id,
      invitedByName: 'Ada Okafor',
      sentAt: NOW,
      expiresAt: EXPIRY_TIME,
    });
  });

  test('mails who invited, to which organization and in which role', async () => {
    const { email } = await seedInvitation();
    expect(mailService.listMail(email)).toMatchObject([
      {
        subject: 'Ada Okafor invited you to Acme Ops on Intray',
        text: expect.stringContaining('join Acme Ops as a member'),
      },
    ]);
  });

  test('gives one result per distinct address, and mails only the new ones', async () => {
    const { team, email: invitedEmail } = await seedInvitation();
    const emails = [createEmail(), invitedEmail, team.member.email];

    const outcomes = await inviteMembers(team, [
      ...emails,
      ...emails.map(email => email.toUpperCase()),
    ]);
    expect(outcomes).toEqual(['invited', 'alreadyInvited', 'alreadyMember']);
    expect(emails.map(email => mailService.listMail(email).length)).toEqual([1, 1, 0]);
  });

  test('adds the projects to a pending invitation and keeps its role', async () => {
    const { team, email, input } = await seedInvitation();
    const projectIds = [team.project.id];

    await callOperation(team.admin, 'inviteMembers', { emails: [email], role: 'lead', projectIds });

    expect(await readDocument(collections.invitations, input.invitationId)).toMatchObject({
      role: 'member',
      projectIds,
    });
  });

  test('does not reveal the members or invitees of another organization', async () => {
    const { team: otherTeam, email } = await seedInvitation();
    const outcomes = await inviteMembers(await seedTeam(), [otherTeam.member.email, email]);
    expect(outcomes).toEqual(['invited', 'invited']);
  });

  test('replaces an expired invitation', async () => {
    const { team, email } = await seedInvitation();
    expect(await inviteMembers(team, [email], { now: EXPIRY_TIME })).toEqual(['invited']);
    expect(await findDocuments(collections.invitations, { email })).toMatchObject([
      { sentAt: EXPIRY_TIME },
    ]);
  });

  test.each([
    ['the same', 'request-1', 'invited'],
    ['a new', 'request-2', 'alreadyInvited'],
  ])(
    'a retry under %s clientId mails only the address that failed',
    async (_, clientId, firstOutcome) => {
      const team = await seedTeam();
      const failingEmail = createEmail();
      const emails = [createEmail(), failingEmail];
      mailService.unavailableEmails.add(failingEmail);
      expect(await inviteMembers(team, emails, { clientId: 'request-1' })).toEqual([
        'invited',
        'mailFailed',
      ]);

      mailService.unavailableEmails.delete(failingEmail);
      expect(await inviteMembers(team, emails, { clientId })).toEqual([firstOutcome, 'invited']);
      expect(emails.map(email => mailService.listMail(email).length)).toEqual([1, 1]);
    },
  );

  test('stores every invitation of a long list while the mail server is down', async () => {
    const team = await seedTeam();
    const emails = Array.from({ length: 40 }, createEmail);
    emails.forEach(email => mailService.unavailableEmails.add(email));

    expect(await inviteMembers(team, emails)).toEqual(emails.map(() => 'mailFailed'));
    expect(
      await findDocuments(collections.invitations, { orgId: team.organization.id }),
    ).toHaveLength(40);
  });

  test('allows an organization 500 invitations an hour', async () => {
    const team = await seedTeam();
    for (const count of [100, 100, 100, 100, 99]) {
      await inviteMembers(team, Array.from({ length: count }, createEmail));
    }
    const emails = Array.from({ length: 2 }, createEmail);

    await expect(inviteMembers(team, emails)).rejects.toMatchObject({
      reason: 'limitReached',
      message: expect.stringContaining('500 invitations an hour, and yours has 1 left'),
    });
    expect(await inviteMembers(team, emails, { now: NOW + HOUR_MS })).toEqual([
      'invited',
      'invited',
    ]);
  });

  test("refuses another organization's project", async () => {
    const [team, otherTeam] = await Promise.all([seedTeam(), seedTeam()]);
    await expect(
      inviteAddress(team, createEmail(), { projectIds: [otherTeam.project.id] }),
    ).rejects.toMatchObject({ reason: 'invalidInput', field: 'projectIds' });
  });

  test('refuses a lead', async () => {
    const team = await seedTeam();
    await expect(inviteAddress({ ...team, admin: team.lead }, createEmail())).rejects.toMatchObject(
      { reason: 'forbidden' },
    );
  });
});

describe('resendInvitation', () => {
  test('mails again and restarts the 14 days', async () => {
    const { team, email, input } = await seedInvitation();
    await callOperation(team.admin, 'resendInvitation', input, { now: NOW + HOUR_MS });

    expect(mailService.listMail(email)).toHaveLength(2);
    expect(await readDocument(collections.invitations, input.invitationId)).toMatchObject({
      sentAt: NOW + HOUR_MS,
      expiresAt: EXPIRY_TIME + HOUR_MS,
    });
  });

  test('reports a mail outage, and then mails once however often it is replayed', async () => {
    const { team, email, input } = await seedInvitation();
    const sendRequest = () =>
      callOperation(team.admin, 'resendInvitation', input, { clientId: 'request-1' });
    mailService.unavailableEmails.add(email);
    await expect(sendRequest()).rejects.toMatchObject({ reason: 'mailUnavailable' });

    mailService.unavailableEmails.delete(email);
    await sendRequest();
    await sendRequest();
    expect(mailService.listMail(email)).toHaveLength(2);
  });

  test('mails an address at most 5 times an hour', async () => {
    const { team, email, input } = await seedInvitation();
    for (let index = 0; index < 4; index++) {
      await callOperation(team.admin, 'resendInvitation', input);
    }
    await expect(callOperation(team.admin, 'resendInvitation', input)).rejects.toMatchObject({
      reason: 'limitReached',
    });
    expect(mailService.listMail(email)).toHaveLength(5);
  });
});

describe.each(['resendInvitation', 'revokeInvitation'] as const)('%s', operation => {
  test("refuses another organization's admin", async () => {
    const { input } = await seedInvitation();
    const { admin } = await seedTeam();
    await expect(callOperation(admin, operation, input)).rejects.toMatchObject({
      reason: 'notFound',
    });
  });
});
