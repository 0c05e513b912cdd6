import { useRef } from 'react';
import { useStore } from 'react-redux';
import type { Failure } from '../../../domain/errors';
import type { WorkItem } from '../../../domain/models';
import type { RootState } from '../../store/rootReducer';
import { resolveVersion } from '../../store/slices/outbox';

/**
 * Returns a getter of the version to send: the one seen when the sheet opened. After a conflict the
 * sheet shows the item as it is now, so the next attempt adopts that version.
 */
export function useHandOverVersion(item: WorkItem, lastFailure: Failure | null) {
  const store = useStore<RootState>();
  const seenVersionRef = useRef(item.version);

  return () => {
    if (lastFailure?.reason === 'conflict') {
      seenVersionRef.current = item.version;
    }
    return resolveVersion(store.getState().outbox, item.id, seenVersionRef.current);
  };
}
