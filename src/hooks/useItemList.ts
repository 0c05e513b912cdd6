import { useCallback, useEffect, useRef, useState } from 'react';
import type { ItemFilter } from '../../domain/operations/queries';
import { loadItemList, loadNextItemPage, type ItemList } from '../usecases/loadItemList';
import { useAutoRefresh } from './useAutoRefresh';
import { useLatestRequest } from './useLatestRequest';
import { useAppDispatch } from './useStore';

/** The items that match `filter`, refreshed while in view. A new `filter` object starts a new list. */
export function useItemList(filter: ItemFilter) {
  const dispatch = useAppDispatch();
  const { trackRequest, isLoading, failure } = useLatestRequest();
  const [latestList, setLatestList] = useState<ItemList | null>(null);
  const list = latestList?.filter === filter ? latestList : null;

  // A refresh reloads every loaded page, so that the scroll position holds.
  const loadedCountRef = useRef(0);
  useEffect(() => {
    loadedCountRef.current = list?.items.length ?? 0;
  }, [list]);

  const refreshList = useCallback(
    () => trackRequest(dispatch(loadItemList(filter, loadedCountRef.current)), setLatestList),
    [dispatch, filter, trackRequest],
  );
  useAutoRefresh(refreshList);

  const loadNextPage = () => {
    if (list?.nextCursor && !isLoading) {
      trackRequest(dispatch(loadNextItemPage(list)), setLatestList);
    }
  };

  return { list, isLoading, failure, refreshList, loadNextPage };
}

export type ItemListQuery = ReturnType<typeof useItemList>;
