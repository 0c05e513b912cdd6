import { createCallable } from '../core/callable';
import { itemHandlers } from './handlers';

export const items = createCallable(itemHandlers);
