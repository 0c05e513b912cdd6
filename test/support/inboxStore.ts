import { dayChanged } from '../../src/store/slices/device';
import type { StoredState } from '../../src/store/storedState';
import type { WorkItem } from '../../domain/models';
import { createProject, TODAY } from './factories';
import { createTestStore } from './testStore';

/** A store without sagas, in which `user-1` has synced an inbox of `items`. */
export function createInboxStore(items: WorkItem[] = [], overrides: Partial<StoredState> = {}) {
  const store = createTestStore({
    projects: { 'project-1': createProject() },
    items: Object.fromEntries(items.map(item => [item.id, item])),
    assignedIds: items.map(item => item.id),
    readMarkCursor: 0,
    ...overrides,
  });
  store.dispatch(dayChanged(TODAY));
  return store;
}
