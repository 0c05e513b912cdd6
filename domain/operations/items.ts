import { z } from 'zod';
import {
  calendarDayField,
  descriptionField,
  entryHoursField,
  estimateHoursField,
  idField,
  idListField,
  noteField,
  rejectReasonField,
  shareMessageField,
  timeZoneField,
  titleField,
  versionField,
} from '../fields';
import { itemEditSchema } from '../itemEditSchema';
import { LIMITS } from '../limits';
import { ITEM_TYPES, PRIORITIES } from '../models';

const itemInput = z.strictObject({ itemId: idField });
const versionedItemInput = itemInput.extend({ version: versionField });
const timeEntryFields = {
  date: calendarDayField,
  hours: entryHoursField,
  note: noteField.default(''),
  timeZone: timeZoneField,
};

export const itemInputs = {
  /** The item starts in the project's first open state. */
  createItem: z.strictObject({
    projectId: idField,
    title: titleField,
    assigneeId: idField,
    description: descriptionField.default(''),
    type: z.enum(ITEM_TYPES).default('task'),
    priority: z.enum(PRIORITIES).default('medium'),
    dueDate: calendarDayField.nullable().default(null),
    estimateHours: estimateHoursField.nullable().default(null),
  }),
  /**
   * Refuses a move to the rejected state, and reopening an item whose assignee has left the project.
   * An edit that changes nothing keeps the version.
   */
  updateItem: versionedItemInput.extend({ edit: itemEditSchema }),
  /** A null `stateId` keeps the state. Refuses a move to the rejected state. */
  routeItem: versionedItemInput.extend({
    toUserId: idField,
    stateId: idField.nullable().default(null),
    note: noteField.default(''),
  }),
  rejectItem: versionedItemInput.extend({ toUserId: idField, reason: rejectReasonField }),
  /** All or nothing. Items that `toUserId` already holds are skipped. */
  reassignItems: z.strictObject({
    projectId: idField,
    items: z
      .array(versionedItemInput)
      .min(1, 'Choose at least one item.')
      .max(
        LIMITS.itemsPerBulkOperation,
        `Reassign at most ${LIMITS.itemsPerBulkOperation} items at a time.`,
      ),
    toUserId: idField,
  }),
  deleteItem: itemInput,
  /** Recipients are active members of the project other than the caller. */
  shareItem: itemInput.extend({
    toUserIds: idListField
      .min(1, 'Choose at least one person.')
      .max(
        LIMITS.recipientsPerShare,
        `Share with at most ${LIMITS.recipientsPerShare} people at a time.`,
      ),
    message: shareMessageField.default(''),
  }),
  /** Unpinning always succeeds, also for an archived, deleted or unreadable item. */
  setPin: itemInput.extend({ pinned: z.boolean() }),
  /** The new entry's id is the request's `clientId`. */
  logTime: itemInput.extend(timeEntryFields),
  updateTimeEntry: z.strictObject({ entryId: idField, ...timeEntryFields }),
  deleteTimeEntry: z.strictObject({ entryId: idField, timeZone: timeZoneField }),
};

interface VersionResult {
  version: number;
}

export interface ItemResults {
  createItem: { itemId: string; key: string };
  updateItem: VersionResult;
  routeItem: VersionResult;
  rejectItem: VersionResult;
  reassignItems: { reassignedCount: number };
  deleteItem: null;
  shareItem: null;
  /** `pinnedAt` is null after unpinning. */
  setPin: { pinnedAt: number | null };
  logTime: null;
  updateTimeEntry: null;
  deleteTimeEntry: null;
}
