import { pick } from 'es-toolkit';
import { z } from 'zod';
import { calendarDayField, descriptionField, idField, titleField } from './fields';
import { estimateHoursTextField } from './hours';
import { ITEM_TYPES, PRIORITIES } from './models';

export const itemFormSchema = z.object({
  title: titleField,
  description: descriptionField,
  type: z.enum(ITEM_TYPES),
  priority: z.enum(PRIORITIES),
  assigneeId: z.string().min(1, 'Choose who will work on it.').pipe(idField),
  dueDate: calendarDayField.nullable(),
  estimateHours: estimateHoursTextField,
});
/** As typed. */
export type ItemFormValues = z.input<typeof itemFormSchema>;
/** As stored on an item. */
export type ItemFields = z.output<typeof itemFormSchema>;

export const ITEM_FIELD_NAMES = itemFormSchema.keyof().options;

export const EMPTY_ITEM_FORM: ItemFormValues = {
  title: '',
  description: '',
  type: 'task',
  priority: 'medium',
  assigneeId: '',
  dueDate: null,
  estimateHours: '',
};

export function toItemFormValues(fields: ItemFields): ItemFormValues {
  return { ...pick(fields, ITEM_FIELD_NAMES), estimateHours: String(fields.estimateHours ?? '') };
}

export function listChangedFields(before: ItemFields, after: ItemFields): (keyof ItemFields)[] {
  return ITEM_FIELD_NAMES.filter(name => before[name] !== after[name]);
}
