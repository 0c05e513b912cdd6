import { uniq } from 'es-toolkit';
import type { ItemDenial } from '../../../domain/itemDenial';
import { applyItemEdit } from '../../../domain/itemEdits';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectProjectsById } from './directory';
import { createEntrySelector } from './outbox';
import { selectUserId } from './session';

/** The item edits that have yet to be sent. */
export const selectUnsentEditEntries = createSelector(
  [createEntrySelector('updateItem')],
  entries => entries.filter(entry => entry.status !== 'refused'),
);

/** Cached items with the user's unsent edits applied. */
export const selectItemsById = createSelector(
  [(state: RootState) => state.items.byId, selectUnsentEditEntries, selectProjectsById],
  (serverItems, unsentEntries, projects) => {
    if (unsentEntries.length === 0) {
      return serverItems;
    }
    const items = { ...serverItems };
    for (const { itemId, projectId, write, queuedAt } of unsentEntries) {
      const item = items[itemId];
      const project = projects[projectId];
      if (item && project) {
        items[itemId] = applyItemEdit(item, write.edit, project, queuedAt);
      }
    }
    return items;
  },
);

export const selectItem = (state: RootState, itemId: string) => selectItemsById(state)[itemId];

/** The open items assigned to the user in unarchived projects, in no particular order. */
export const selectAssignedItems = createSelector(
  [
    (state: RootState) => state.items.assignedIds,
    selectUnsentEditEntries,
    selectItemsById,
    selectProjectsById,
    selectUserId,
  ],
  (assignedIds, editEntries, items, projects, userId) =>
    // An unsent edit can reopen an item that the inbox query does not return yet.
    uniq([...(assignedIds ?? []), ...editEntries.map(entry => entry.itemId)])
      .flatMap(itemId => items[itemId] ?? [])
      .filter(
        item =>
          item.isOpen && item.assigneeId === userId && projects[item.projectId]?.archived === false,
      ),
);

/** Why the server refuses to read an item, or null if it does not. */
export function selectItemDenial(state: RootState, itemId: string): ItemDenial | null {
  return state.items.deniedItems[itemId]?.denial ?? null;
}
