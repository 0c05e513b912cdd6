import { useIsFocused } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useLayoutEffect, useMemo, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PAGE_SIZE } from '../../../../domain/page';
import { AppList } from '../../../components/AppList';
import { useAppSelector } from '../../../hooks/useStore';
import { selectMessages, type DisplayedMessage } from '../../../store/selectors/chatMessages';
import { selectIsForeground } from '../../../store/selectors/device';
import { selectUserId } from '../../../store/selectors/session';
import { HistoryHeader } from './HistoryHeader';
import { JumpToEndButton, JumpToUnreadButton } from './JumpButtons';
import { MessageRow } from './MessageRow';
import { PresenceLine } from './PresenceLine';
import { DaySeparator, LabelledSeparator } from './Separators';
import { buildThreadRows, DIVIDER_KEY, type ThreadRow } from './threadRows';
import { useReadTracking } from './useReadTracking';
import { useThreadHistory } from './useThreadHistory';
import { useThreadScroll } from './useThreadScroll';
import { useUnreadDivider } from './useUnreadDivider';

const START_FROM_BOTTOM = { startRenderingFromBottom: true };
/** Leaves part of the preceding rows in view above the row that the list opens at. */
const ANCHOR_OFFSET = { viewOffset: -56 };
// Android has a system button that hides the keyboard. iOS has none.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

const getRowKey = (row: ThreadRow) => row.key;
const getRowKind = (row: ThreadRow) => row.kind;

export interface MessageListHandle {
  scrollToEnd(): void;
  jumpToMessage(message: DisplayedMessage): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  itemId: string;
  onOpenMenu(message: DisplayedMessage): void;
}

export const MessageList = memo(function MessageListContent({
  ref,
  itemId,
  onOpenMenu,
}: MessageListProps) {
  const userId = useAppSelector(selectUserId);
  const isFocused = useIsFocused();
  const isInView = useAppSelector(selectIsForeground) && isFocused;
  const messages = useAppSelector(state => selectMessages(state, itemId));
  const divider = useUnreadDivider(itemId);
  const { hasOlder, hasPageFailed, requestOlderPage, isJumping, jumpTarget, jumpToRow } =
    useThreadHistory(itemId);

  const rows = useMemo(() => {
    const skipsFirstMessage = hasOlder && messages.length >= PAGE_SIZE && !messages[0]?.sendEntry;
    return buildThreadRows(messages, { userId, divider, skipsFirstMessage });
  }, [divider, hasOlder, messages, userId]);
  const findRowIndex = (key: string | null) => rows.findIndex(row => row.key === key);

  const scroll = useThreadScroll(divider?.messageId ? DIVIDER_KEY : null, requestOlderPage);
  const anchorIndex = findRowIndex(scroll.anchor.rowKey);
  const scheduleReadMark = useReadTracking(itemId, rows, isInView, scroll);

  const { showRow, isAtEndRef } = scroll;
  useLayoutEffect(() => {
    if (jumpTarget) {
      showRow(jumpTarget.rowKey);
    }
  }, [jumpTarget, showRow]);

  // Messages that arrive in the background, or that the cache lacked, are read from the first.
  const unreadLabel = isInView && divider?.hasUnread && divider.messageId && divider.label;
  useLayoutEffect(() => {
    if (unreadLabel && isAtEndRef.current) {
      showRow(DIVIDER_KEY);
    }
  }, [isAtEndRef, showRow, unreadLabel]);

  const jumpToMessage = useCallback(
    (message: DisplayedMessage) => jumpToRow(message.id, message.sentAt - 1),
    [jumpToRow],
  );
  useImperativeHandle(ref, () => ({ scrollToEnd: scroll.scrollToEnd, jumpToMessage }));

  const renderRow = useCallback<ListRenderItem<ThreadRow>>(
    ({ item: row }) => {
      switch (row.kind) {
        case 'day':
          return <DaySeparator day={row.day} />;
        case 'divider':
          return <LabelledSeparator label={row.label} tone="red" />;
        case 'presence':
          return <PresenceLine itemId={itemId} />;
        default:
          return (
            <MessageRow
              row={row}
              isHighlighted={row.key === jumpTarget?.rowKey}
              onOpenMenu={onOpenMenu}
              onPressQuote={jumpToMessage}
            />
          );
      }
    },
    [itemId, jumpTarget, jumpToMessage, onOpenMenu],
  );

  const header = useMemo(
    () => (
      <HistoryHeader hasOlder={hasOlder} hasFailed={hasPageFailed} onRetry={requestOlderPage} />
    ),
    [hasOlder, hasPageFailed, requestOlderPage],
  );

  return (
    <View style={styles.container}>
      <AppList
        key={scroll.anchor.listKey}
        ref={scroll.listRef}
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        ListHeaderComponent={header}
        initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
        initialScrollIndexParams={anchorIndex >= 0 ? ANCHOR_OFFSET : undefined}
        maintainVisibleContentPosition={START_FROM_BOTTOM}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        onLoad={scroll.detectEnd}
        onCommitLayoutEffect={scroll.handleLayout}
        onContentSizeChange={scroll.handleLayout}
        onLayout={scroll.handleLayout}
        onScroll={event => {
          scroll.handleScroll(event);
          scheduleReadMark();
        }}
      />
      {divider?.messageId === null && !hasPageFailed && (
        <JumpToUnreadButton
          label={divider.label}
          isBusy={isJumping}
          onPress={() => jumpToRow(DIVIDER_KEY, divider.afterAt)}
        />
      )}
      {!scroll.isAtEnd && <JumpToEndButton itemId={itemId} onPress={scroll.scrollToEnd} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
});
