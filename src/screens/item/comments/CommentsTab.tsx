import { View } from 'react-native';
import type { CommentKind, WorkItem } from '../../../../domain/models';
import { ListPlaceholder } from '../../../components/ListPlaceholder';
import { ShowEarlierButton } from '../../../components/ShowEarlierButton';
import { AppText } from '../../../components/ui';
import { useProgressiveRows } from '../../../hooks/useProgressiveRows';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCommentPage, selectCommentRows } from '../../../store/selectors/comments';
import { selectItemActionBlocker } from '../../../store/selectors/itemRights';
import { createThemedStyles } from '../../../theme';
import { CommentComposer } from './CommentComposer';
import { CommentListItem } from './CommentListItem';
import type { CommentRequest } from './CommentModals';
import { COMMENT_TEXTS } from './commentTexts';

interface CommentsTabProps {
  item: WorkItem;
  kind: CommentKind;
  onComposerFocus(): void;
  onShowEarlier(): void;
  onRequestModal(request: CommentRequest): void;
}

/** Remount it to change `kind`, which names its draft. */
export function CommentsTab({
  item,
  kind,
  onComposerFocus,
  onShowEarlier,
  onRequestModal,
}: CommentsTabProps) {
  const styles = useStyles();
  const page = useAppSelector(state => selectCommentPage(state, item.id, kind));
  const rows = useProgressiveRows(useAppSelector(state => selectCommentRows(state, item.id, kind)));
  const blocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'comment'));
  const { listName, emptyMessage } = COMMENT_TEXTS[kind];

  return (
    <View style={styles.stack}>
      <CommentComposer item={item} kind={kind} blocker={blocker} onFocus={onComposerFocus} />
      {rows.length > 0 && (
        <View role="list" aria-label={listName} style={styles.stack}>
          {rows.map(row => (
            <CommentListItem key={row.id} comment={row} onRequestModal={onRequestModal} />
          ))}
        </View>
      )}
      {!page && <ListPlaceholder listName={listName} />}
      {page && rows.length === 0 && (
        <AppText variant="small" color="faint" align="center" style={styles.empty}>
          {blocker ? `No ${listName}.` : emptyMessage}
        </AppText>
      )}
      {page?.hasMore && <ShowEarlierButton listName={listName} onPress={onShowEarlier} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  empty: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
