import { Pressable, View } from 'react-native';
import { DELETED_MESSAGE_TEXT, isEmojiOnly } from '../../../../domain/messageText';
import { AppText } from '../../../components/ui';
import type { DisplayedMessage } from '../../../store/selectors/chatMessages';
import { createThemedStyles } from '../../../theme';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';

/** Extends a one-line bubble to a full touch target. */
const HIT_SLOP = 4;

export interface BubbleCallbacks {
  onOpenMenu(message: DisplayedMessage): void;
  onPressQuote(quotedMessage: DisplayedMessage): void;
}

interface MessageBubbleProps extends BubbleCallbacks {
  message: DisplayedMessage;
  /** The author and time, which a screen reader says before the text. */
  heading: string;
  isOwn: boolean;
  hasTail: boolean;
}

export function MessageBubble({
  message,
  heading,
  isOwn,
  hasTail,
  onOpenMenu,
  onPressQuote,
}: MessageBubbleProps) {
  const styles = useStyles();
  const { itemId, body, replyToId, editedAt } = message;
  const tailStyle = hasTail && (isOwn ? styles.ownTail : styles.otherTail);
  const isEdited = editedAt !== null;
  const isBareEmoji = isEmojiOnly(body) && replyToId === null && !isEdited;
  const openMenu = () => onOpenMenu(message);

  if (message.deleted) {
    return (
      <View
        accessible
        role="article"
        aria-label={`${heading}: ${DELETED_MESSAGE_TEXT}`}
        style={[styles.bubble, styles.deleted, tailStyle]}
      >
        <AppText variant="small" color="faint" style={styles.deletedText}>
          {DELETED_MESSAGE_TEXT}
        </AppText>
      </View>
    );
  }

  return (
    <Pressable
      role="article"
      aria-label={`${heading}${replyToId ? ', reply' : ''}${isEdited ? ', edited' : ''}: ${body}`}
      accessibilityHint="Shows what you can do with this message"
      hitSlop={HIT_SLOP}
      onPress={openMenu}
      onLongPress={openMenu}
      style={({ pressed }) => [
        isBareEmoji
          ? styles.bareEmoji
          : [styles.bubble, isOwn ? styles.own : styles.other, tailStyle],
        pressed && styles.pressed,
      ]}
    >
      {replyToId !== null && (
        <MessageQuote
          itemId={itemId}
          messageId={replyToId}
          isInOwnBubble={isOwn}
          onPress={onPressQuote}
          onLongPress={openMenu}
        />
      )}
      {isBareEmoji ? (
        <AppText variant="display">{body}</AppText>
      ) : (
        <MessageText message={message} isOwn={isOwn} onLongPressLink={openMenu} />
      )}
      {isEdited && (
        <AppText variant="tiny" color={isOwn ? 'onTone' : 'faint'} align="right">
          Edited
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, spacing, tones }) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.dialog,
  },
  own: { backgroundColor: tones.brand.text },
  other: { backgroundColor: colors.recessed },
  ownTail: { borderBottomRightRadius: spacing.xs },
  otherTail: { borderBottomLeftRadius: spacing.xs },
  bareEmoji: { padding: spacing.xs },
  pressed: { opacity: opacity.pressed },
  deleted: { borderWidth: 1, borderColor: colors.line },
  deletedText: { fontStyle: 'italic' },
}));
