import { range } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';
import {
  collections,
  getMessageCollection,
  getSettingsReference,
} from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { receipts } from '../../../functions/src/core/handlers';
import { itemCounters } from '../../../functions/src/items/itemCounters';
import { assignmentCounters } from '../../../functions/src/items/openItemLimit';
import { enqueueSweep } from '../../../functions/src/sweeps/enqueueSweep';
import { createInvitation, createMessage, createSettings, NOW } from '../../support/factories';
import { storeDocuments } from '../support/documents';
import { seedItem, seedTeam } from '../support/seedTeam';
import { findCollectionsWith, HISTORY_COLLECTIONS, seedItemRecords } from './itemRecords';
import { interruptAtCall, JOB_ORDERS, runPendingSweeps } from './sweepControls';

let team;
let item;

beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
  await seedItemRecords(item, team.member);
});

function deleteWithSweep(reference, job) {
  return firestore.runTransaction(async transaction => {
    transaction.delete(reference);
    enqueueSweep(transaction, job);
  });
}

const deleteItem = ({ id, projectId }) =>
  deleteWithSweep(collections.workItems.doc(id), { kind: 'deleteItem', itemId: id, projectId });
const deleteUser = ({ id }) =>
  deleteWithSweep(collections.users.doc(id), { kind: 'deleteUser', userId: id });
const deleteOrganization = ({ id }) =>
  deleteWithSweep(collections.organizations.doc(id), { kind: 'deleteOrganization', orgId: id });

test('an interrupted deletion of an item with 5,000 messages leaves nothing on retry', async () => {
  const messages = range(5000).map(index => createMessage({ id: `message-${index}` }));
  await storeDocuments(getMessageCollection(item.id), messages);
  await deleteItem(item);

  interruptAtCall(WriteBatch.prototype, 'commit', 12);
  await expect(runPendingSweeps()).rejects.toThrow('Interrupted');
  expect(await findCollectionsWith(item.id)).toEqual(['chatMessages', 'sweepJobs']);

  await runPendingSweeps();
  expect(await findCollectionsWith(item.id)).toEqual([]);
});

test('deleting an item keeps the documents of other items', async () => {
  const expectedCollections = await findCollectionsWith(item.id);
  await deleteItem(await seedItem(team));
  await runPendingSweeps();
  expect(await findCollectionsWith(item.id)).toEqual(expectedCollections);
});

test('deleting a user keeps only their history', async () => {
  const userId = team.member.id;
  await getSettingsReference(userId).set(createSettings());
  await assignmentCounters.doc(userId).set({ assignmentCount: 1 });
  await receipts.add({ userId, operation: 'setPin', result: null, expiresAt: NOW });

  await deleteUser(team.member);
  await runPendingSweeps();

  const expectedCollections = [...HISTORY_COLLECTIONS, 'workItems'].sort();
  expect(await findCollectionsWith(userId)).toEqual(expectedCollections);
});

test.each(JOB_ORDERS)('deleting an organization leaves nothing, jobs %s', async order => {
  const { organization, project, ...users } = team;
  await storeDocuments(collections.invitations, [createInvitation({ orgId: organization.id })]);
  await itemCounters.doc(project.id).set({ lastNumber: 1 });

  await Promise.all(Object.values(users).map(deleteUser));
  await deleteOrganization(organization);
  await runPendingSweeps(order);

  for (const { id } of [organization, project, item, users.member]) {
    expect(await findCollectionsWith(id)).toEqual([]);
  }
});
