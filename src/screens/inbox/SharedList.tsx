import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Share } from '../../../domain/models';
import { Button, DoubleTapGuard, EmptyState } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';
import { selectReadableShares } from '../../store/selectors/inbox';
import { moreSharesRequested } from '../../store/slices/shares';
import { InboxList } from './InboxList';
import { RefreshFooter } from './RefreshFooter';
import { ShareRow } from './ShareRow';
import { WhenInboxLoaded } from './WhenInboxLoaded';

const renderShare = ({ item: share }: { item: Share }) => <ShareRow share={share} />;
const getShareKey = (share: Share) => share.id;
const getItemId = (share: Share) => share.itemId;

function NoShares() {
  return (
    <WhenInboxLoaded>
      <EmptyState
        icon="share-social-outline"
        tone="violet"
        title="Nothing shared with you"
        message="When a colleague wants your view on an item, it appears here with their message."
      />
    </WhenInboxLoaded>
  );
}

/** A page of dismissed shares adds no row, so reaching the end of the list is not always enough. */
function OlderSharesButton() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isLoading = useAppSelector(({ shares }) => shares.pageSize > shares.page.records.length);
  return (
    <Button
      variant="text"
      label={isOnline ? 'Show older shares' : 'Older shares need a connection'}
      isBusy={isOnline && isLoading}
      isDisabled={!isOnline}
      onPress={() => dispatch(moreSharesRequested())}
    />
  );
}

export function SharedList() {
  const dispatch = useAppDispatch();
  const shares = useAppSelector(selectReadableShares);
  const page = useAppSelector(state => state.shares.page);
  const isEmpty = shares.length === 0;

  useEffect(() => {
    if (isEmpty && page.hasMore) {
      dispatch(moreSharesRequested());
    }
  }, [dispatch, isEmpty, page]);

  return (
    <View style={styles.container}>
      <InboxList
        data={shares}
        renderItem={renderShare}
        keyExtractor={getShareKey}
        getItemId={getItemId}
        onEndReached={() => page.hasMore && dispatch(moreSharesRequested())}
        ListEmptyComponent={page.hasMore ? null : NoShares}
        ListFooterComponent={page.hasMore ? OlderSharesButton : RefreshFooter}
      />
      <DoubleTapGuard key={shares.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
