import { difference, omit } from 'es-toolkit';
import { createActor } from './support/actors';
import { ITEM_ADDRESS, OWNER_ID, PAST } from './support/documents';
import {
  ARGUMENTS_BY_METHOD,
  callMethod,
  connectRepositories,
  ORGANIZATION_SCOPE_CALLS,
  readFirstValue,
  REPOSITORY_DOCUMENTS,
} from './support/repositoryCalls';
import { createRulesEnvironment } from './support/rulesEnvironment';

const METHODS = Object.keys(ARGUMENTS_BY_METHOD);
const ADMIN_METHODS = [
  'directory.watchSentInvitations',
  'directory.watchInvitationsByEmail',
  'directory.watchChangedProjects',
];
const METHODS_WITHOUT_REQUEST = ['connection.watchStalls', 'connection.restartStreams'];

let environment;
let repositories;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  repositories = connectRepositories(environment);
});
beforeEach(async () => {
  await environment.clearDocuments();
  await environment.resetDocuments(REPOSITORY_DOCUMENTS);
});
afterAll(() => environment.close());

test('ARGUMENTS_BY_METHOD lists every repository method that reaches Firestore', () => {
  const allMethods = Object.entries(omit(repositories, ['auth', 'operations'])).flatMap(
    ([name, repository]) => Object.keys(repository).map(method => `${name}.${method}`),
  );

  expect(new Set(METHODS)).toEqual(new Set(difference(allMethods, METHODS_WITHOUT_REQUEST)));
});

test.each(difference(METHODS, ADMIN_METHODS))('%s is allowed to a member of 30 projects', method =>
  expect(callMethod(repositories, method)).resolves.toBeUndefined(),
);

test.each(ADMIN_METHODS)('%s is allowed to an admin', async method => {
  await environment.resetDocuments(createActor({ role: 'admin' }).documents);

  await expect(callMethod(repositories, method)).resolves.toBeUndefined();
});

test.each(ORGANIZATION_SCOPE_CALLS)(
  '$method by organization is allowed to an admin',
  async ({ method, values }) => {
    await environment.resetDocuments(createActor({ role: 'admin' }).documents);

    await expect(callMethod(repositories, method, values)).resolves.toBeUndefined();
  },
);

test('a denied listener reports noAccess', async () => {
  await expect(callMethod(repositories, ADMIN_METHODS[0])).rejects.toMatchObject({
    reason: 'noAccess',
  });
});

test.each(['chat.createMessage', 'comments.createComment'])(
  'a repeated %s reports noAccess',
  async method => {
    await callMethod(repositories, method);

    await expect(callMethod(repositories, method)).rejects.toMatchObject({ reason: 'noAccess' });
  },
);

test('the connection probe succeeds', async () => {
  expect(await repositories.connection.probeServer(OWNER_ID)).toBe(true);
});

test('separate writes merge into one read mark', async () => {
  const { readMarks } = repositories;

  await readMarks.setTyping(OWNER_ID, ITEM_ADDRESS, true);
  await readMarks.advanceMark(OWNER_ID, ITEM_ADDRESS, 'seenAssignedAt', PAST);
  await readMarks.advanceMark(OWNER_ID, ITEM_ADDRESS, 'seenThroughAt', PAST + 1);
  await readMarks.setTyping(OWNER_ID, ITEM_ADDRESS, false);

  expect(await readFirstValue(readMarks.watchOwnMarks(OWNER_ID, PAST))).toMatchObject([
    { seenAssignedAt: PAST, seenThroughAt: PAST + 1, typingAt: null },
  ]);
});

test('separate writes merge into one settings document', async () => {
  const { settings } = repositories;

  await settings.saveSetting(OWNER_ID, { group: 'toggles', name: 'mail', value: false });
  await settings.saveSetting(OWNER_ID, { group: 'dismissedShares', name: 'share-1', value: true });
  await settings.saveSetting(OWNER_ID, { group: 'mutedItems', name: 'item-1', value: true });
  await settings.saveSetting(OWNER_ID, { group: 'mutedItems', name: 'item-1', value: false });
  await settings.savePushToken(OWNER_ID, null);

  expect(await readFirstValue(settings.watchSettings(OWNER_ID))).toEqual({
    toggles: { mail: false },
    dismissedShares: { 'share-1': true },
    mutedItems: {},
    pushToken: null,
  });
});
