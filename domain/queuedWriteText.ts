import { compact } from 'es-toolkit';
import type { CalendarDay } from './calendar';
import { formatHours } from './hours';
import { findState, type ItemEdit } from './itemEdits';
import { ITEM_TYPE_LABELS, PRIORITY_LABELS } from './labels';
import type { Project } from './models';
import type { QueuedWrite } from './queuedWrites';
import { formatDayWithWeekday } from './timeText';

const WRITE_TITLES: Record<QueuedWrite['kind'], string> = {
  sendMessage: 'Chat message',
  editMessage: 'Edited message',
  deleteMessage: 'Deleted message',
  addComment: 'Comment',
  editComment: 'Edited comment',
  deleteComment: 'Deleted comment',
  updateItem: 'Item change',
  setPin: 'Pin',
  logTime: 'Time entry',
  updateTimeEntry: 'Edited time entry',
  deleteTimeEntry: 'Deleted time entry',
};

export function getWriteTitle(write: QueuedWrite): string {
  if (write.kind === 'setPin' && !write.pinned) {
    return 'Unpin';
  }
  if (write.kind === 'addComment' && write.commentKind === 'status') {
    return 'Status comment';
  }
  return WRITE_TITLES[write.kind];
}

interface WriteContext {
  /** Undefined once the user has lost access to it. */
  project: Project | undefined;
  today: CalendarDay;
}

function listEditedFields(edit: ItemEdit, { project, today }: WriteContext): string[] {
  const { title, type, stateId, priority, dueDate, estimateHours, description } = edit;
  const state = project && stateId ? findState(project, stateId) : undefined;
  return compact([
    title && `Title: ${title}`,
    type && `Type: ${ITEM_TYPE_LABELS[type]}`,
    stateId && `State: ${state?.name ?? 'no longer available'}`,
    priority && `Priority: ${PRIORITY_LABELS[priority]}`,
    dueDate !== undefined && `Due date: ${dueDate ? formatDayWithWeekday(dueDate, today) : 'none'}`,
    estimateHours !== undefined &&
      `Estimate: ${estimateHours ? formatHours(estimateHours) : 'none'}`,
    description !== undefined && `Description: ${description || 'none'}`,
  ]);
}

/** Everything that the user entered for `write`, unshortened. Empty for a pin or a deletion. */
export function getWriteContent(write: QueuedWrite, context: WriteContext): string {
  if ('body' in write) {
    return write.body;
  }
  if ('hours' in write) {
    const day = formatDayWithWeekday(write.date, context.today);
    return compact([`${formatHours(write.hours)} on ${day}`, write.note]).join('\n');
  }
  return write.kind === 'updateItem' ? listEditedFields(write.edit, context).join('\n') : '';
}
