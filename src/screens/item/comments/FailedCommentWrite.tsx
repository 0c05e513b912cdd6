import { View } from 'react-native';
import { Button, Notice } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import type { CommentEntry } from '../../../store/selectors/comments';
import { createThemedStyles } from '../../../theme';
import { retryWrite } from '../../../usecases/resendWrite';

const FAILURE_TITLES = {
  addComment: 'Not sent',
  editComment: 'Change not saved',
  deleteComment: 'Not deleted',
};

interface FailedCommentWriteProps {
  /** A postponed or refused entry. */
  entry: CommentEntry;
  onEdit(): void;
  onDiscard(): void;
}

export function FailedCommentWrite({ entry, onEdit, onDiscard }: FailedCommentWriteProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isRefused = entry.status === 'refused';
  return (
    <>
      <Notice
        kind={isRefused ? 'error' : 'warning'}
        title={FAILURE_TITLES[entry.write.kind]}
        message={entry.failure?.message}
        style={styles.notice}
      />
      <View style={styles.actions}>
        {isRefused && <Button variant="text" tone="red" label="Discard" onPress={onDiscard} />}
        {isRefused && 'body' in entry.write && (
          <Button variant="text" label="Edit" onPress={onEdit} />
        )}
        <Button variant="text" label="Retry" onPress={() => dispatch(retryWrite(entry))} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
