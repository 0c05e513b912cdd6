import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { AppList } from '../../components/AppList';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useAppDispatch } from '../../hooks/useStore';
import { visibleItemsChanged } from '../../store/slices/watches';
import { refreshInbox } from '../../usecases/refreshInbox';
import { useItemActions } from './itemActions';
import { RefreshFooter } from './RefreshFooter';

/** Anchoring would scroll along with a card that is pinned, and hide one that arrives on top. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface InboxListProps<Row> extends FlashListProps<Row> {
  listRef?: RefObject<FlashListRef<Row> | null>;
  /** The id of the item that `row` shows, if any. The chats of visible items are fetched first. */
  getItemId(row: Row): string | null;
}

/** The list of every segment, with pull to refresh and a Refresh button at its end. */
export function InboxList<Row>({ listRef, getItemId, ...listProps }: InboxListProps<Row>) {
  const dispatch = useAppDispatch();
  const { setSwipedRow } = useItemActions();
  const { refreshControl } = useManualRefresh(() => dispatch(refreshInbox()));
  const defaultRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? defaultRef;
  useScrollToTop(ref);

  return (
    <AppList
      ref={ref}
      overrideProps={VIEWPORT_DRAW_BATCH}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      ListFooterComponent={RefreshFooter}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={() => setSwipedRow(null)}
      onViewableItemsChanged={({ viewableItems }) =>
        dispatch(visibleItemsChanged(viewableItems.flatMap(token => getItemId(token.item) ?? [])))
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
