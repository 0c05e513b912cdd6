import { range } from 'es-toolkit';
import { createItem, createProject } from '../../test/support/factories';
import { createInboxStore } from '../../test/support/inboxStore';
import { selectPinnedItemIds } from '../store/selectors/pins';
import { setPinned } from './setPinned';

const archivedProjects = { 'project-1': createProject({ archived: true }) };

test('thirty pins at once leave twenty, and the refusal names the limit', () => {
  const store = createInboxStore();
  range(30).forEach(number => store.dispatch(setPinned(createItem({ number }), true)));

  expect(selectPinnedItemIds(store.getState())).toHaveLength(20);
  expect(store.getState().toast.current.message).toMatch(/20 items/);
});

test('Undo reverses a pin', () => {
  const store = createInboxStore();
  store.dispatch(setPinned(createItem(), true));

  store.dispatch(store.getState().toast.current.button.action);

  expect(selectPinnedItemIds(store.getState())).toEqual([]);
});

test('an item of an archived project cannot be pinned', () => {
  const store = createInboxStore([], { projects: archivedProjects });
  store.dispatch(setPinned(createItem(), true));

  expect(selectPinnedItemIds(store.getState())).toEqual([]);
  expect(store.getState().toast.current.message).toMatch(/archived/);
});

test('an item of an archived project can be unpinned', () => {
  const store = createInboxStore([], { projects: archivedProjects, pins: { 'item-1': 1 } });
  store.dispatch(setPinned(createItem(), false));

  expect(selectPinnedItemIds(store.getState())).toEqual([]);
});
