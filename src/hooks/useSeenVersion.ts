import { useRef } from 'react';
import { useStore } from 'react-redux';
import type { Failure } from '../../domain/errors';
import type { WorkItem } from '../../domain/models';
import type { RootState } from '../store/rootReducer';
import { resolveVersion } from '../store/slices/outbox';

/**
 * The version for a form to send: the one seen when it opened. After a conflict the form shows the
 * item as it is now, so the next attempt adopts that version.
 */
export function useSeenVersion(item: WorkItem, lastFailure: Failure | null) {
  const store = useStore<RootState>();
  const seenVersionRef = useRef(item.version);

  return {
    getVersion() {
      if (lastFailure?.reason === 'conflict') {
        seenVersionRef.current = item.version;
      }
      return resolveVersion(store.getState().outbox, item.id, seenVersionRef.current);
    },
    setVersion(version: number) {
      seenVersionRef.current = version;
    },
  };
}
