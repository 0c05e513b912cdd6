import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Provider } from 'react-redux';
import * as dueText from '../../../domain/dueText';
import { NO_FILTERS } from '../../../domain/inbox/prefs';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createItem, createShare, createUser } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { networkChanged } from '../../store/slices/device';
import { inboxPrefsChanged } from '../../store/slices/inboxPrefs';
import { assignedItemsReceived } from '../../store/slices/items';
import { dismissShare } from '../../usecases/dismissShare';
import { InboxScreen } from './InboxScreen';

const Stack = createNativeStackNavigator();
const EMPTY_TITLE = 'No items assigned to you';

async function renderInbox(store) {
  renderWithTheme(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Inbox" component={InboxScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await finishAnimations();
}

function runAccessibilityAction(actionName) {
  fireEvent(screen.getByText('OPS-1'), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('with 2,000 items', () => {
  const items = range(1, 2001).map(number => createItem({ number }));

  test('fewer than 40 cards are mounted', async () => {
    await renderInbox(createInboxStore(items));
    expect(screen.getAllByText(/^OPS-\d+$/).length).toBeLessThan(40);
  });

  test('a snapshot with one changed item renders one card', async () => {
    const store = createInboxStore(items);
    await renderInbox(store);
    // A card formats its due date once per render.
    const formatDueText = jest.spyOn(dueText, 'formatDueText');
    const snapshot = items.map(item => ({
      ...item,
      ...(item.number === 2 && { title: 'Changed' }),
    }));

    act(() =>
      store.dispatch(assignedItemsReceived({ projectIds: ['project-1'], items: snapshot })),
    );

    expect(formatDueText.mock.calls.map(([item]) => item.title)).toEqual(['Changed']);
  });
});

describe('a screen reader action', () => {
  test('pins the item', async () => {
    await renderInbox(createInboxStore([createItem()]));
    runAccessibilityAction('pin');
    expect(screen.getByLabelText('Pinned')).toBeOnTheScreen();
  });

  test('says why routing is unavailable offline', async () => {
    const store = createInboxStore([createItem()]);
    store.dispatch(networkChanged(false));
    await renderInbox(store);
    runAccessibilityAction('route');
    expect(store.getState().toast.current.message).toMatch(/need a connection/);
  });
});

describe('the empty state', () => {
  test('leads a new admin through the first steps', async () => {
    const profile = createUser({ role: 'admin', projectIds: [] });
    await renderInbox(createInboxStore([], { profile, projects: {} }));

    for (const text of [EMPTY_TITLE, 'Create project', 'Invite people', 'Add the first item']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('tells a member without a project whom to ask', async () => {
    const profile = createUser({ projectIds: [] });
    await renderInbox(createInboxStore([], { profile, projects: {} }));

    expect(screen.getByText(/Ask a project lead/)).toBeOnTheScreen();
    expect(screen.queryByText('Create project')).toBeNull();
  });

  test('offers to clear a filter that hides everything', async () => {
    const store = createInboxStore([createItem()]);
    store.dispatch(inboxPrefsChanged({ filters: { ...NO_FILTERS, type: ['bug'] } }));
    await renderInbox(store);
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();

    fireEvent.press(screen.getByText('Clear filters'));
    await finishAnimations();

    expect(screen.getByText('OPS-1')).toBeOnTheScreen();
  });

  test('does not call the inbox empty when it was never synced', async () => {
    const store = createInboxStore([], { assignedIds: null });
    store.dispatch(networkChanged(false));
    await renderInbox(store);

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });
});

test("Pinned lists a colleague's done item", async () => {
  const item = createItem({ assigneeId: 'user-2', stateCategory: 'done' });
  await renderInbox(createInboxStore([item], { assignedIds: [], pins: { [item.id]: 1 } }));

  fireEvent.press(screen.getByRole('tab', { name: 'Pinned' }));
  await finishAnimations();

  expect(screen.getByText('OPS-1')).toBeOnTheScreen();
});

test('Shared with me requests the next page when every loaded share is dismissed', async () => {
  const records = range(50).map(index => createShare({ id: `share-${index}` }));
  const store = createInboxStore([], { shares: { records, hasMore: true } });
  records.forEach(share => store.dispatch(dismissShare(share.id)));
  await renderInbox(store);

  fireEvent.press(screen.getByRole('tab', { name: 'Shared with me' }));
  await finishAnimations();

  expect(store.getState().shares.pageSize).toBe(100);
});
