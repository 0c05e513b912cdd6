import { lruMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import type { OutboxEntry } from '../outboxEntry';

type WriteKind = QueuedWrite['kind'];
export type OutboxEntryOf<Kind extends WriteKind> = Omit<OutboxEntry, 'write'> & {
  write: Extract<QueuedWrite, { kind: Kind }>;
};

/** In sending order. */
export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.outbox.entries],
  entries => sortBy(Object.values(entries), ['sequence']),
);

export const selectWaitingEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(({ status }) => status === 'pending' || status === 'postponed'),
);

export const selectRefusedEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(({ status }) => status === 'refused'),
);

export const selectOutboxCounts = createSelector(
  [selectWaitingEntries, selectRefusedEntries],
  (waitingEntries, refusedEntries) => ({
    waiting: waitingEntries.length,
    retrying: waitingEntries.filter(entry => entry.failedAttemptCount > 0).length,
    refused: refusedEntries.length,
  }),
);

/**
 * Creates a selector of the entries of `kinds`, of any status, in sending order. Its result keeps
 * its identity while entries of other kinds come and go.
 */
export function createEntrySelector<Kind extends WriteKind>(...kinds: Kind[]) {
  return createSelector(
    [selectOutboxEntries],
    (entries): OutboxEntryOf<Kind>[] =>
      entries.filter((entry): entry is OutboxEntryOf<Kind> =>
        kinds.some(kind => kind === entry.write.kind),
      ),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

export const selectUnsentCount = (state: RootState) =>
  selectWaitingEntries(state).length + selectRefusedEntries(state).length;
