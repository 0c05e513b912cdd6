import type { RootState } from '../rootReducer';
import { getDraftItemId } from '../slices/drafts';

/** Returns a new array on each call. */
export function selectItemDrafts(state: RootState, itemId: string) {
  return Object.entries(state.drafts)
    .filter(([key]) => getDraftItemId(key) === itemId)
    .map(([key, { text }]) => ({ key, text }));
}
