import { omit, pick, pickBy } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import { applyItemEdit, type ItemEdit } from '../../../domain/itemEdits';
import type { ItemChange, Project, WorkflowState, WorkItem } from '../../../domain/models';
import { withTransaction } from '../core/handlers';
import { requireProjectManager } from '../projects/access';
import { writeSearchTerms } from '../search/searchTerms';
import { getUpdatableItem } from './access';
import { readItemCapacity, requireItemCapacity } from './openItemLimit';
import { requireSelectableState } from './requireSelectableState';
import { writeEditedItem } from './writeEditedItem';

const MANAGER_ONLY_FIELDS = ['title', 'description', 'type'] as const;

/** The activity names the new state, and notes a new description without copying it. */
function toActivityFields(edit: ItemEdit, state: WorkflowState | null): ItemChange['fields'] {
  return {
    ...omit(edit, ['stateId', 'description']),
    ...('description' in edit && { description: true }),
    ...(state && { state: pick(state, ['name', 'category']) }),
  };
}

/** A removed member keeps their done items, but cannot read them. */
async function requireReopenable({ assigneeId }: WorkItem, project: Project): Promise<void> {
  if (!project.memberIds.includes(assigneeId)) {
    throw new AppError(
      'invalidInput',
      'The assignee has left this project. To reopen the item, route it to a member.',
      'edit.stateId',
    );
  }
  requireItemCapacity(await readItemCapacity(assigneeId, 1), 1, 'edit.stateId');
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
    await requireReopenable(item, project);
  }

  writeEditedItem(transaction, editedItem, caller.id, toActivityFields(edit, state));
  if ('title' in edit || 'description' in edit) {
    writeSearchTerms(transaction, editedItem);
  }
  return { version: editedItem.version };
});
