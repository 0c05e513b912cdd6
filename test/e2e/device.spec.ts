import { expect, test } from './support/fixtures';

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

test('a device records console errors', async ({ openDevice }) => {
  const device = await openDevice(null);

  await device.page.evaluate(() => console.error('Example failure'));

  expect(device.unexpectedErrors.splice(0)).toEqual([expect.stringContaining('Example failure')]);
});
