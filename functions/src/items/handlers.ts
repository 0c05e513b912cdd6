import type { AreaHandlers } from '../core/handlers';
import { deleteTimeEntry } from '../time/deleteTimeEntry';
import { logTime } from '../time/logTime';
import { updateTimeEntry } from '../time/updateTimeEntry';
import { createItem } from './createItem';
import { deleteItem } from './deleteItem';
import { reassignItems } from './reassignItems';
import { rejectItem } from './rejectItem';
import { routeItem } from './routeItem';
import { setPin } from './setPin';
import { shareItem } from './shareItem';
import { updateItem } from './updateItem';

export const itemHandlers: AreaHandlers<'items'> = {
  createItem,
  updateItem,
  routeItem,
  rejectItem,
  reassignItems,
  deleteItem,
  shareItem,
  setPin,
  logTime,
  updateTimeEntry,
  deleteTimeEntry,
};
