import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { DockedMessages } from '../../components/FloatingMessages';
import { Notice, StickyFooter } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectMessages, type DisplayedMessage } from '../../store/selectors/chatMessages';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { Composer, type ComposerHandle } from './composer/Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList, type MessageListHandle } from './list/MessageList';
import { MessageMenu } from './MessageMenu';

/** An item's chat: the messages, their menu and the composer. Typing renders the composer only. */
export function ChatThread({ item }: { item: WorkItem }) {
  useWatch({ name: 'chat', itemId: item.id });
  useWatch({ name: 'projectUsers', projectId: item.projectId });
  const hasMessages = useAppSelector(state => selectMessages(state, item.id).length > 0);
  const writeBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'comment'));
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const [menuMessage, setMenuMessage] = useState<DisplayedMessage | null>(null);

  return (
    <View key={item.id} style={styles.thread}>
      {hasMessages ? (
        <MessageList ref={listRef} itemId={item.id} onOpenMenu={setMenuMessage} />
      ) : (
        <EmptyThread item={item} canWrite={writeBlocker === null} />
      )}
      <DockedMessages />
      {writeBlocker === null ? (
        <Composer ref={composerRef} item={item} onSent={() => listRef.current?.scrollToEnd()} />
      ) : (
        <StickyFooter>
          <Notice icon="lock-closed" message={writeBlocker} />
        </StickyFooter>
      )}
      <MessageMenu
        item={item}
        message={menuMessage}
        canWrite={writeBlocker === null}
        onReply={messageId => composerRef.current?.startReply(messageId)}
        onEdit={messageId => composerRef.current?.startEdit(messageId)}
        onShowQuote={message => listRef.current?.jumpToMessage(message)}
        onClose={() => setMenuMessage(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
