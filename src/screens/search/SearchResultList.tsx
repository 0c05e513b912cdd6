import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import type { SearchResults } from '../../../domain/search/results';
import { formatCount } from '../../../domain/text';
import { AppList } from '../../components/AppList';
import { FailureNotice } from '../../components/FailureNotice';
import { VIEWPORT_DRAW_BATCH } from '../../components/listProps';
import {
  AppText,
  Button,
  CardListSkeleton,
  EmptyState,
  ErrorState,
  SectionHeader,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectCurrentResultItems } from '../../store/selectors/search';
import { createThemedStyles } from '../../theme';
import { SearchResultCard } from './SearchResultCard';

const OFFLINE_MESSAGE = 'Only items saved on this phone were searched. Reconnect for the rest.';

/** A new query reorders the rows, and the list must stay at its top. */
const SCROLL_ANCHORING = { disabled: true };

interface SearchResultListProps {
  results: SearchResults;
  onLoadNextPage(): void;
}

export function SearchResultList({ results, onLoadNextPage }: SearchResultListProps) {
  const styles = useStyles();
  const { text, query, status, failure } = results;
  const isOnline = useAppSelector(selectIsOnline);
  const items = useAppSelector(state => selectCurrentResultItems(state, results.items));
  const isCacheOnly = !isOnline && status !== 'complete';

  const listRef = useRef<FlashListRef<WorkItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [text]);

  if (items.length === 0) {
    if (failure) {
      return <ErrorState message={failure.message} onRetry={onLoadNextPage} />;
    }
    return isOnline && status === 'loading' ? (
      <CardListSkeleton count={3} label="Loading results" />
    ) : (
      <EmptyState
        icon={isCacheOnly ? 'cloud-offline-outline' : 'search-outline'}
        tone={isCacheOnly ? 'amber' : 'neutral'}
        title={`No items match “${text}”`}
        message={isCacheOnly ? OFFLINE_MESSAGE : 'Try fewer words, or the start of a word.'}
      />
    );
  }

  const countText =
    status === 'complete' || isCacheOnly
      ? formatCount(items.length, 'result')
      : `${items.length}+ results`;

  return (
    <AppList
      ref={listRef}
      data={items}
      overrideProps={VIEWPORT_DRAW_BATCH}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <SearchResultCard item={item} query={query} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={status === 'partial' ? onLoadNextPage : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionHeader title={countText} />}
      ListFooterComponent={
        <View style={styles.footer}>
          <FailureNotice failure={failure} onRetry={onLoadNextPage} />
          {isCacheOnly && (
            <AppText variant="caption" color="faint" align="center">
              {OFFLINE_MESSAGE}
            </AppText>
          )}
          {isOnline && !failure && results.cursor !== null && (
            <Button
              label="Show more results"
              variant="text"
              isBusy={status === 'loading'}
              onPress={onLoadNextPage}
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
}));
