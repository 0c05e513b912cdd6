import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../../domain/errors';
import { getTargetId } from '../../../domain/writeKeys';
import { stateRestored } from '../events';
import type { NewOutboxEntry, OutboxEntry } from '../outboxEntry';
import { syncRequested } from './connection';

interface OutboxState {
  entries: Record<string, OutboxEntry>;
  /** Maps `{itemId}:{version}` to the version that the user's own edit of it returned. */
  ownVersionSteps: Record<string, number>;
}

const initialState: OutboxState = { entries: {}, ownVersionSteps: {} };

/**
 * Advances `version` past the user's own delivered edits. It follows replies only: adding one
 * could match a colleague's edit and overwrite it.
 */
export function resolveVersion(state: OutboxState, itemId: string, version: number): number {
  const nextVersion = state.ownVersionSteps[`${itemId}:${version}`] ?? version;
  return nextVersion > version ? resolveVersion(state, itemId, nextVersion) : version;
}

function resolveEntryVersion(state: OutboxState, entry: OutboxEntry) {
  if (entry.write.kind === 'updateItem') {
    const version = resolveVersion(state, entry.itemId, entry.write.version);
    entry.write = { ...entry.write, version };
  }
}

interface QueuedEntry extends NewOutboxEntry {
  /** The refused entry that this one replaces. */
  replacesId?: string;
  /** Parks the entry without sending it. */
  refusal?: Failure;
}

type FailureAction = PayloadAction<{ entryId: string; failure: Failure }>;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Queuing an id twice has no effect. */
    writeQueued(state, { payload }: PayloadAction<QueuedEntry>) {
      const { replacesId, refusal = null, ...fields } = payload;
      const sequences = Object.values(state.entries).map(entry => entry.sequence);
      const entry: OutboxEntry = {
        ...fields,
        sequence: Math.max(0, ...sequences) + 1,
        status: refusal ? 'refused' : 'pending',
        failedAttemptCount: 0,
        failure: refusal,
      };
      resolveEntryVersion(state, entry);
      state.entries[entry.id] ??= entry;
      if (replacesId !== undefined && state.entries[replacesId]?.status === 'refused') {
        delete state.entries[replacesId];
      }
    },
    writePostponed(state, { payload: { entryId, failure } }: FailureAction) {
      const entry = state.entries[entryId];
      if (entry) {
        entry.status = 'postponed';
        entry.failure = failure;
        entry.failedAttemptCount += 1;
      }
    },
    /** Also parks the entries that change what the refused one would have created. */
    writeRefused(state, { payload: { entryId, failure } }: FailureAction) {
      for (const entry of Object.values(state.entries)) {
        if (entry.id === entryId || getTargetId(entry.write) === entryId) {
          entry.status = 'refused';
          entry.failure = failure;
        }
      }
    },
    writeRetried(state, { payload: entryId }: PayloadAction<string>) {
      const entry = state.entries[entryId];
      if (entry?.status === 'postponed' || entry?.status === 'refused') {
        entry.status = 'pending';
      }
    },
    writeDiscarded(state, { payload: entryId }: PayloadAction<string>) {
      if (state.entries[entryId]?.status === 'refused') {
        delete state.entries[entryId];
      }
    },
    writeDelivered(state, { payload: entryId }: PayloadAction<string>) {
      const entry = state.entries[entryId];
      if (entry) {
        entry.status = 'delivered';
      }
    },
    /** The store holds the server's result, so the entry is no longer needed. */
    writeCompleted(state, { payload }: PayloadAction<{ entryId: string; version?: number }>) {
      const entry = state.entries[payload.entryId];
      delete state.entries[payload.entryId];
      if (entry?.write.kind === 'updateItem' && payload.version !== undefined) {
        state.ownVersionSteps[`${entry.itemId}:${entry.write.version}`] = payload.version;
        Object.values(state.entries).forEach(other => resolveEntryVersion(state, other));
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncRequested, state => {
        for (const entry of Object.values(state.entries)) {
          if (entry.status === 'postponed') {
            entry.status = 'pending';
          }
        }
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.entries = payload.outbox ?? state.entries;
      }),
});

export const {
  writeQueued,
  writePostponed,
  writeRefused,
  writeRetried,
  writeDiscarded,
  writeDelivered,
  writeCompleted,
} = outboxSlice.actions;
