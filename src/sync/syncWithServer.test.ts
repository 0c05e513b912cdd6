import { launchDisconnectedApp } from '../../test/support/disconnectedApp';
import { createItem } from '../../test/support/factories';
import { draftChanged } from '../store/slices/drafts';

async function launchWithFailingTask() {
  const watchPins = jest
    .fn(() => () => jest.fn())
    .mockImplementationOnce(() => {
      throw new Error('Unexpected SDK state');
    });
  const app = await launchDisconnectedApp(new Map(), {
    isStreamOpen: true,
    repositoryMethods: { watchPins },
  });
  await app.signInWithInbox([createItem()]);
  return { ...app, watchPins };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.clearAllTimers());

it('restarts the listeners after an uncaught error', async () => {
  const { watchPins } = await launchWithFailingTask();

  expect(watchPins).toHaveBeenCalledTimes(2);
});

it('still saves drafts after an uncaught error', async () => {
  const { dispatchAndSave, values } = await launchWithFailingTask();
  await dispatchAndSave(draftChanged({ key: 'chat:item-1', draft: { text: 'Half' } }));

  expect([...values.values()]).toContainEqual(expect.stringContaining('Half'));
});
