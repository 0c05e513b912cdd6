import { useEffect, useState } from 'react';
import { toFailure } from '../../../domain/errors';
import { appendResultPage, startSearch, type SearchResults } from '../../../domain/search/results';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectItemsById } from '../../store/selectors/items';
import { runOperation } from '../../usecases/runOperation';

const DEBOUNCE_MS = 200;

/** Searches the cache at once, and the server once typing pauses. */
export function useItemSearch() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const cachedItems = useAppSelector(selectItemsById);
  const [results, setResults] = useState<SearchResults | null>(null);

  useEffect(() => {
    if (results?.status !== 'loading' || !isOnline) {
      return;
    }
    const { text, cursor } = results;
    const fetchPage = async () => {
      const nextResults = await dispatch(runOperation('searchItems', { query: text, cursor })).then(
        page => appendResultPage(results, page),
        (error): SearchResults => ({ ...results, status: 'failed', failure: toFailure(error) }),
      );
      // A reply counts only while the results that asked for it are on screen.
      setResults(latest => (latest === results ? nextResults : latest));
    };
    const timer = setTimeout(fetchPage, cursor === null ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, results]);

  const searchItems = (text: string) =>
    setResults(previous => startSearch(text, Object.values(cachedItems), previous));

  const loadNextPage = () =>
    setResults(latest =>
      latest?.status === 'partial' || latest?.status === 'failed'
        ? { ...latest, status: 'loading', failure: null }
        : latest,
    );

  return { results, searchItems, loadNextPage };
}
