import { FailedWrite } from '../../../components/FailedWrite';
import type { CommentEntry } from '../../../store/selectors/comments';
import { createThemedStyles } from '../../../theme';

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

export function FailedCommentWrite(props: FailedCommentWriteProps) {
  const styles = useStyles();
  return (
    <FailedWrite
      {...props}
      title={FAILURE_TITLES[props.entry.write.kind]}
      style={styles.container}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ container: { marginTop: spacing.sm } }));
