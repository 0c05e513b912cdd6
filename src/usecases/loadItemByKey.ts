import { AppError } from '../../domain/errors';
import type { AppThunk } from '../store/createStore';
import { itemReceived } from '../store/slices/items';

/** Adds the item to the cache. Rejects with `notFound` when the project has no such item. */
export function loadItemByKey(projectId: string, itemKey: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    const item = await repositories.items.fetchItemByKey(projectId, itemKey);
    if (!item) {
      throw new AppError('notFound');
    }
    dispatch(itemReceived(item));
  };
}
