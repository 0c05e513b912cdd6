import { redeemCode } from '../../../functions/src/accounts/codes/redeemCode';
import { codeRecords } from '../../../functions/src/accounts/codes/codeRecords';
import { codeMailCounters } from '../../../functions/src/accounts/codes/mailQuotas';
import { findUserByEmail } from '../../../functions/src/accounts/findUserByEmail';
import { storedUsers } from '../../../functions/src/accounts/storedUsers';
import {
  collections,
  getMessageCollection,
  getSettingsReference,
} from '../../../functions/src/core/collections';
import { receipts } from '../../../functions/src/core/handlers';
import { itemCounters } from '../../../functions/src/items/itemCounters';
import { assignmentCounters } from '../../../functions/src/items/openItemLimit';
import { mailJobs } from '../../../functions/src/notifications/mailJobs';
import { storedNotifications } from '../../../functions/src/notifications/writeNotifications';
import { invitationMailLogs } from '../../../functions/src/organization/invitations/mailLog';
import { searchTerms } from '../../../functions/src/search/searchTerms';
import { sweepJobs, sweepJobSchema } from '../../../functions/src/sweeps/jobs';
import { getCollectionId, listCollectionIds } from '../../rules/support/sources';
import { NOW } from '../../support/factories';
import { findDocuments } from '../support/documents';
import { callItems, searchItemIds } from '../support/items';
import { runPendingSweeps } from '../sweeps/sweepControls';
import { readFixture, storeFixture } from './firestoreFixture';

// The fixture is what deployed databases hold. Add documents to it, but never change one: a model
// change that fails these tests needs a default value or a data migration.

const DOCUMENTS = readFixture(Date.parse);
/** The code whose hash the fixture holds. */
const RESET_CODE = '485208';

const ROOT_COLLECTIONS = {
  ...collections,
  assignmentCounters,
  codeMailCounters,
  invitationMailLogs,
  itemCounters,
  mailJobs,
  notifications: storedNotifications,
  receipts,
  searchTerms,
  sweepJobs,
  users: storedUsers,
  verificationCodes: codeRecords,
};

function getReference(path) {
  const [collectionId, id, subcollectionId, childId] = path.split('/');
  switch (subcollectionId) {
    case 'chatMessages':
      return getMessageCollection(id).doc(childId);
    case 'private':
      return getSettingsReference(id);
    default:
      return ROOT_COLLECTIONS[collectionId].doc(id);
  }
}

const findItem = async key => (await findDocuments(collections.workItems, { key }))[0];

let admin;
let itemInput;

beforeAll(async () => {
  await storeFixture();
  admin = await findUserByEmail('ada@example.test');
  itemInput = { projectId: admin.projectIds[0], title: 'New item', assigneeId: admin.id };
});

test('the fixture has every collection', () => {
  expect(new Set(Object.keys(DOCUMENTS).map(getCollectionId))).toEqual(listCollectionIds());
});

test('the fixture has every kind of sweep job', async () => {
  const kinds = (await findDocuments(sweepJobs, {})).map(job => job.kind);
  const expectedKinds = sweepJobSchema.options.map(option => option.shape.kind.value);
  expect(new Set(kinds)).toEqual(new Set(expectedKinds));
});

test.each(Object.keys(DOCUMENTS))('%s is read with every field', async path => {
  expect((await getReference(path).get()).data()).toMatchObject(DOCUMENTS[path]);
});

test.each(['ops 1', 'pressure sens', 'cafe', '上海'])('the stored terms answer %j', async query => {
  expect(await searchItemIds(admin, query)).toEqual([(await findItem('OPS-1')).id]);
});

describe('a write to the stored data', () => {
  afterEach(storeFixture);

  test('returns the stored receipt on a replay', async () => {
    const options = { clientId: 'create-first-item' };
    expect((await callItems(admin, 'createItem', itemInput, options)).key).toBe('OPS-1');
  });

  test('continues the item numbers', async () => {
    expect((await callItems(admin, 'createItem', itemInput)).key).toBe('OPS-4');
  });

  test('redeems a pending code', async () => {
    const attempt = { email: 'maya@example.test', purpose: 'passwordReset', code: RESET_CODE };
    expect(await redeemCode(attempt, { clientId: 'reset', now: NOW })).toEqual(expect.any(String));
  });

  test('completes the pending sweeps', async () => {
    const successor = await findUserByEmail('maya@example.test');
    await runPendingSweeps();

    expect(await findDocuments(sweepJobs, {})).toEqual([]);
    expect(await findItem('OPS-2')).toMatchObject({ assigneeId: successor.id, stateId: 'open' });
  });
});
