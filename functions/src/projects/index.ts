import { createCallable } from '../core/callable';
import { projectHandlers } from './handlers';

export { onSweepJobCreated } from '../sweeps/onSweepJobCreated';

export const projects = createCallable(projectHandlers);
