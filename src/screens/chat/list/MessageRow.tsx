import { memo } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../../../domain/timeText';
import { AppText, Avatar } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectUserName } from '../../../store/selectors/directory';
import { createThemedStyles } from '../../../theme';
import { DeliveryLine } from './DeliveryLine';
import { MessageBubble, type BubbleCallbacks } from './MessageBubble';
import type { MessageRowData } from './threadRows';

const AVATAR_COLUMN_WIDTH = 36;

interface MessageRowProps extends BubbleCallbacks {
  row: MessageRowData;
  isHighlighted: boolean;
}

export const MessageRow = memo(function MessageRowContent({
  row: { kind, message, startsGroup, endsGroup },
  isHighlighted,
  ...callbacks
}: MessageRowProps) {
  const styles = useStyles();
  const isOwn = kind === 'ownMessage';
  const authorName = useAppSelector(state =>
    isOwn ? 'You' : selectUserName(state, message.authorId),
  );
  const time = formatClockTime(message.sentAt);

  return (
    <View style={[styles.row, startsGroup && styles.groupStart, isHighlighted && styles.highlight]}>
      {!isOwn && (
        <View style={styles.avatarColumn}>
          {endsGroup && <Avatar id={message.authorId} name={authorName} size="small" />}
        </View>
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {!isOwn && startsGroup && (
          <View aria-hidden style={styles.authorLine}>
            <AppText variant="metaStrong" numberOfLines={1} style={styles.authorName}>
              {authorName}
            </AppText>
            <AppText variant="meta" color="faint">
              {time}
            </AppText>
          </View>
        )}
        <MessageBubble
          {...callbacks}
          message={message}
          heading={`${authorName}, ${time}`}
          isOwn={isOwn}
          hasTail={endsGroup}
        />
        {isOwn && endsGroup && <DeliveryLine message={message} time={time} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: 2 },
  groupStart: { paddingTop: spacing.sm },
  highlight: { backgroundColor: tones.amber.tint },
  avatarColumn: { width: AVATAR_COLUMN_WIDTH, justifyContent: 'flex-end' },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
  ownContent: { alignItems: 'flex-end' },
  authorLine: { flexDirection: 'row', gap: spacing.xs, maxWidth: '100%', paddingLeft: spacing.xs },
  authorName: { flexShrink: 1 },
}));
