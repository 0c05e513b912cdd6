import { z } from 'zod';
import {
  calendarDayField,
  descriptionField,
  estimateHoursField,
  idField,
  titleField,
} from './fields';
import { ITEM_TYPES, PRIORITIES } from './models';

export const itemEditSchema = z
  .strictObject({
    title: titleField,
    description: descriptionField,
    type: z.enum(ITEM_TYPES),
    stateId: idField,
    priority: z.enum(PRIORITIES),
    dueDate: calendarDayField.nullable(),
    estimateHours: estimateHoursField.nullable(),
  })
  .partial();
