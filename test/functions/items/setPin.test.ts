import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { createPin, NOW } from '../../support/factories';
import { countOutcomes } from '../support/callOperation';
import { findDocuments, storeDocuments } from '../support/documents';
import { callItems } from '../support/items';
import { createTeamItem, seedItem, seedTeam } from '../support/seedTeam';

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

const setPin = (itemId, pinned, options = {}) =>
  callItems(team.member, 'setPin', { itemId, pinned }, options);
const findPins = () => findDocuments(collections.pins, { userId: team.member.id });

test('pinning twice keeps one pin with its first time', async () => {
  await setPin(item.id, true);
  expect(await setPin(item.id, true, { now: NOW + 1000 })).toEqual({ pinnedAt: NOW });
  expect(await findPins()).toMatchObject([{ itemId: item.id, pinnedAt: NOW }]);
});

test('the 21st pin is refused with a message', async () => {
  const pins = range(20).map(index =>
    createPin({ userId: team.member.id, itemId: `item-${index}` }),
  );
  await storeDocuments(collections.pins, pins);
  await expect(setPin(item.id, true)).rejects.toThrow('You can pin up to 20 items.');
});

test('thirty simultaneous pins leave exactly 20', async () => {
  const items = range(30).map(() => createTeamItem(team));
  await storeDocuments(collections.workItems, items);

  const outcomes = await countOutcomes(items.map(({ id }) => setPin(id, true)));

  expect(outcomes).toEqual({ ok: 20, limitReached: 10 });
  expect(await findPins()).toHaveLength(20);
});

test.each([
  ['archived', () => collections.projects.doc(team.project.id).update({ archived: true })],
  ['deleted', () => collections.workItems.doc(item.id).delete()],
  ['unreadable', () => collections.users.doc(team.member.id).update({ projectIds: [] })],
])('an item that is now %s can be unpinned', async (_description, changeItem) => {
  await setPin(item.id, true);
  await changeItem();

  expect(await setPin(item.id, false)).toEqual({ pinnedAt: null });
  expect(await findPins()).toEqual([]);
});
