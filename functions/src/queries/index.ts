import { createCallable } from '../core/callable';
import { queryHandlers } from './handlers';

export const queries = createCallable(queryHandlers);
