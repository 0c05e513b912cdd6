import { LIMITS } from '../../domain/limits';
import { foldText } from '../../domain/text';
import { useWatch } from './useWatch';

/** Loads the server's matches for `searchText` into the store, for a list that `isPartial`. */
export function useDirectorySearch(
  name: 'memberSearch' | 'invitationSearch',
  searchText: string,
  isPartial: boolean,
) {
  // A prefix finds a superset of the matches, and keeps the query within Firestore's limits.
  const text = [...foldText(searchText).trim()].slice(0, LIMITS.displayNameLength).join('');
  useWatch(isPartial && text !== '' ? { name, text } : null);
}
