import { launchDisconnectedApp } from '../../test/support/disconnectedApp';
import { createItem } from '../../test/support/factories';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { selectConnectionStatus } from '../store/selectors/connectionStatus';
import { selectShownInboxRows } from '../store/selectors/launchSnapshot';
import { themeChosen } from '../store/slices/device';
import { draftChanged, getDraftKey } from '../store/slices/drafts';
import { inboxPrefsChanged } from '../store/slices/inboxPrefs';
import { sessionEnded } from '../store/slices/session';
import { queueWrite } from '../usecases/queueWrite';
import { startLaunch } from './startLaunch';
import { LAUNCH_SNAPSHOT_KEY, SIGNED_IN_USER_KEY } from './storage/deviceKeys';
import { getTableKey } from './storage/storageKeys';

const item = createItem();

/** Returns what storage holds after a session with one item, in which `actions` were dispatched. */
async function createStoredValues(...actions) {
  const app = await launchDisconnectedApp();
  await app.signInWithInbox([item]);
  await app.dispatchAndSave(...actions);
  return new Map(app.values);
}

async function getFirstFrameState(storage, { hasNetwork = true } = {}) {
  const onConnectivityChange = handler => {
    handler(hasNetwork);
    return () => {};
  };
  const { store, snapshotRestoration } = startLaunch({ storage, device: { onConnectivityChange } });
  await snapshotRestoration;
  return store.getState();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the first frame', () => {
  it('has the inbox rows after one read of storage', async () => {
    const getMany = jest.fn(createMemoryStorage(await createStoredValues()).getMany);

    expect(selectShownInboxRows(await getFirstFrameState({ getMany }))).toContainEqual(item);
    expect(getMany).toHaveBeenCalledTimes(1);
  });

  it('has the chosen theme', async () => {
    const storage = createMemoryStorage(await createStoredValues(themeChosen('dark')));

    expect((await getFirstFrameState(storage)).device.themeChoice).toBe('dark');
  });

  it('has the connection strip, which would otherwise move the rows', async () => {
    const values = await createStoredValues(queueWrite(item, { kind: 'setPin', pinned: true }));
    const state = await getFirstFrameState(createMemoryStorage(values), { hasNetwork: false });

    expect(selectConnectionStatus(state).message).toMatch(/^Offline.*1 waiting to send$/);
  });

  it("does not use another user's snapshot", async () => {
    const values = (await createStoredValues()).set(SIGNED_IN_USER_KEY, 'user-2');

    expect((await getFirstFrameState(createMemoryStorage(values))).launchSnapshot).toBeNull();
  });
});

describe.each([
  ['is truncated', text => text.slice(0, 100)],
  ['has another format', text => JSON.stringify({ ...JSON.parse(text), format: 0 })],
  ['lacks its tables', text => JSON.stringify({ ...JSON.parse(text), tables: undefined })],
])('a snapshot that %s', (_description, changeText) => {
  async function createChangedValues() {
    const values = await createStoredValues();
    return values.set(LAUNCH_SNAPSHOT_KEY, changeText(values.get(LAUNCH_SNAPSHOT_KEY)));
  }

  it('is not drawn', async () => {
    const storage = createMemoryStorage(await createChangedValues());

    expect((await getFirstFrameState(storage)).launchSnapshot).toBeNull();
  });

  it('leaves the inbox to the cache', async () => {
    const { store } = await launchDisconnectedApp(await createChangedValues());

    expect(selectShownInboxRows(store.getState())).toContainEqual(item);
  });
});

it('withholds the rows of an invalid snapshot from the full app', async () => {
  const values = await createStoredValues();
  const snapshot = { ...JSON.parse(values.get(LAUNCH_SNAPSHOT_KEY)), rows: [null] };
  values.set(LAUNCH_SNAPSHOT_KEY, JSON.stringify(snapshot));
  const { states } = await launchDisconnectedApp(values);
  const firstActiveState = states.find(state => state.session.status === 'active');

  expect(selectShownInboxRows(firstActiveState)).toContainEqual(item);
});

it("keeps the first frame's profile while the session is restored", async () => {
  const { states } = await launchDisconnectedApp(await createStoredValues());
  const firstFrameStates = states.filter(state => state.launchSnapshot);

  expect(firstFrameStates.map(state => state.session.profile)).not.toContain(null);
});

it('keeps a grouping that was chosen before the stored one had been read', async () => {
  const { store } = await launchDisconnectedApp(await createStoredValues(), {
    firstFrameActions: [inboxPrefsChanged({ groupBy: 'priority' })],
  });

  expect(store.getState().inboxPrefs.groupBy).toBe('priority');
});

it('saves a draft that is typed while the cache is being read', async () => {
  const values = await createStoredValues();
  const getMany = keys =>
    keys.includes(getTableKey('user-1', 'assignedIds'))
      ? new Promise(() => {})
      : createMemoryStorage(values).getMany(keys);
  const key = getDraftKey('chat', item.id);

  const app = await launchDisconnectedApp(values, { storageMethods: { getMany } });
  await app.dispatchAndSave(draftChanged({ key, draft: { text: 'Half' } }));
  const { store } = await launchDisconnectedApp(values);

  expect(store.getState().drafts[key]).toEqual({ text: 'Half' });
});

it('removes the snapshot on signing out', async () => {
  expect((await createStoredValues(sessionEnded(null))).has(LAUNCH_SNAPSHOT_KEY)).toBe(false);
});
