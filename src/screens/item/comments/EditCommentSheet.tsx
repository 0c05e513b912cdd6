import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { commentBodyField } from '../../../../domain/fields';
import { LIMITS } from '../../../../domain/limits';
import { ItemLabel } from '../../../components/ItemLabel';
import { Button, FormTextField, Sheet } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import type { OutboxItem } from '../../../store/outboxEntry';
import type { CommentRow } from '../../../store/selectors/comments';
import { editComment } from '../../../usecases/changeComment';

const resolver = zodResolver(z.object({ body: commentBodyField }));

interface EditCommentSheetProps {
  item: OutboxItem;
  /** Null hides the sheet. */
  comment: CommentRow | null;
  onClose(): void;
}

export function EditCommentSheet({ item, comment, onClose }: EditCommentSheetProps) {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver, values: { body: comment?.body ?? '' } });

  const saveComment = form.handleSubmit(({ body }) => {
    const needsWrite =
      comment && (body !== comment.body || comment.outboxEntry?.status === 'refused');
    const refusal = needsWrite && dispatch(editComment(item, comment.id, body));
    if (refusal) {
      form.setError('body', { message: refusal });
    } else {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={comment !== null}
      title="Edit comment"
      subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save comment" onPress={saveComment} />}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Comment"
        isLabelHidden
        limit={LIMITS.commentLength}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
