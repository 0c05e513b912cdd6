import type { AreaHandlers } from '../core/handlers';
import { searchItems } from '../search/searchItems';
import { getDashboard } from './getDashboard';
import { listItems } from './listItems';

export const queryHandlers: AreaHandlers<'queries'> = { getDashboard, listItems, searchItems };
