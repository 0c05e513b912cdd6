import { countBy, range } from 'es-toolkit';
import { getUserItemId } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { mailJobs } from '../../../functions/src/notifications/mailJobs';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createShare } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { findDocuments, readDocument, storeDocuments } from '../support/documents';
import { createTeamItem, seedItem, seedTeam } from '../support/seedTeam';
import { findCollectionsWith, HISTORY_COLLECTIONS, seedItemRecords } from './itemRecords';
import { interruptAtCall, JOB_ORDERS, runPendingSweeps } from './sweepControls';

const call = createOperationCaller(projectHandlers);
const PERSONAL_COLLECTIONS = ['notifications', 'pins', 'readMarks', 'shares'];
const ALL_COLLECTIONS = [...HISTORY_COLLECTIONS, ...PERSONAL_COLLECTIONS].sort();

let team;

beforeEach(async () => {
  team = await seedTeam();
});
afterEach(() => runPendingSweeps());

const addMember = user =>
  call(team.lead, 'addProjectMembers', { projectId: team.project.id, userIds: [user.id] });
const removeMember = (user, successor?) =>
  call(team.admin, 'removeProjectMember', {
    projectId: team.project.id,
    userId: user.id,
    successorId: successor?.id ?? null,
  });
const findRecordCollections = (item, user) => findCollectionsWith(getUserItemId(user.id, item.id));
const readAssigneeId = async item =>
  (await readDocument(collections.workItems, item.id)).assigneeId;

test('a removed lead loses membership, leadership and access before any sweep', async () => {
  await removeMember(team.lead);
  expect(await readDocument(collections.users, team.lead.id)).toMatchObject({ projectIds: [] });
  expect(await readDocument(collections.projects, team.project.id)).toMatchObject({
    memberIds: [team.member.id, team.otherMember.id],
    leadIds: [],
  });
});

test.each(['nobody', 'member', 'nonMember', 'admin'])(
  'a member with open items cannot be succeeded by %s',
  async successorName => {
    await seedItem(team);
    await expect(removeMember(team.member, team[successorName])).rejects.toMatchObject({
      reason: 'invalidInput',
      field: 'successorId',
    });
  },
);

test('done items need no successor and keep their assignee', async () => {
  const item = await seedItem(team, { stateCategory: 'done' });
  await removeMember(team.member);
  await runPendingSweeps();
  expect(await readDocument(collections.workItems, item.id)).toEqual(item);
});

test('an interrupted hand-over of 200 items moves each once and queues one mail', async () => {
  const successorId = team.otherMember.id;
  await storeDocuments(
    collections.workItems,
    range(200).map(() => createTeamItem(team)),
  );
  await removeMember(team.member, team.otherMember);

  interruptAtCall(firestore, 'runTransaction', 2);
  await expect(runPendingSweeps()).rejects.toThrow('Interrupted');
  await runPendingSweeps();

  const items = await findDocuments(collections.workItems, { assigneeId: successorId });
  expect(countBy(items, item => item.version)).toEqual({ 2: 200 });
  expect(await findDocuments(collections.notifications, { userId: successorId })).toHaveLength(200);
  expect(await findDocuments(mailJobs, { userId: successorId })).toHaveLength(1);
});

test('two simultaneous runs hand an item over once', async () => {
  const item = await seedItem(team);
  await removeMember(team.member, team.otherMember);
  await Promise.allSettled([runPendingSweeps(), runPendingSweeps()]);
  await runPendingSweeps();
  expect(await findDocuments(collections.routeEvents, { itemId: item.id })).toHaveLength(1);
});

test('an item reassigned before the sweep stays with its new assignee', async () => {
  const item = await seedItem(team);
  await removeMember(team.member, team.otherMember);
  await storeDocuments(collections.workItems, [{ ...item, assigneeId: team.lead.id }]);
  await runPendingSweeps();
  expect(await readAssigneeId(item)).toBe(team.lead.id);
});

test('a successor who has yet to receive the items needs a successor too', async () => {
  await seedItem(team);
  await removeMember(team.member, team.otherMember);
  await expect(removeMember(team.otherMember)).rejects.toMatchObject({ field: 'successorId' });
});

test.each(JOB_ORDERS)("items reach a removed successor's successor, jobs %s", async order => {
  const items = [await seedItem(team), await seedItem(team, { assigneeId: team.otherMember.id })];
  await removeMember(team.member, team.otherMember);
  await removeMember(team.otherMember, team.lead);
  await runPendingSweeps(order);
  expect(await Promise.all(items.map(readAssigneeId))).toEqual([team.lead.id, team.lead.id]);
});

test.each(JOB_ORDERS)('a re-added member keeps only what came afterwards, jobs %s', async order => {
  const earlierItem = await seedItem(team);
  await seedItemRecords(earlierItem, team.member);
  await removeMember(team.member, team.otherMember);
  await addMember(team.member);
  const laterItem = await seedItem(team);
  await seedItemRecords(laterItem, team.member);

  await runPendingSweeps(order);

  expect(await readAssigneeId(earlierItem)).toBe(team.otherMember.id);
  expect(await readAssigneeId(laterItem)).toBe(team.member.id);
  expect(await findRecordCollections(earlierItem, team.member)).toEqual(HISTORY_COLLECTIONS);
  expect(await findRecordCollections(laterItem, team.member)).toEqual(ALL_COLLECTIONS);
});

test("removal deletes only that member's personal documents in that project", async () => {
  const item = await seedItem(team, { stateCategory: 'done' });
  const otherProjectItem = await seedItem(team, { projectId: 'other-project' });
  await seedItemRecords(item, team.member);
  await seedItemRecords(item, team.otherMember);
  await seedItemRecords(otherProjectItem, team.member);

  await removeMember(team.member);
  await runPendingSweeps();

  expect(await findRecordCollections(item, team.member)).toEqual(HISTORY_COLLECTIONS);
  expect(await findRecordCollections(item, team.otherMember)).toEqual(ALL_COLLECTIONS);
  expect(await findRecordCollections(otherProjectItem, team.member)).toEqual(ALL_COLLECTIONS);
});

test('a share stays for its other recipients', async () => {
  const share = createShare({
    projectId: team.project.id,
    toUserIds: [team.member.id, team.lead.id],
  });
  await storeDocuments(collections.shares, [share]);
  await removeMember(team.member);
  await runPendingSweeps();
  expect((await readDocument(collections.shares, share.id)).toUserIds).toEqual([team.lead.id]);
});

test('a removed admin keeps access and personal documents', async () => {
  const item = await seedItem(team);
  await addMember(team.admin);
  await seedItemRecords(item, team.admin);

  await removeMember(team.admin);
  await runPendingSweeps();

  expect(await readDocument(collections.users, team.admin.id)).toEqual(team.admin);
  expect(await findRecordCollections(item, team.admin)).toEqual(ALL_COLLECTIONS);
});
