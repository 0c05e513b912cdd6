import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import type { MessageContent } from '../../../domain/messageText';
import type { WorkItem } from '../../../domain/models';
import { createPreview, truncateText } from '../../../domain/text';
import { formatClockTime } from '../../../domain/timeText';
import { ActionSheet, ConfirmDialog, type SheetAction } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useMessageSpans } from '../../hooks/useMessageSpans';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectMessage, type DisplayedMessage } from '../../store/selectors/chatMessages';
import { selectUserName } from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { deleteMessage } from '../../usecases/deleteMessage';

const NO_CONTENT: MessageContent = { body: '', mentions: [] };
const LINK_LABEL_LENGTH = 40;

interface MessageMenuProps {
  item: WorkItem;
  /** Null hides the menu. */
  message: DisplayedMessage | null;
  canWrite: boolean;
  onReply(messageId: string): void;
  onEdit(messageId: string): void;
  onShowQuote(quotedMessage: DisplayedMessage): void;
  onClose(): void;
}

export function MessageMenu({
  item,
  message,
  canWrite,
  onReply,
  onEdit,
  onShowQuote,
  onClose,
}: MessageMenuProps) {
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const openLink = useOpenLink();
  const userId = useAppSelector(selectUserId);
  const authorName = useAppSelector(state => message && selectUserName(state, message.authorId));
  const quotedMessage = useAppSelector(state =>
    message?.replyToId ? selectMessage(state, item.id, message.replyToId) : undefined,
  );
  const spans = useMessageSpans(message ?? NO_CONTENT);
  const [deletionId, setDeletionId] = useState<string | null>(null);

  const listActions = ({ id, authorId, body, sendEntry }: DisplayedMessage): SheetAction[] => {
    const isOwn = authorId === userId;
    const isRefused = sendEntry?.status === 'refused';
    return compact<SheetAction | false | undefined>([
      quotedMessage && {
        label: 'Show the quoted message',
        icon: 'arrow-up-outline',
        onPress: () => onShowQuote(quotedMessage),
      },
      canWrite &&
        !isRefused && { label: 'Reply', icon: 'arrow-undo-outline', onPress: () => onReply(id) },
      { label: 'Copy', icon: 'copy-outline', onPress: () => copyText(body, 'Message copied') },
      isOwn && canWrite && { label: 'Edit', icon: 'create-outline', onPress: () => onEdit(id) },
      isOwn &&
        (canWrite || isRefused) && {
          label: 'Delete',
          icon: 'trash-outline',
          isDanger: true,
          onPress: () => setDeletionId(id),
        },
    ]);
  };

  // A link inside a bubble is a small target, and a screen reader cannot reach it there.
  const linkActions = uniqBy(spans, span => span.text)
    .filter(span => span.kind === 'url' || span.kind === 'itemKey')
    .map((link): SheetAction => ({
      label: `Open ${truncateText(link.text, LINK_LABEL_LENGTH)}`,
      icon: 'open-outline',
      onPress: () => openLink(link),
    }));

  const confirmDeletion = () => {
    if (deletionId !== null) {
      dispatch(deleteMessage(item, deletionId));
    }
    setDeletionId(null);
  };

  return (
    <>
      <ActionSheet
        isVisible={message !== null}
        title={message ? `${authorName}, ${formatClockTime(message.sentAt)}` : ''}
        subtitle={message && createPreview(message.body)}
        actions={message ? [...linkActions, ...listActions(message)] : []}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={deletionId !== null}
        title="Delete this message?"
        message="Its text is removed for everyone in this chat."
        confirmLabel="Delete"
        isDanger
        onConfirm={confirmDeletion}
        onCancel={() => setDeletionId(null)}
      />
    </>
  );
}
