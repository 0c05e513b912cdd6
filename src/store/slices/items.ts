import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { difference, intersection, isEqual } from 'es-toolkit';
import type { ItemDenial } from '../../../domain/itemDenial';
import type { WorkItem } from '../../../domain/models';
import { PAGE_SIZE } from '../../../domain/page';
import { itemsEvicted, stateRestored } from '../events';

interface ItemsState {
  /** Server state. Selectors lay queued edits over it. */
  byId: Record<string, WorkItem>;
  /** The result sets of the inbox and conversation queries. Null before their first sync. */
  assignedIds: string[] | null;
  conversationIds: string[] | null;
  /** The projects that `assignedIds` covers. Each chunk of projects is reported separately. */
  syncedProjectIds: string[];
  /** The limit of each conversation query. */
  conversationPageSize: number;
  /** Items that the server refused to read, each with its project id if that was known. */
  deniedItems: Record<string, { denial: ItemDenial; projectId: string | null }>;
}

const initialState: ItemsState = {
  byId: {},
  assignedIds: null,
  conversationIds: null,
  syncedProjectIds: [],
  conversationPageSize: PAGE_SIZE,
  deniedItems: {},
};

/** One query's whole result for one chunk of the user's projects. */
interface QueryResult {
  projectIds: string[];
  items: WorkItem[];
}

/** Skips an item that is older than a delivered edit which the listener has yet to report. */
function storeItems(state: ItemsState, items: WorkItem[]) {
  const { byId } = current(state);
  for (const item of items) {
    const storedItem = byId[item.id];
    if (item.version >= (storedItem?.version ?? 0) && !isEqual(item, storedItem)) {
      state.byId[item.id] = item;
      delete state.deniedItems[item.id];
    }
  }
}

function replaceResultSet(
  state: ItemsState,
  name: 'assignedIds' | 'conversationIds',
  { projectIds, items }: QueryResult,
) {
  const { byId, [name]: previousIds } = current(state);
  const otherChunkIds = (previousIds ?? []).filter(id => {
    const item = byId[id];
    return item && !projectIds.includes(item.projectId);
  });
  const ids = [...otherChunkIds, ...items.map(item => item.id)];
  if (!isEqual(ids, previousIds)) {
    state[name] = ids;
  }
  storeItems(state, items);
}

export const itemsSlice = createSlice({
  name: 'items',
  initialState,
  reducers: {
    assignedItemsReceived(state, { payload }: PayloadAction<QueryResult>) {
      replaceResultSet(state, 'assignedIds', payload);
      state.syncedProjectIds.push(...difference(payload.projectIds, state.syncedProjectIds));
    },
    conversationsReceived(state, { payload }: PayloadAction<QueryResult>) {
      replaceResultSet(state, 'conversationIds', payload);
    },
    moreConversationsRequested(state) {
      state.conversationPageSize += PAGE_SIZE;
    },
    itemReceived(state, { payload }: PayloadAction<WorkItem>) {
      storeItems(state, [payload]);
    },
    /** An item from a search or list result, which may be older or newer than the cached copy. */
    itemFound(state, { payload }: PayloadAction<WorkItem>) {
      const isNewer = payload.version > (state.byId[payload.id]?.version ?? 0);
      if (isNewer && !state.deniedItems[payload.id]) {
        state.byId[payload.id] = payload;
      }
    },
    itemDenied(state, { payload }: PayloadAction<{ itemId: string; denial: ItemDenial }>) {
      const { itemId, denial } = payload;
      state.deniedItems[itemId] ??= { denial, projectId: state.byId[itemId]?.projectId ?? null };
    },
    /** The user can now read these project ids, so earlier denials may no longer hold. */
    projectsGranted(state, { payload: projectIds }: PayloadAction<string[]>) {
      for (const [itemId, { projectId }] of Object.entries(state.deniedItems)) {
        if (projectId === null || projectIds.includes(projectId)) {
          delete state.deniedItems[itemId];
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemsEvicted, (state, { payload: itemIds }) => {
        itemIds.forEach(itemId => delete state.byId[itemId]);
        if (state.assignedIds && intersection(state.assignedIds, itemIds).length > 0) {
          state.assignedIds = difference(state.assignedIds, itemIds);
        }
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.byId = payload.items ?? state.byId;
        state.assignedIds = payload.assignedIds ?? state.assignedIds;
        state.conversationIds = payload.conversationIds ?? state.conversationIds;
        if (payload.assignedIds && payload.profile) {
          state.syncedProjectIds = payload.profile.projectIds;
        }
      }),
});

export const {
  assignedItemsReceived,
  conversationsReceived,
  moreConversationsRequested,
  itemReceived,
  itemFound,
  itemDenied,
  projectsGranted,
} = itemsSlice.actions;
