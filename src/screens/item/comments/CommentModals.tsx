import { createPreview } from '../../../../domain/text';
import { ActionSheet, ConfirmDialog, type SheetAction } from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { OutboxItem } from '../../../store/outboxEntry';
import type { CommentRow } from '../../../store/selectors/comments';
import { selectItemActionBlocker } from '../../../store/selectors/itemRights';
import { deleteComment } from '../../../usecases/changeComment';
import { discardRefusedWrites } from '../../../usecases/discardRefusedWrites';
import { EditCommentSheet } from './EditCommentSheet';

export interface CommentRequest {
  /** `discard` concerns the comment's refused writes. */
  modal: 'menu' | 'edit' | 'delete' | 'discard';
  comment: CommentRow;
}

interface CommentModalsProps {
  item: OutboxItem;
  request: CommentRequest | null;
  onChange(request: CommentRequest | null): void;
}

/** What an author can do with their own comment. */
export function CommentModals({ item, request, onChange }: CommentModalsProps) {
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const disabledReason =
    useAppSelector(state => selectItemActionBlocker(state, item.id, 'comment')) ?? undefined;
  const preview = request ? `“${createPreview(request.comment.body)}”` : undefined;
  const isDiscarding = request?.modal === 'discard';
  const closeModal = () => onChange(null);

  const listActions = (comment: CommentRow): SheetAction[] => [
    {
      label: 'Edit',
      icon: 'create-outline',
      disabledReason,
      onPress: () => onChange({ modal: 'edit', comment }),
    },
    {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => copyText(comment.body),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDanger: true,
      disabledReason,
      onPress: () => onChange({ modal: 'delete', comment }),
    },
  ];

  const confirmRemoval = ({ id }: CommentRow) => {
    dispatch(isDiscarding ? discardRefusedWrites(id) : deleteComment(item, id));
    closeModal();
  };

  return (
    <>
      <ActionSheet
        isVisible={request?.modal === 'menu'}
        title="Your comment"
        subtitle={preview}
        actions={request ? listActions(request.comment) : []}
        onClose={closeModal}
      />
      <EditCommentSheet
        item={item}
        comment={request?.modal === 'edit' ? request.comment : null}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={isDiscarding || request?.modal === 'delete'}
        isDanger
        title={isDiscarding ? 'Discard this unsent change?' : 'Delete this comment?'}
        message={preview}
        confirmLabel={isDiscarding ? 'Discard' : 'Delete'}
        onConfirm={() => request && confirmRemoval(request.comment)}
        onCancel={closeModal}
      />
    </>
  );
}
