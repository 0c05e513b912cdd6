import { noop, range } from 'es-toolkit';
import { launchDisconnectedApp } from '../../../test/support/disconnectedApp';
import { createReadMark, NOW } from '../../../test/support/factories';
import { ownMarksReceived } from '../../store/slices/readMarks';
import { rewindCursor } from './cursor';
import { MARKS_PER_LISTENER } from './personalListeners';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('restarts the read mark listener from its cursor after a batch of marks', async () => {
  const watchOwnMarks = jest.fn(() => () => noop);
  const options = { isStreamOpen: true, repositoryMethods: { watchOwnMarks } };
  const app = await launchDisconnectedApp(new Map(), options);
  await app.signInWithInbox([]);

  const marks = range(MARKS_PER_LISTENER).map(index => createReadMark({ itemId: `item-${index}` }));
  await app.dispatchAndSave(ownMarksReceived(marks));

  expect(watchOwnMarks.mock.calls).toEqual([
    ['user-1', 0],
    ['user-1', rewindCursor(NOW)],
  ]);
});
