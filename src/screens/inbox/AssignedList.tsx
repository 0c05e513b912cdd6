import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { isGroupHeader, type InboxRow } from '../../../domain/inbox/rows';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectGroupBy, selectSort } from '../../store/selectors/inbox';
import { selectShownInboxRows } from '../../store/selectors/launchSnapshot';
import { groupToggled } from '../../store/slices/inboxPrefs';
import { AssignedEmptyState } from './AssignedEmptyState';
import { GroupHeaderRow } from './GroupHeaderRow';
import { InboxList } from './InboxList';
import { ItemRow } from './ItemRow';

const getRowKey = (row: InboxRow) => row.id;
const getRowType = (row: InboxRow) => (isGroupHeader(row) ? 'header' : 'item');
const getItemId = (row: InboxRow) => (isGroupHeader(row) ? null : row.id);

function findHeaderIndexes(rows: InboxRow[]): number[] {
  const indexes: number[] = [];
  rows.forEach((row, index) => {
    if (isGroupHeader(row)) {
      indexes.push(index);
    }
  });
  return indexes;
}

export const AssignedList = memo(function AssignedListView() {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectShownInboxRows);
  const groupBy = useAppSelector(selectGroupBy);
  const sort = useAppSelector(selectSort);
  const chosenFilters = useAppSelector(state => state.inboxPrefs.filters);
  const listRef = useRef<FlashListRef<InboxRow>>(null);
  const headerIndexes = useMemo(() => findHeaderIndexes(rows), [rows]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [groupBy, sort, chosenFilters]);

  const renderRow = useCallback(
    ({ item: row, index, target }: ListRenderItemInfo<InboxRow>) => {
      if (!isGroupHeader(row)) {
        return <ItemRow item={row} />;
      }
      const toggleGroup = () => {
        // Folding the group in view would otherwise leave the list far below its header.
        const layout = listRef.current?.getLayout(index);
        if (target === 'StickyHeader' && layout) {
          listRef.current?.scrollToOffset({ offset: layout.y, animated: false });
        }
        dispatch(groupToggled(row.id));
      };
      return <GroupHeaderRow header={row} onToggle={toggleGroup} />;
    },
    [dispatch],
  );

  return (
    <InboxList
      listRef={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      getItemId={getItemId}
      stickyHeaderIndices={headerIndexes}
      ListEmptyComponent={AssignedEmptyState}
    />
  );
});
