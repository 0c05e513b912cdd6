import { isRetryable } from '../../domain/errors';
import type { WorkItem } from '../../domain/models';
import { useOperation } from '../hooks/useOperation';
import { useAppDispatch } from '../hooks/useStore';
import { itemDenied } from '../store/slices/items';
import { toastShown } from '../store/slices/toast';
import { ConfirmDialog } from './ui';

interface DeleteItemDialogProps {
  /** Null hides the dialog. */
  item: Pick<WorkItem, 'id' | 'key'> | null;
  onClose(): void;
  /** Called after `onClose`. */
  onDeleted(itemId: string): void;
}

export function DeleteItemDialog({ item, onClose, onDeleted }: DeleteItemDialogProps) {
  const dispatch = useAppDispatch();
  const { submitOperation, isBusy, failure, clearFailure } = useOperation('deleteItem');

  const closeDialog = () => {
    clearFailure();
    onClose();
  };

  const deleteItem = async ({ id, key }: NonNullable<typeof item>) => {
    const outcome = await submitOperation({ itemId: id });
    if (outcome.isSuccess || outcome.failure?.reason === 'notFound') {
      closeDialog();
      onDeleted(id);
      dispatch(itemDenied({ itemId: id, denial: 'deleted' }));
      dispatch(toastShown({ message: `${key} deleted` }));
    }
  };

  return (
    <ConfirmDialog
      isVisible={item !== null}
      isDanger
      title={`Delete ${item?.key}?`}
      message="Its comments, time entries, chat, activity and pins are deleted with it, for everyone. This cannot be undone."
      confirmLabel={failure && isRetryable(failure) ? 'Retry' : 'Delete'}
      isBusy={isBusy}
      error={failure?.message}
      onConfirm={() => item && deleteItem(item)}
      onCancel={closeDialog}
    />
  );
}
