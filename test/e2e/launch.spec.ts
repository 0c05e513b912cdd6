import { range } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { launchToFirstFrame } from './support/launchToFirstFrame';

function listControlBoxes(page) {
  return getCard(page)
    .or(page.getByRole('tab'))
    .or(page.getByRole('radio'))
    .evaluateAll(elements => elements.map(element => element.getBoundingClientRect().toJSON()));
}

test('nothing on the first frame moves when the app has loaded', async ({ team, openDevice }) => {
  await team.createItem();
  await team.createItem();
  const device = await openDevice(team.member);
  const finishLoading = await launchToFirstFrame(device);
  await expect(getCard(device.page)).toHaveCount(2);
  const firstBoxes = await listControlBoxes(device.page);

  await finishLoading();

  expect(await listControlBoxes(device.page)).toEqual(firstBoxes);
});

test('the first frame has cards down to the tab bar', async ({ team, openDevice }) => {
  for (const number of range(7)) {
    await team.createItem({ title: `Item ${number}` });
  }
  const device = await openDevice(team.member);
  const finishLoading = await launchToFirstFrame(device);

  const lastCard = await getCard(device.page).last().boundingBox();
  const tabBar = await device.page.getByRole('tablist', { name: 'Main' }).boundingBox();
  await finishLoading();

  expect(lastCard.y + lastCard.height).toBeGreaterThan(tabBar.y);
});

test('a card that is tapped on the first frame opens its item', async ({ team, openDevice }) => {
  const item = await team.createItem();
  const device = await openDevice(team.member, { contextOptions: { hasTouch: true } });
  const finishLoading = await launchToFirstFrame(device);

  await getCard(device.page, item.key).tap();
  await finishLoading();

  await expect(device.page.getByRole('heading', { name: item.title })).toBeVisible();
});

test("the first frame's script has none of the deferred libraries", async ({ request }) => {
  const markersByLibrary = {
    Animated: 'useNativeDriver',
    Firebase: 'FirebaseError',
    FlashList: 'drawDistance',
    'React Navigation': 'NavigationContainer',
    zod: 'ZodError',
  };
  const [scriptPath] = /\/assets\/[\w-]+\.js/.exec(await (await request.get('/')).text());
  const script = await (await request.get(scriptPath)).text();

  expect(Object.entries(markersByLibrary).filter(([, marker]) => script.includes(marker))).toEqual(
    [],
  );
});
