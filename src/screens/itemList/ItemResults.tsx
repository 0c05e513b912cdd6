import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { formatCount } from '../../../domain/text';
import { AppList } from '../../components/AppList';
import { FailureNotice } from '../../components/FailureNotice';
import { ItemCard } from '../../components/ItemCard';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Button, SectionHeader } from '../../components/ui';
import { useManualRefresh } from '../../components/useManualRefresh';
import type { ItemListQuery } from '../../hooks/useItemList';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { itemFound } from '../../store/slices/items';
import { createThemedStyles } from '../../theme';
import { AssigneeLine } from './AssigneeLine';
import type { ItemSelection } from './useItemSelection';

/** A new item arrives at the top, and must not be scrolled out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ItemResultsProps {
  query: ItemListQuery;
  items: WorkItem[];
  totalCount: number;
  /** Null for a user who cannot manage these items. */
  selection: ItemSelection | null;
}

export function ItemResults({ query, items, totalCount, selection }: ItemResultsProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { list, isLoading, failure, refreshList, loadNextPage } = query;
  const { refreshControl, refreshButton } = useManualRefresh(refreshList);
  const hasMore = Boolean(list?.nextCursor);

  const openItem = useCallback(
    (item: WorkItem) => {
      dispatch(itemFound(item));
      navigation.navigate('Item', { itemId: item.id });
    },
    [dispatch, navigation],
  );
  const renderItem = useCallback<ListRenderItem<WorkItem>>(
    ({ item }) => (
      <View style={styles.row}>
        <ItemCard
          item={item}
          footer={<AssigneeLine item={item} />}
          isSelected={selection?.isActive ? selection.selectedItems.includes(item) : undefined}
          onPress={selection?.isActive ? selection.toggleItem : openItem}
          onLongPress={selection?.toggleItem}
        />
      </View>
    ),
    [openItem, selection, styles],
  );

  const selectAction = selection?.isActive
    ? { label: hasMore ? 'Select all loaded' : 'Select all', onPress: selection.selectAll }
    : selection && { label: 'Select', onPress: selection.startSelection };

  return (
    <>
      <View style={styles.padded}>
        <SectionHeader
          title={formatCount(totalCount, 'item')}
          style={styles.header}
          trailing={selectAction && <Button variant="text" isCompact {...selectAction} />}
        />
        {isOnline && failure && (
          <View style={styles.row}>
            <FailureNotice failure={failure} onRetry={refreshList} />
          </View>
        )}
      </View>
      <AppList
        data={items}
        overrideProps={VIEWPORT_DRAW_BATCH}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        refreshControl={refreshControl}
        onEndReached={isOnline && !failure ? loadNextPage : undefined}
        contentContainerStyle={styles.padded}
        ListFooterComponent={
          <View style={styles.row}>
            {hasMore && <OfflineNotice message="The rest loads when you are back online." />}
            {hasMore && isOnline && (
              <Button label="Show more" variant="text" isBusy={isLoading} onPress={loadNextPage} />
            )}
            {!hasMore && refreshButton}
          </View>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: { minHeight: sizes.touchTarget, paddingTop: 0, paddingBottom: 0 },
  padded: { paddingHorizontal: spacing.lg },
  row: { paddingBottom: spacing.sm },
}));
