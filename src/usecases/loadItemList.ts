import { unionBy } from 'es-toolkit';
import { getLocalTimeZone } from '../../domain/calendar';
import type { ItemFilter, QueryResults } from '../../domain/operations/queries';
import type { AppThunk } from '../store/createStore';
import { runOperation } from './runOperation';

/** The pages that were loaded for `filter`. */
export type ItemList = QueryResults['listItems'] & { filter: ItemFilter };

export function loadNextItemPage({
  filter,
  items,
  nextCursor,
}: ItemList): AppThunk<Promise<ItemList>> {
  return async dispatch => {
    const input = { filter, cursor: nextCursor, timeZone: getLocalTimeZone() };
    const page = await dispatch(runOperation('listItems', input));
    return { ...page, filter, items: unionBy(items, page.items, item => item.id) };
  };
}

/** Loads pages from the start, until the list has `minItemCount` items or ends. */
export function loadItemList(
  filter: ItemFilter,
  minItemCount: number,
): AppThunk<Promise<ItemList>> {
  return async dispatch => {
    let list: ItemList = { filter, items: [], nextCursor: null, totalCount: 0 };
    do {
      list = await dispatch(loadNextItemPage(list));
    } while (list.nextCursor !== null && list.items.length < minItemCount);
    return list;
  };
}
