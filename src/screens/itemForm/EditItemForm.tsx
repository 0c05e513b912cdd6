import { zodResolver } from '@hookform/resolvers/zod';
import { isEmptyObject } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { itemFormSchema, toItemFormValues } from '../../../domain/itemForm';
import type { WorkItem } from '../../../domain/models';
import { DeniedItem } from '../../components/itemFallback/DeniedItem';
import { useAppSelector } from '../../hooks/useStore';
import { selectItemActionBlocker } from '../../store/selectors/itemRights';
import { selectItemDenial } from '../../store/selectors/items';
import { ConflictCard } from './ConflictCard';
import { ItemForm } from './ItemForm';
import { useSaveItem } from './useSaveItem';

const CONFLICT_HINT = 'Your text is kept, and their changes are at the top.';

export function EditItemForm({ item }: { item: WorkItem }) {
  const editBlocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'edit'));
  const denial = useAppSelector(state => selectItemDenial(state, item.id));
  const [openedItem] = useState(item);
  const { saveItem, isBusy, failure } = useSaveItem(item);
  // Untouched fields follow `item`, so only the user's own changes differ from it.
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    values: toItemFormValues(item),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const hasConflict = failure?.reason === 'conflict';

  // An edited form stays, with `editBlocker` as its notice, so that its text can be copied.
  if (denial && isEmptyObject(form.formState.dirtyFields)) {
    return <DeniedItem itemId={item.id} itemKey={item.key} denial={denial} />;
  }
  return (
    <ItemForm
      form={form}
      projectId={item.projectId}
      title={`Edit ${item.key}`}
      submitLabel={hasConflict ? 'Apply my changes' : 'Save changes'}
      blocker={editBlocker ?? undefined}
      isBusy={isBusy}
      failure={
        hasConflict ? { ...failure, message: `${failure.message}. ${CONFLICT_HINT}` } : failure
      }
      onSave={saveItem}
    >
      {hasConflict && <ConflictCard openedItem={openedItem} currentItem={item} />}
    </ItemForm>
  );
}
