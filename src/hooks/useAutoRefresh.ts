import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootState } from '../store/rootReducer';
import { selectCurrentWeek, selectIsForeground, selectIsOnline } from '../store/selectors/device';
import { createEntrySelector } from '../store/selectors/outbox';
import { useAppSelector } from './useStore';

const selectItemWriteEntries = createEntrySelector(
  'updateItem',
  'logTime',
  'updateTimeEntry',
  'deleteTimeEntry',
);

const selectHasUnsentItemWrites = (state: RootState) =>
  selectItemWriteEntries(state).some(entry => entry.status !== 'refused');

/** Whether the screen is in view and the server can be reached. */
export function useCanRefresh(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);
  return isFocused && isForeground && isOnline;
}

/**
 * For server data without a listener. Calls `refresh` when the screen comes into view, the
 * connection returns, the day or week changes, queued item writes are delivered, or `refresh` changes.
 */
export function useAutoRefresh(refresh: () => void) {
  const currentWeek = useAppSelector(selectCurrentWeek);
  const hasUnsentItemWrites = useAppSelector(selectHasUnsentItemWrites);
  const canRefresh = useCanRefresh();

  useEffect(() => {
    if (canRefresh) {
      refresh();
    }
  }, [canRefresh, currentWeek, hasUnsentItemWrites, refresh]);
}
