import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PAGE_SIZE } from '../../../../domain/page';
import { useAppSelector } from '../../../hooks/useStore';
import { selectMessages, type DisplayedMessage } from '../../../store/selectors/chatMessages';
import { selectUserId } from '../../../store/selectors/session';
import { HistoryHeader } from './HistoryHeader';
import { JumpToEndButton, JumpToUnreadButton } from './JumpButtons';
import { MessageRow } from './MessageRow';
import { PresenceLine } from './PresenceLine';
import { DaySeparator, LabelledSeparator } from './Separators';
import { buildThreadRows, DIVIDER_KEY, type ThreadRow } from './threadRows';
import { useReadTracking } from './useReadTracking';
import { useThreadHistory } from './useThreadHistory';
import { ROW_OFFSET, useThreadScroll } from './useThreadScroll';
import { useUnreadDivider } from './useUnreadDivider';

const START_FROM_BOTTOM = { startRenderingFromBottom: true };
// Android has a system button that hides the keyboard. iOS has none.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

const getRowKey = (row: ThreadRow) => row.key;
const getRowKind = (row: ThreadRow) => row.kind;

export interface MessageListHandle {
  scrollToEnd(): void;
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
  const messages = useAppSelector(state => selectMessages(state, itemId));
  const divider = useUnreadDivider(itemId);
  const { hasOlder, hasPageFailed, loadOlderPage, isJumping, jumpTarget, jumpToRow } =
    useThreadHistory(itemId);

  const rows = useMemo(() => {
    const skipsFirstMessage = hasOlder && messages.length >= PAGE_SIZE && !messages[0]?.sendEntry;
    return buildThreadRows(messages, { userId, divider, skipsFirstMessage });
  }, [divider, hasOlder, messages, userId]);
  const findRowIndex = (key: string) => rows.findIndex(row => row.key === key);

  const [initialDividerIndex] = useState(() => findRowIndex(DIVIDER_KEY));
  const opensAtDivider = initialDividerIndex >= 0;
  const scroll = useThreadScroll(!opensAtDivider, loadOlderPage);
  const scheduleReadMark = useReadTracking(itemId, rows, scroll);
  useImperativeHandle(ref, () => ({ scrollToEnd: scroll.scrollToEnd }), [scroll.scrollToEnd]);

  const scrollToRow = useEffectEvent((key: string) => scroll.scrollToIndex(findRowIndex(key)));
  useLayoutEffect(() => {
    if (jumpTarget) {
      void scrollToRow(jumpTarget.rowKey);
    }
  }, [jumpTarget]);

  // Messages that arrive in the background, or just after a stale cache, are read from the first.
  const firstNewMessageId = divider?.messageId;
  useLayoutEffect(() => {
    if (firstNewMessageId && scroll.isAtEndRef.current) {
      void scrollToRow(DIVIDER_KEY);
    }
  }, [firstNewMessageId, scroll.isAtEndRef]);

  const jumpToMessage = useCallback(
    (message: DisplayedMessage) => jumpToRow(message.id, message.sentAt - 1),
    [jumpToRow],
  );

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
    () => <HistoryHeader hasOlder={hasOlder} hasFailed={hasPageFailed} onRetry={loadOlderPage} />,
    [hasOlder, hasPageFailed, loadOlderPage],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={scroll.listRef}
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        ListHeaderComponent={header}
        initialScrollIndex={opensAtDivider ? initialDividerIndex : undefined}
        initialScrollIndexParams={opensAtDivider ? ROW_OFFSET : undefined}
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
      {divider?.messageId === null && (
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
