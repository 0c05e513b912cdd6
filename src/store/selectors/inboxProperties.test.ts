import { keyBy } from 'es-toolkit';
import fc from 'fast-check';
import { addDays } from '../../../domain/calendar';
import { GROUPINGS, SORTS } from '../../../domain/inbox/prefs';
import { isGroupHeader } from '../../../domain/inbox/rows';
import { ITEM_TYPES, PRIORITIES, STATE_CATEGORIES } from '../../../domain/models';
import { createItem, createProject, TODAY } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { selectInboxRows } from './inbox';

const PROJECT_IDS = ['OPS', 'WEB', 'FIN'];
const STATE_VALUES = { open: 'open', inProgress: 'in progress', rejected: 'rejected' };
const projects = keyBy(
  PROJECT_IDS.map(id => createProject({ id, name: id })),
  project => project.id,
);

const days = fc.integer({ min: -9, max: 9 }).map(offset => addDays(TODAY, offset));
const itemArbitrary = fc
  .record({
    projectId: fc.constantFrom(...PROJECT_IDS),
    number: fc.integer({ min: 1, max: 25 }),
    type: fc.constantFrom(...ITEM_TYPES),
    priority: fc.constantFrom(...PRIORITIES),
    stateCategory: fc.constantFrom(...STATE_CATEGORIES),
    dueDate: fc.option(days),
    updatedAt: fc.nat(3),
  })
  .map(fields => {
    const key = `${fields.projectId}-${fields.number}`;
    return createItem({ ...fields, id: key, key });
  });

const generateValues = values => fc.oneof(fc.constant([]), fc.subarray([...values]));
const prefsArbitrary = fc.record({
  groupBy: fc.constantFrom(...GROUPINGS),
  sort: fc.constantFrom(...SORTS),
  foldedGroupIds: fc.constant([]),
  filters: fc.record({
    project: generateValues(PROJECT_IDS),
    state: generateValues(Object.values(STATE_VALUES)),
    priority: generateValues(PRIORITIES),
    type: generateValues(ITEM_TYPES),
    due: fc.option(
      days.map(firstDay => ({ kind: 'custom', firstDay, lastDay: null })),
      { freq: 2 },
    ),
  }),
});

const inboxes = fc
  .uniqueArray(itemArbitrary, { selector: item => item.id, maxLength: 50, size: 'max' })
  .chain(items =>
    fc.record({
      items: fc.constant(items),
      shuffledItems: fc.shuffledSubarray(items, { minLength: items.length }),
      pinnedIds: fc.shuffledSubarray(items.map(item => item.id)),
      inboxPrefs: prefsArbitrary,
    }),
  );

function assertForAnyInbox(check) {
  fc.assert(fc.property(inboxes, check), { seed: 3, numRuns: 200 });
}

function buildRows({ items, pinnedIds, inboxPrefs }) {
  const pins = Object.fromEntries(pinnedIds.map((id, index) => [id, pinnedIds.length - index]));
  return selectInboxRows(createInboxStore(items, { projects, pins, inboxPrefs }).getState());
}

function listItemIds(inbox) {
  return buildRows(inbox).flatMap(row => (isGroupHeader(row) ? [] : row.id));
}

function listMatchingIds({ items, inboxPrefs: { filters } }) {
  const matchesFacet = (values, value) => values.length === 0 || values.includes(value);
  return items
    .filter(item => item.isOpen)
    .filter(item => matchesFacet(filters.project, item.projectId))
    .filter(item => matchesFacet(filters.state, STATE_VALUES[item.stateCategory]))
    .filter(item => matchesFacet(filters.priority, item.priority))
    .filter(item => matchesFacet(filters.type, item.type))
    .filter(item => !filters.due || (item.dueDate && item.dueDate >= filters.due.firstDay))
    .map(item => item.id);
}

test('each matching item appears exactly once', () => {
  assertForAnyInbox(inbox => {
    expect(listItemIds(inbox).sort()).toEqual(listMatchingIds(inbox).sort());
  });
});

test('matching pins lead, newest first', () => {
  assertForAnyInbox(inbox => {
    const matchingIds = listMatchingIds(inbox);
    const expectedIds = inbox.pinnedIds.filter(id => matchingIds.includes(id));
    expect(listItemIds(inbox).slice(0, expectedIds.length)).toEqual(expectedIds);
  });
});

test('the order does not depend on the order in which items arrived', () => {
  assertForAnyInbox(inbox => {
    expect(listItemIds({ ...inbox, items: inbox.shuffledItems })).toEqual(listItemIds(inbox));
  });
});

test('each header counts the items below it', () => {
  assertForAnyInbox(inbox => {
    const rows = buildRows(inbox);
    const headerIndexes = rows.flatMap((row, index) => (isGroupHeader(row) ? index : []));
    headerIndexes.forEach((rowIndex, headerIndex) => {
      const endIndex = headerIndexes[headerIndex + 1] ?? rows.length;
      expect(rows[rowIndex].itemCount).toBe(endIndex - rowIndex - 1);
    });
  });
});
