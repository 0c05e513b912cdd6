import { range } from 'es-toolkit';
import { launchDisconnectedApp } from '../../../test/support/disconnectedApp';
import { createItem } from '../../../test/support/factories';
import { selectIsInboxLoaded } from '../../store/selectors/inbox';
import {
  SNAPSHOT_ROW_COUNT,
  selectShownInboxRows,
  selectShownInboxSummary,
} from '../../store/selectors/launchSnapshot';
import { selectAssignedItems } from '../../store/selectors/items';
import { selectOutboxEntries } from '../../store/selectors/outbox';
import { themeChosen } from '../../store/slices/device';
import { itemReceived } from '../../store/slices/items';
import { queueWrite } from '../../usecases/queueWrite';

const item = createItem();

const queueMessage = id =>
  queueWrite(item, { kind: 'sendMessage', body: id, mentions: [], replyToId: null }, { id });
const listQueuedIds = ({ store }) => selectOutboxEntries(store.getState()).map(entry => entry.id);
const getToastMessage = ({ store }) => store.getState().toast.current?.message;
const relaunchApp = ({ values }) => launchDisconnectedApp(new Map(values));

async function launchWithInbox(options = {}) {
  const app = await launchDisconnectedApp(new Map(), options);
  await app.signInWithInbox([item]);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('restores the inbox while Auth is still refreshing an expired token', async () => {
  const { store } = await relaunchApp(await launchWithInbox());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(store.getState().session.status).toBe('active');
  expect(selectAssignedItems(store.getState())).toEqual([item]);
});

it('counts the restored inbox as loaded before the server answers', async () => {
  const { store } = await relaunchApp(await launchWithInbox());

  expect(selectIsInboxLoaded(store.getState())).toBe(true);
});

describe('a launch with a long inbox', () => {
  const items = range(1, 101).map(number => createItem({ number }));
  const rows = [expect.objectContaining({ title: 'No due date', itemCount: 100 }), ...items];

  /** Returns the state in which the first screen is drawn, and the state after the launch. */
  async function relaunchWithLongInbox() {
    const app = await launchDisconnectedApp();
    await app.signInWithInbox(items);
    const { store, states } = await relaunchApp(app);
    return [states.find(state => state.session.status === 'active'), store.getState()];
  }

  it('draws the top rows and the whole count before it reads the items', async () => {
    const [firstState] = await relaunchWithLongInbox();

    expect(firstState.items.byId).toEqual({});
    expect(selectShownInboxRows(firstState)).toEqual(rows.slice(0, SNAPSHOT_ROW_COUNT));
    expect(selectShownInboxSummary(firstState)).toMatch(/^100\sopen/);
  });

  it('then shows every row', async () => {
    const [, finalState] = await relaunchWithLongInbox();

    expect(selectShownInboxRows(finalState)).toEqual(rows);
  });
});

it('restores the theme choice', async () => {
  const app = await launchDisconnectedApp();
  await app.dispatchAndSave(themeChosen('dark'));

  expect((await relaunchApp(app)).store.getState().device.themeChoice).toBe('dark');
});

it('saves a queued write without the delay that the cache has', async () => {
  const app = await launchWithInbox();
  app.store.dispatch(queueMessage('first'));
  await jest.advanceTimersByTimeAsync(0);

  expect(listQueuedIds(await relaunchApp(app))).toEqual(['first']);
});

describe('a corrupt outbox key', () => {
  const CORRUPT_TEXT = '{"first":{"write":{"body":"cut of';

  async function relaunchWithCorruptEntry() {
    const app = await launchWithInbox();
    await app.dispatchAndSave(queueMessage('first'), queueMessage('second'));
    app.values.set('users/user-1/outbox/first', CORRUPT_TEXT);
    return relaunchApp(app);
  }

  it('leaves the other keys intact', async () => {
    const app = await relaunchWithCorruptEntry();

    expect(listQueuedIds(app)).toEqual(['second']);
    expect(selectAssignedItems(app.store.getState())).toEqual([item]);
  });

  it('is reported on one launch only', async () => {
    const app = await relaunchWithCorruptEntry();

    expect(getToastMessage(app)).toMatch('could not be read');
    expect(getToastMessage(await relaunchApp(app))).toBeUndefined();
  });

  it('is copied to a quarantine key', async () => {
    const { values } = await relaunchWithCorruptEntry();

    expect(values.get('corrupt/users/user-1/outbox/first')).toBe(CORRUPT_TEXT);
  });
});

describe('full storage', () => {
  async function queueOnFullStorage(remainingCapacity) {
    const disk = { capacity: Infinity };
    const app = await launchWithInbox({ getCapacity: () => disk.capacity });
    disk.capacity = remainingCapacity;
    await app.dispatchAndSave(
      itemReceived({ ...item, description: 'x'.repeat(5000) }),
      queueMessage('first'),
    );
    return { app, disk };
  }

  it('is reported to the user', async () => {
    const { app } = await queueOnFullStorage(0);

    expect(getToastMessage(app)).toMatch('Free up some space');
  });

  it('still saves unsent work that fits without the cache', async () => {
    const { app } = await queueOnFullStorage(1000);

    expect(listQueuedIds(await relaunchApp(app))).toEqual(['first']);
  });

  it('saves earlier work once there is space again', async () => {
    const { app, disk } = await queueOnFullStorage(0);
    disk.capacity = Infinity;
    await app.dispatchAndSave(queueMessage('second'));

    expect(listQueuedIds(await relaunchApp(app))).toEqual(['first', 'second']);
  });
});
