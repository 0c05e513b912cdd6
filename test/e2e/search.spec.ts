import { expect, test } from './support/fixtures';
import { expectInboxRows, getCard } from './support/inbox';

test('Search shows cached matches offline, adds the server’s under them, and pins and opens one', async ({
  team,
  openDevice,
}) => {
  await team.createItem({ title: 'Order beans', description: 'For the café on floor two' });
  await team.createItem({ title: 'Repaint the Café', assigneeId: team.admin.id });
  await team.createItem({ title: 'Renew the lease' });
  const { page, setOffline } = await openDevice(team.member);
  await expect(getCard(page, 'OPS-3')).toBeVisible();
  await setOffline(true);

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').pressSequentially('cafe');
  await expectInboxRows(page, ['OPS-1']);
  await expect(getCard(page, 'OPS-1').getByTestId('search-match')).toHaveText('café');

  await setOffline(false);
  await expectInboxRows(page, ['OPS-1', 'OPS-2']);

  await page.getByRole('button', { name: 'Pin OPS-2' }).click();
  await getCard(page, 'OPS-2').click();
  await expect(page.getByRole('toolbar').getByRole('button', { name: 'Unpin' })).toBeVisible();
});
