import moment from 'moment';
import { collections } from '../../../functions/src/core/collections';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { goBack } from '../../e2e/support/projects';
import { setMailOutage } from '../../support/mail';
import { createProfile } from '../../support/team';
import { closeDialog, fillField, getDialog, pressButton, selectTab } from '../support/actions';
import { failCalls } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitInvitationVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const invitedEmail = createProfile().email;
  const unreachableEmail = createProfile().email;
  await team.admin.callOperation('inviteMembers', {
    emails: [invitedEmail],
    role: 'member',
    projectIds: [],
  });
  await setMailOutage(unreachableEmail, true);
  const { page, allowFailedRequests, setOffline } = await openDevice(team.admin);
  await openMoreRow(page, 'Members');
  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail addresses', 'lena@acme.test, ravi@acme');
  await pressButton(page, /^Send/);
  await recordScene('Invalid address', page.getByRole('alert'));
  await fillField(page, 'E-mail addresses', `${invitedEmail}, ${unreachableEmail}`);
  await page.getByRole('checkbox', { name: 'Operations' }).check();
  await pressButton(page, 'Send 2 invitations');
  await recordScene('Mail not sent', getButton(page, 'Try again'));
  await goBack(page);

  const { docs } = await collections.invitations.where('email', '==', invitedEmail).get();
  await docs[0]!.ref.set({ expiresAt: moment().subtract(2, 'days').valueOf() }, { merge: true });
  await selectTab(page, 'Invitations');
  await recordScene('Expired invitation', page.getByText(/Expired/));
  await selectTab(page, 'People');

  allowFailedRequests();
  await failCalls(page, 'organization');
  await pressButton(page, /Leo Costa/);
  await pressButton(getDialog(page), 'Make admin');
  await pressButton(getDialog(page, /^Make/), 'Make admin');
  await recordScene('Dialog with an error', getDialog(page).getByRole('alert'));
  await closeDialog(page);

  await setOffline(true);
  await pressButton(page, /Leo Costa/);
  await recordScene('Member menu offline', getDialog(page));
  await closeDialog(page);
  await pressButton(page, 'Invite');
  await recordScene('Invite offline', page.getByText('Inviting people needs a connection.'));
};
