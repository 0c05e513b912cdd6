import { useEffect, useRef } from 'react';
import type { ItemListQuery } from '../../hooks/useItemList';
import { useCanRefresh } from '../../hooks/useAutoRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAwaitingSweep } from '../../store/selectors/itemList';

const INITIAL_DELAY_MS = 500;

/** Refreshes the list, with exponential backoff, while the server is still moving some of its items. */
export function useSweepPolling({ list, isLoading, failure, refreshList }: ItemListQuery) {
  const canRefresh = useCanRefresh();
  const isAwaitingSweep = useAppSelector(state =>
    list?.items.some(item => selectIsAwaitingSweep(state, item)),
  );
  const pollCountRef = useRef(0);
  const isIdle = canRefresh && !isLoading && !failure;

  useEffect(() => {
    if (!isAwaitingSweep) {
      pollCountRef.current = 0;
    }
    if (!isAwaitingSweep || !isIdle) {
      return;
    }
    const timer = setTimeout(
      () => {
        pollCountRef.current += 1;
        refreshList();
      },
      INITIAL_DELAY_MS * 2 ** pollCountRef.current,
    );
    return () => clearTimeout(timer);
  }, [isAwaitingSweep, isIdle, refreshList]);
}
