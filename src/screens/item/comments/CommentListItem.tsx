import { memo } from 'react';
import { View } from 'react-native';
import { formatDayAndTime } from '../../../../domain/timeText';
import { IconLabel } from '../../../components/IconLabel';
import { AppText, Avatar, IconButton } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import type { CommentRow } from '../../../store/selectors/comments';
import { selectIsOnline, selectToday } from '../../../store/selectors/device';
import { selectUserName } from '../../../store/selectors/directory';
import { selectUserId } from '../../../store/selectors/session';
import { createThemedStyles } from '../../../theme';
import { LinkedText } from '../LinkedText';
import type { CommentRequest } from './CommentModals';
import { FailedCommentWrite } from './FailedCommentWrite';

interface CommentListItemProps {
  comment: CommentRow;
  onRequestModal(request: CommentRequest): void;
}

function PendingLabel() {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <IconLabel icon="time-outline" color="faint" label={isOnline ? 'Sending' : 'Waiting to send'} />
  );
}

export const CommentListItem = memo(({ comment, onRequestModal }: CommentListItemProps) => {
  const styles = useStyles();
  const { authorId, body, createdAt, editedAt, outboxEntry } = comment;
  const today = useAppSelector(selectToday);
  const isOwn = useAppSelector(selectUserId) === authorId;
  const authorName = useAppSelector(state => selectUserName(state, authorId));
  const isRefused = outboxEntry?.status === 'refused';
  const hasFailed = isRefused || outboxEntry?.status === 'postponed';

  return (
    <View role="listitem" style={styles.row}>
      <Avatar id={authorId} name={authorName} size="small" />
      <View style={styles.content}>
        <View style={styles.byline}>
          <AppText variant="smallStrong">{isOwn ? 'You' : authorName}</AppText>
          {!outboxEntry && (
            <AppText variant="meta" color="faint">
              {formatDayAndTime(createdAt, today)}
              {editedAt !== null && ' · Edited'}
            </AppText>
          )}
          {outboxEntry && !hasFailed && <PendingLabel />}
        </View>
        <LinkedText color="secondary">{body}</LinkedText>
        {hasFailed && (
          <FailedCommentWrite
            entry={outboxEntry}
            onEdit={() => onRequestModal({ modal: 'edit', comment })}
            onDiscard={() => onRequestModal({ modal: 'discard', comment })}
          />
        )}
      </View>
      {isOwn && !isRefused && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          color="faint"
          label="Comment options"
          onPress={() => onRequestModal({ modal: 'menu', comment })}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: 10 },
  content: { flex: 1 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingRight: spacing.xxl,
  },
  menuButton: { position: 'absolute', top: -spacing.md, right: -spacing.sm },
}));
