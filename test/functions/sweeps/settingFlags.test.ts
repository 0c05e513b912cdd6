import { collections, getSettingsReference } from '../../../functions/src/core/collections';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createSettings, createShare } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { storeDocuments } from '../support/documents';
import { callItems } from '../support/items';
import { createRandomId, seedItem, seedTeam } from '../support/seedTeam';
import { runPendingSweeps } from './sweepControls';

const call = createOperationCaller(projectHandlers);

let team;
let item;
let otherProjectItem;

const readSettings = async user => (await getSettingsReference(user.id).get()).data();
const getShareId = ({ id }) => `share-${id}`;

/** Settings that mute each of `items` and dismiss its share. */
const createFlagSettings = items =>
  createSettings({
    mutedItems: Object.fromEntries(items.map(({ id }) => [id, true])),
    dismissedShares: Object.fromEntries(items.map(getShareId).map(id => [id, true])),
  });

const removeMember = () =>
  call(team.lead, 'removeProjectMember', {
    projectId: team.project.id,
    userId: team.member.id,
    successorId: team.lead.id,
  });

beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
  otherProjectItem = await seedItem(team, { projectId: createRandomId() });
  const share = createShare({
    id: getShareId(item),
    itemId: item.id,
    projectId: item.projectId,
    toUserIds: [team.member.id],
  });
  const projectIds = [item.projectId, otherProjectItem.projectId];
  await Promise.all([
    storeDocuments(collections.shares, [share]),
    storeDocuments(collections.users, [{ ...team.member, projectIds }]),
    getSettingsReference(team.member.id).set(createFlagSettings([item, otherProjectItem])),
  ]);
});

describe('deleting an item', () => {
  beforeEach(async () => {
    await callItems(team.lead, 'deleteItem', { itemId: item.id });
    await runPendingSweeps();
  });

  test('removes only its mute and the dismissal of its share', async () => {
    expect(await readSettings(team.member)).toEqual(createFlagSettings([otherProjectItem]));
  });

  test('creates no settings for a user who has none', async () => {
    expect(await readSettings(team.otherMember)).toBeUndefined();
  });
});

describe('removing a member', () => {
  test('removes their flags in that project only', async () => {
    await removeMember();
    await runPendingSweeps();
    expect(await readSettings(team.member)).toEqual(createFlagSettings([otherProjectItem]));
  });

  test('keeps their mutes when they were added again before the sweep', async () => {
    await removeMember();
    await call(team.lead, 'addProjectMembers', {
      projectId: team.project.id,
      userIds: [team.member.id],
    });
    await runPendingSweeps();
    expect((await readSettings(team.member)).mutedItems[item.id]).toBe(true);
  });

  test('completes despite a mute whose key is not a document id', async () => {
    const mutedItems = { 'a/b': true, [item.id]: true };
    await getSettingsReference(team.member.id).set(createSettings({ mutedItems }));
    await removeMember();
    await runPendingSweeps();
    expect((await readSettings(team.member)).mutedItems).toEqual({ 'a/b': true });
  });
});
