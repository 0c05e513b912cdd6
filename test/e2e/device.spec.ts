import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { openItem } from './support/item';

test('a device that launched offline reaches the backend after reconnecting', async ({
  team,
  openDevice,
}) => {
  const device = await openDevice(team.member);
  await device.setOffline(true);
  await device.launch();
  await team.admin.callOperation('changeRole', { userId: team.member.id, role: 'lead' });

  await device.setOffline(false);

  const getRole = () => device.page.evaluate(() => window.intray.getSession().profile?.role);
  await expect.poll(getRole).toBe('lead');
});

test('a covered screen keeps its layout, as on a phone', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.member);
  const card = (await getCard(page, 'OPS-1').elementHandle())!;

  await openItem(page, 'OPS-1');

  expect(await card.evaluate(element => element.clientHeight)).toBeGreaterThan(0);
});

test('a device records console errors', async ({ openDevice }) => {
  const device = await openDevice(null);

  await device.page.evaluate(() => console.error('Example failure'));

  expect(device.unexpectedErrors.splice(0)).toEqual([expect.stringContaining('Example failure')]);
});
