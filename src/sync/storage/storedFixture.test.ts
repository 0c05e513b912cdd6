import { mapValues, without } from 'es-toolkit';
import { coalescedWriteSchema } from '../../../domain/coalescedWrites';
import { queuedWriteSchema } from '../../../domain/queuedWrites';
import { jsonValues, textValues } from '../../../test/fixtures/deviceStorage.json';
import { launchDisconnectedApp } from '../../../test/support/disconnectedApp';
import { NOW } from '../../../test/support/factories';
import { storedValueSchemas } from '../../store/storedState';
import { getRecordKey, isRecordTable } from './storageKeys';
import { TABLE_NAMES, TABLES } from './tables';

// The fixture is what installed apps hold. Add entries to it, but never change one: a format change
// that fails these tests needs a migration.

const USER_ID = textValues.signedInUserId;

const listEntries = tableName =>
  Object.entries(jsonValues).filter(
    ([key]) => key === tableName || key.startsWith(`users/${USER_ID}/${tableName}/`),
  );

function readFixtureTable(tableName) {
  const values = listEntries(tableName).map(([, value]) => value);
  return isRecordTable(tableName) ? Object.assign({}, ...values) : values[0];
}

const listKinds = union =>
  union.options.flatMap(option => option.shape?.kind.value ?? listKinds(option));
const getKinds = writes => new Set(writes.map(write => write.kind));

describe('the fixture', () => {
  test('has every table', () => {
    expect(TABLE_NAMES.filter(name => listEntries(name).length === 0)).toEqual([]);
  });

  test('has a launch snapshot that needs no default from its schema', () => {
    const snapshot = readFixtureTable('launchSnapshot');
    expect(storedValueSchemas.launchSnapshot.parse(snapshot)).toEqual(snapshot);
  });

  test('has every kind of queued write', () => {
    const writes = Object.values(readFixtureTable('outbox')).map(entry => entry.write);
    expect(getKinds(writes)).toEqual(new Set(listKinds(queuedWriteSchema)));
  });

  test('has every kind of coalesced write', () => {
    const writes = Object.values(readFixtureTable('coalescedWrites'));
    expect(getKinds(writes)).toEqual(new Set(listKinds(coalescedWriteSchema)));
  });

  test.each(TABLE_NAMES.filter(isRecordTable))("has the %s under today's keys", tableName => {
    for (const [key, records] of listEntries(tableName)) {
      const recordKeys = Object.keys(records).map(id => getRecordKey(USER_ID, tableName, id));
      expect(new Set(recordKeys)).toEqual(new Set([key]));
    }
  });
});

describe('a launch on the fixture', () => {
  let firstScreenState;
  let state;

  beforeAll(async () => {
    jest.useFakeTimers({ now: NOW });
    const values = { ...textValues, ...mapValues(jsonValues, value => JSON.stringify(value)) };
    const app = await launchDisconnectedApp(new Map(Object.entries(values)));
    await app.dispatchAndSave();
    firstScreenState = app.states.find(({ session }) => session.status === 'active');
    state = app.store.getState();
  });
  afterAll(() => jest.clearAllTimers());

  test('resumes the session', () => {
    expect(state.session).toMatchObject({ status: 'active', userId: USER_ID });
  });

  test('restores the theme choice', () => {
    expect(state.device.themeChoice).toBe('dark');
  });

  test('reports no unreadable data', () => {
    expect(state.toast.current).toBeNull();
  });

  test('draws the launch snapshot first', () => {
    expect(firstScreenState.launchSnapshot).toEqual(readFixtureTable('launchSnapshot'));
  });

  test.each(without(TABLE_NAMES, 'launchSnapshot'))('restores every field of %s', tableName => {
    expect([TABLES[tableName].select(state)]).toMatchObject([readFixtureTable(tableName)]);
  });
});
