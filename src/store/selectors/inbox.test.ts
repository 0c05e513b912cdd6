import { range } from 'es-toolkit';
import { NO_FILTERS } from '../../../domain/inbox/prefs';
import { isGroupHeader } from '../../../domain/inbox/rows';
import {
  createItem,
  createOrganization,
  createProject,
  createUser,
  NOW,
  TODAY,
} from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { queueWrite } from '../../usecases/queueWrite';
import { dayChanged } from '../slices/device';
import { projectsReceived } from '../slices/directory';
import { groupToggled, inboxPrefsChanged } from '../slices/inboxPrefs';
import { assignedItemsReceived } from '../slices/items';
import { writeRefused } from '../slices/outbox';
import {
  selectInboxRows,
  selectInboxSummary,
  selectIsInboxLoaded,
  selectSortedItems,
} from './inbox';

function listRows(store, prefs = {}) {
  store.dispatch(inboxPrefsChanged(prefs));
  return selectInboxRows(store.getState()).map(row =>
    isGroupHeader(row) ? `${row.title} · ${row.itemCount}` : row.number,
  );
}

function createItems(...overrides) {
  return overrides.map((fields, index) => createItem({ number: index + 1, ...fields }));
}

describe('sorting', () => {
  test('one overdue item comes before 60 that are due next year', () => {
    const laterItems = range(60).map(() => ({ dueDate: '2028-01-05', priority: 'critical' }));
    const store = createInboxStore(createItems(...laterItems, { dueDate: '2026-12-31' }));
    expect(listRows(store, { groupBy: 'none', sort: 'due' })[0]).toBe(61);
  });

  test.each([
    ['due', [3, 2, 4, 1]],
    ['priority', [3, 1, 2, 4]],
    ['updated', [4, 1, 3, 2]],
  ])('by %s breaks ties in a fixed order', (sort, expected) => {
    const items = createItems(
      { priority: 'high' },
      { dueDate: TODAY },
      { dueDate: TODAY, priority: 'high' },
      { dueDate: TODAY, updatedAt: NOW + 1 },
    );
    expect(listRows(createInboxStore(items), { groupBy: 'none', sort })).toEqual(expected);
  });

  test('is not repeated when the grouping or a filter changes', () => {
    const store = createInboxStore(createItems({}, {}));
    const sortedItems = selectSortedItems(store.getState());
    store.dispatch(
      inboxPrefsChanged({ groupBy: 'state', filters: { ...NO_FILTERS, type: ['bug'] } }),
    );
    expect(selectSortedItems(store.getState())).toBe(sortedItems);
  });
});

describe('grouping', () => {
  test.each([
    ['mon', 'This week · 1'],
    ['sun', 'Later · 1'],
  ])('with week start %s, the coming Sunday is under "%s"', (weekStart, header) => {
    const organization = createOrganization({ weekStart });
    const store = createInboxStore(createItems({ dueDate: '2027-01-17' }), { organization });
    expect(listRows(store)).toEqual([header, 1]);
  });

  test('due groups roll over with the day', () => {
    const store = createInboxStore(createItems({ dueDate: TODAY }, { dueDate: '2027-01-14' }));
    store.dispatch(dayChanged('2027-01-14'));
    expect(listRows(store)).toEqual(['Overdue · 1', 1, 'Today · 1', 2]);
  });

  test('states of different projects that share a name form one group', () => {
    const store = createInboxStore(createItems({}, { projectId: 'project-2', stateId: 'new' }));
    const states = [{ id: 'new', name: 'OPEN', category: 'open', order: 1 }];
    store.dispatch(projectsReceived([createProject({ id: 'project-2', states })]));
    expect(listRows(store, { groupBy: 'state' })).toEqual(['Open · 2', 1, 2]);
  });

  test('an item whose state was just deleted is still listed', () => {
    const store = createInboxStore(createItems({ stateId: 'deleted' }));
    expect(listRows(store, { groupBy: 'state' })).toEqual(['Other · 1', 1]);
  });

  test('a folded group keeps its header and count', () => {
    const store = createInboxStore(createItems({ dueDate: TODAY }, { dueDate: TODAY }, {}));
    store.dispatch(groupToggled(selectInboxRows(store.getState())[0].id));
    expect(listRows(store)).toEqual(['Today · 2', 'No due date · 1', 3]);
  });
});

describe('a filter hides nothing', () => {
  test.each([
    ['on a project that is gone', { project: ['project-9'] }],
    ['on an archived project', { project: ['project-2'] }],
    ['on a state that is gone', { state: ['review'] }],
  ])('%s', (_name, filter) => {
    const store = createInboxStore(createItems({}));
    store.dispatch(projectsReceived([createProject({ id: 'project-2', archived: true })]));
    expect(listRows(store, { groupBy: 'none', filters: { ...NO_FILTERS, ...filter } })).toEqual([
      1,
    ]);
  });
});

test('the summary counts open, overdue and due items', () => {
  const items = createItems({ dueDate: '2027-01-01' }, { dueDate: TODAY }, { dueDate: TODAY }, {});
  expect(selectInboxSummary(createInboxStore(items).getState())).toMatch(
    /^4\sopen · 1\soverdue · 2\sdue\stoday$/,
  );
});

test.each([
  ['after a sync without items', {}, true],
  [
    'for a user without projects',
    { assignedIds: null, profile: createUser({ projectIds: [] }) },
    true,
  ],
  ['before the first sync', { assignedIds: null }, false],
  ['before the projects have arrived', { projects: {} }, false],
  ['when a cached item was unreadable', { assignedIds: ['item-1'] }, false],
])('whether the inbox is loaded %s', (_name, storedState, expected) => {
  expect(selectIsInboxLoaded(createInboxStore([], storedState).getState())).toBe(expected);
});

it('is not loaded while only another chunk of projects has been reported', () => {
  const store = createInboxStore([], { assignedIds: null });
  store.dispatch(assignedItemsReceived({ projectIds: ['project-31'], items: [] }));

  expect(selectIsInboxLoaded(store.getState())).toBe(false);
});

test('a refused edit does not keep an item that has left the inbox', () => {
  const item = createItem();
  const store = createInboxStore([item]);
  const write = { kind: 'updateItem', version: 1, edit: { priority: 'high' } };
  store.dispatch(queueWrite(item, write, { id: 'edit-1' }));

  store.dispatch(assignedItemsReceived({ projectIds: [item.projectId], items: [] }));
  store.dispatch(
    writeRefused({ entryId: 'edit-1', failure: { reason: 'notFound', message: 'Deleted' } }),
  );

  expect(listRows(store)).toEqual([]);
});
