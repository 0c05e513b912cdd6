import { launchDisconnectedApp } from '../../../test/support/disconnectedApp';
import { createItem, createPin, createShare } from '../../../test/support/factories';
import { selectItem } from '../../store/selectors/items';
import { inboxViewChanged } from '../../store/slices/inboxView';
import { pinsReceived } from '../../store/slices/pins';
import { sharesReceived } from '../../store/slices/shares';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['pinned', pinsReceived([createPin()])],
  ['shared', sharesReceived({ records: [createShare()], hasMore: false })],
])("fetches a colleague's item again when the %s segment opens", async (segment, listAction) => {
  const fetchItem = jest.fn().mockResolvedValue(createItem({ priority: 'low' }));
  const options = { isStreamOpen: true, repositoryMethods: { fetchItem } };
  const app = await launchDisconnectedApp(new Map(), options);
  await app.signInWithInbox([]);
  await app.dispatchAndSave(listAction);
  fetchItem.mockResolvedValue(createItem({ priority: 'high' }));

  await app.dispatchAndSave(inboxViewChanged({ segment }));

  expect(selectItem(app.store.getState(), 'item-1').priority).toBe('high');
});
