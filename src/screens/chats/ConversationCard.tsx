import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { DELETED_MESSAGE_TEXT } from '../../../domain/messageText';
import { getFirstName } from '../../../domain/people';
import { formatRecentTime } from '../../../domain/timeText';
import { ItemLabel } from '../../components/ItemLabel';
import { AppText, Avatar, Card, Icon, TextSpan, useIsStackedLayout } from '../../components/ui';
import { UnreadChatBadge } from '../../components/UnreadChatBadge';
import { useAppSelector } from '../../hooks/useStore';
import type { Conversation } from '../../store/selectors/conversations';
import { selectToday } from '../../store/selectors/device';
import { selectUserName } from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles, type Tone } from '../../theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

/** A failure outranks a draft, which outranks the last message. */
function getPreview(
  { lastMessage, deliveryStatus, draftPreview }: Conversation,
  authorLabel: string,
): { prefix: string; text: string; tone?: Tone } {
  const text = lastMessage?.preview || DELETED_MESSAGE_TEXT;
  if (deliveryStatus === 'notSent') {
    return { prefix: 'Not sent', text, tone: 'red' };
  }
  if (draftPreview !== null) {
    return { prefix: 'Draft', text: draftPreview, tone: 'amber' };
  }
  return { prefix: deliveryStatus === 'sending' ? 'Sending' : authorLabel, text };
}

interface ConversationCardProps {
  conversation: Conversation;
  onPress(itemId: string): void;
  onLongPress(conversation: Conversation): void;
}

export const ConversationCard = memo(function ConversationCardContent({
  conversation,
  onPress,
  onLongPress,
}: ConversationCardProps) {
  const styles = useStyles();
  const { item, lastMessage, unread, isMuted } = conversation;
  const isStacked = useIsStackedLayout();
  const today = useAppSelector(selectToday);
  const userId = useAppSelector(selectUserId);
  const authorId = lastMessage?.authorId ?? userId;
  const authorName = useAppSelector(state => selectUserName(state, authorId));
  const preview = getPreview(conversation, authorId === userId ? 'You' : getFirstName(authorName));
  const openMenu = () => onLongPress(conversation);

  return (
    <Card
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openMenu}
      onPress={() => onPress(item.id)}
      onLongPress={openMenu}
      style={styles.card}
    >
      {!isStacked && <Avatar id={authorId} name={authorName} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant={unread ? 'bodyStrong' : 'bodyMedium'}
            numberOfLines={isStacked ? 3 : 1}
            style={styles.text}
          >
            <ItemLabel itemKey={item.key} title={item.title} />
          </AppText>
          {lastMessage && (
            <AppText variant="meta" color="faint" maxFontSizeMultiplier={1.4}>
              {formatRecentTime(lastMessage.sentAt, today)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant="small"
            color={unread ? 'secondary' : 'faint'}
            numberOfLines={isStacked ? 2 : 1}
            style={styles.text}
          >
            <TextSpan color={preview.tone}>{preview.prefix}:</TextSpan> {preview.text}
          </AppText>
          {isMuted && (
            <View role="img" aria-label="Muted">
              <Icon name="notifications-off-outline" size={16} color="faint" />
            </View>
          )}
          <UnreadChatBadge itemId={item.id} />
        </View>
      </View>
    </Card>
  );
}, isEqual);

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: 10,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 22 },
  text: { flex: 1 },
}));
