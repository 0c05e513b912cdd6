import { put, select } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { itemDenied } from '../../store/slices/items';
import { getRepositories } from '../effects';
import { requestWithRetry } from '../requestWithRetry';

/**
 * Reports that the server refused to read `itemId`, and why. The rules answer alike for a deleted
 * item and a revoked project. The cached profile cannot tell them apart, because its change can
 * arrive after the refusal, so this reads the project.
 */
export function* reportItemDenial(itemId: string) {
  const item = yield* select((state: RootState) => state.items.byId[itemId]);
  if (!item) {
    yield* put(itemDenied({ itemId, denial: 'unknown' }));
    return;
  }
  const { directory } = yield* getRepositories();
  const project = yield* requestWithRetry(() => directory.fetchProject(item.projectId));
  yield* put(itemDenied({ itemId, denial: project ? 'deleted' : 'noAccess' }));
}
