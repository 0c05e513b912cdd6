import { omit, pick, pickBy } from 'es-toolkit';
import { applyItemEdit, type ItemEdit } from '../../../domain/itemEdits';
import type { ItemChange, WorkflowState } from '../../../domain/models';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { requireProjectManager } from '../projects/access';
import { writeSearchTerms } from '../search/searchTerms';
import { getUpdatableItem } from './access';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireSelectableState } from './requireSelectableState';

const MANAGER_ONLY_FIELDS = ['title', 'description', 'type'] as const;

/** The activity names the new state, and notes a new description without copying it. */
function toActivityFields(edit: ItemEdit, state: WorkflowState | null): ItemChange['fields'] {
  return {
    ...omit(edit, ['stateId', 'description']),
    ...('description' in edit && { description: true }),
    ...(state && { state: pick(state, ['name', 'category']) }),
  };
}

export const updateItem = withTransaction<'updateItem'>(async (input, context) => {
  const { caller, transaction, now } = context;
  const { item, project } = await getUpdatableItem(transaction, caller, input);
  if (MANAGER_ONLY_FIELDS.some(field => field in input.edit)) {
    requireProjectManager(caller, project);
  }

  const edit = pickBy(input.edit, (value, field) => value !== item[field]);
  if (Object.keys(edit).length === 0) {
    return { version: item.version };
  }

  const state = edit.stateId ? requireSelectableState(project, edit.stateId, 'edit.stateId') : null;
  const editedItem = { ...applyItemEdit(item, edit, project, now), version: item.version + 1 };
  if (editedItem.isOpen && !item.isOpen) {
    requireItemCapacity(await readItemCapacity(item.assigneeId, 1), 1, 'edit.stateId');
  }

  const changeReference = collections.itemChanges.doc();
  transaction.set(collections.workItems.doc(item.id), editedItem);
  transaction.create(changeReference, {
    id: changeReference.id,
    itemId: item.id,
    projectId: project.id,
    actorId: caller.id,
    fields: toActivityFields(edit, state),
    at: now,
  });
  if ('title' in edit || 'description' in edit) {
    writeSearchTerms(transaction, editedItem);
  }
  return { version: editedItem.version };
});
