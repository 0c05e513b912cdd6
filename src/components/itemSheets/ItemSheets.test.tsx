import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Provider } from 'react-redux';
import { AppError, toFailure } from '../../../domain/errors';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createChatStore, LENA, MAYA } from '../../../test/support/chatStore';
import {
  createItem,
  createProject,
  createTimeEntry,
  createUser,
  TODAY,
} from '../../../test/support/factories';
import { ServicesContext } from '../../hooks/useServices';
import { selectOutboxEntries } from '../../store/selectors/outbox';
import { itemsEvicted } from '../../store/events';
import { dayChanged, networkChanged } from '../../store/slices/device';
import { projectsReceived, userRemoved, usersReceived } from '../../store/slices/directory';
import { timeEntrySaved } from '../../store/slices/itemDetails';
import { itemDenied, itemReceived } from '../../store/slices/items';
import { writeRefused } from '../../store/slices/outbox';
import { queueWrite } from '../../usecases/queueWrite';
import { ItemSheets } from './ItemSheets';

const ITEM = createItem();

beforeEach(() => jest.useFakeTimers());

async function renderSheet(request, ...events) {
  const callOperation = jest.fn().mockResolvedValue(null);
  const store = createChatStore({ operations: { callOperation } });
  [dayChanged(TODAY), ...events].forEach(event => store.dispatch(event));
  renderWithTheme(
    <Provider store={store}>
      <ServicesContext value={{}}>
        <ItemSheets request={{ itemId: ITEM.id, ...request }} onClose={jest.fn()} />
      </ServicesContext>
    </Provider>,
  );
  await finishAnimations();
  const getWrites = () => selectOutboxEntries(store.getState()).map(entry => entry.write);
  const dispatchEvents = (...laterEvents) =>
    act(() => laterEvents.forEach(event => store.dispatch(event)));
  return { callOperation, getWrites, dispatchEvents };
}

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

describe('the time sheet', () => {
  const longEntrySaved = timeEntrySaved(createTimeEntry({ hours: 23.5 }));

  test('queues one entry on a double tap', async () => {
    const { getWrites } = await renderSheet({ kind: 'logTime' });
    await typeText('Hours', '1,5');
    await pressControl('button', 'Log 1.5 hours');
    await pressControl('button', 'Log 1.5 hours');
    expect(getWrites()).toEqual([{ kind: 'logTime', date: TODAY, hours: 1.5, note: '' }]);
  });

  test('refuses hours past the daily cap', async () => {
    const { getWrites } = await renderSheet({ kind: 'logTime' }, longEntrySaved);
    await pressControl('button', 'Log 1 hour');
    expect(screen.getByText(/has 0.5 h left/)).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test('leaves an edited entry’s old hours out of the daily cap', async () => {
    const { getWrites } = await renderSheet(
      { kind: 'editTime', timeEntryId: 'entry-1' },
      longEntrySaved,
    );
    await pressControl('button', '15 minutes more');
    await pressControl('button', 'Save 23.75 hours');
    expect(getWrites()).toMatchObject([{ kind: 'updateTimeEntry', hours: 23.75 }]);
  });

  test('deletes an entry', async () => {
    const { getWrites } = await renderSheet(
      { kind: 'editTime', timeEntryId: 'entry-1' },
      longEntrySaved,
    );
    await pressControl('button', 'Delete entry');
    expect(getWrites()).toEqual([{ kind: 'deleteTimeEntry', entryId: 'entry-1' }]);
  });

  test('re-dates an entry that arrived after its week closed', async () => {
    const write = { kind: 'logTime', date: '2027-01-08', hours: 2, note: 'Calibrated' };
    const { getWrites } = await renderSheet(
      { kind: 'redoTime', outboxEntryId: 'late' },
      queueWrite(ITEM, write, { id: 'late' }),
      writeRefused({ entryId: 'late', failure: toFailure(new AppError('invalidInput')) }),
    );
    await pressControl('radio', /^Monday/);
    await pressControl('button', 'Log 2 hours');
    expect(getWrites()).toEqual([{ ...write, date: '2027-01-11' }]);
  });
});

describe('the Route, Reject and Share sheets', () => {
  test('routing a rejected item reopens it', async () => {
    const rejectedItem = createItem({ stateCategory: 'rejected' });
    const { callOperation } = await renderSheet({ kind: 'route' }, itemReceived(rejectedItem));
    await pressControl('button', 'Route to Lena');
    expect(callOperation.mock.calls[0][1]).toMatchObject({ toUserId: 'user-2', stateId: 'open' });
  });

  test('a route waits for the user’s own unsent edit', async () => {
    const edit = { kind: 'updateItem', version: 1, edit: { priority: 'high' } };
    await renderSheet({ kind: 'route' }, queueWrite(ITEM, edit));
    expect(screen.getByRole('button', { name: 'Route to Lena' })).toBeDisabled();
  });

  test('a short reason is refused', async () => {
    await renderSheet({ kind: 'reject' });
    await typeText('Reason', ' No   ');
    await pressControl('button', 'Reject to Lena');
    expect(screen.getByText('Reason needs at least 5 characters.')).toBeOnTheScreen();
  });

  test.each([
    ['You need a connection to reject this item.', [networkChanged(false)]],
    [
      'This item was deleted.',
      [itemDenied({ itemId: ITEM.id, denial: 'deleted' }), itemsEvicted([ITEM.id])],
    ],
  ])('typed text stays under the notice "%s"', async (expectedNotice, events) => {
    const { dispatchEvents } = await renderSheet({ kind: 'reject' });
    await typeText('Reason', 'Missing spec');
    dispatchEvents(...events);
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Missing spec');
  });

  test('a person found among 500 stays listed after the search is cleared', async () => {
    const users = range(500).map(index =>
      createUser({ id: `u${index}`, displayName: `Person ${index}` }),
    );
    const project = createProject({ memberIds: users.map(user => user.id) });
    await renderSheet({ kind: 'share' }, usersReceived(users), projectsReceived([project]));
    await typeText('Search people', '499');
    await pressControl('checkbox', /Person 499/);
    await typeText('Search people', '');
    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
    expect(screen.getByRole('checkbox', { name: /Person 499/ })).toBeChecked();
  });
});

describe('a sheet that opens before its data has loaded', () => {
  const RAVI = createUser({ id: 'user-3', displayName: 'Ravi Shah' });
  const raviJoined = projectsReceived([createProject({ memberIds: [MAYA.id, LENA.id, RAVI.id] })]);

  test('shows that the members are loading', async () => {
    await renderSheet({ kind: 'reject' }, userRemoved(LENA.id));
    expect(screen.getByLabelText('Loading members')).toBeOnTheScreen();
    expect(screen.queryByText('Nobody to return this to')).toBeNull();
  });

  test.each([
    ['reject', 'Reason', 'Reject to Lena', { toUserId: LENA.id }],
    ['route', 'Note', 'Route to Lena', { toUserId: LENA.id }],
    ['share', 'Message', 'Share with Lena', { toUserIds: [LENA.id] }],
  ])(
    '%s preselects a member who loads later',
    async (kind, fieldLabel, buttonName, expectedInput) => {
      const { callOperation, dispatchEvents } = await renderSheet({ kind }, userRemoved(LENA.id));
      dispatchEvents(usersReceived([LENA]));
      await typeText(fieldLabel, 'Missing spec');
      await pressControl('button', buttonName);
      expect(callOperation.mock.calls[0][1]).toMatchObject(expectedInput);
    },
  );

  test('keeps the user’s choice when the default recipient loads', async () => {
    const { dispatchEvents } = await renderSheet(
      { kind: 'reject' },
      raviJoined,
      usersReceived([RAVI]),
      userRemoved(LENA.id),
    );
    await pressControl('radio', /Ravi Shah/);
    dispatchEvents(usersReceived([LENA]));
    expect(screen.getByRole('radio', { name: /Ravi Shah/ })).toBeChecked();
  });

  test('reopens an item that turns out to be rejected', async () => {
    const { callOperation, dispatchEvents } = await renderSheet({ kind: 'route' });
    dispatchEvents(itemReceived(createItem({ stateCategory: 'rejected', version: 2 })));
    await pressControl('button', 'Route to Lena');
    expect(callOperation.mock.calls[0][1]).toMatchObject({ stateId: 'open' });
  });

  test('retries with the recipient of the first attempt', async () => {
    const { callOperation, dispatchEvents } = await renderSheet({ kind: 'route' });
    callOperation.mockRejectedValueOnce(new AppError('server'));
    await pressControl('button', 'Route to Lena');
    dispatchEvents(raviJoined, usersReceived([RAVI]));
    await pressControl('button', 'Retry');
    expect(callOperation.mock.calls[1][1]).toMatchObject({ toUserId: LENA.id });
  });
});
