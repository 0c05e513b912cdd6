import { AppText, Touchable } from '../../../components/ui';
import type { DisplayedMessage } from '../../../store/selectors/chatMessages';
import { createThemedStyles } from '../../../theme';
import { useQuotedMessage } from '../useQuotedMessage';

interface MessageQuoteProps {
  itemId: string;
  messageId: string;
  isInOwnBubble: boolean;
  onPress(message: DisplayedMessage): void;
  onLongPress(): void;
}

/** Always two lines high, so that the thread does not move when the quoted message loads. */
export function MessageQuote({
  itemId,
  messageId,
  isInOwnBubble,
  onPress,
  onLongPress,
}: MessageQuoteProps) {
  const styles = useStyles();
  const { message, authorName = 'Earlier message', preview } = useQuotedMessage(itemId, messageId);
  return (
    <Touchable
      aria-label={`In reply to ${authorName}: ${preview}`}
      onPress={() => message && onPress(message)}
      onLongPress={onLongPress}
      style={[styles.quote, isInOwnBubble && styles.inOwnBubble]}
    >
      <AppText variant="metaStrong" color="brand" numberOfLines={1}>
        {authorName}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {preview}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  quote: {
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: tones.brand.accent,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  inOwnBubble: { backgroundColor: tones.brand.tint },
}));
