import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { idField, stateNameField } from './fields';
import { STATE_CATEGORY_LABELS } from './labels';
import { LIMITS } from './limits';
import { STATE_CATEGORIES, type Project, type StateCategory, type WorkflowState } from './models';
import { foldText } from './text';

/** Open, In Progress, Rejected and Done. Each state's id is its category. */
export const DEFAULT_STATE_DRAFTS: StateDraft[] = STATE_CATEGORIES.map(category => ({
  id: category,
  name: STATE_CATEGORY_LABELS[category],
  category,
}));

export const DEFAULT_STATES: WorkflowState[] = DEFAULT_STATE_DRAFTS.map((state, order) => ({
  ...state,
  order,
}));

export const stateDraftSchema = z.strictObject({
  id: idField,
  name: stateNameField,
  category: z.enum(STATE_CATEGORIES),
});
/** A state in the workflow editor, where its index is its order. */
export type StateDraft = z.infer<typeof stateDraftSchema>;

export function getStateDrafts(project: Project): StateDraft[] {
  return project.states.map(({ id, name, category }) => ({ id, name, category }));
}

export function findDuplicateNameError(states: readonly StateDraft[]): string | null {
  const distinctStates = uniqBy(states, state => foldText(state.name));
  const duplicateState = states.find(state => !distinctStates.includes(state));
  return duplicateState ? `There is already a state named “${duplicateState.name}”.` : null;
}

/** The message for the first rule that `states` break together, or null when they are valid. */
export function findWorkflowError(states: readonly StateDraft[]): string | null {
  if (states.length > LIMITS.statesPerProject) {
    return `A project can have at most ${LIMITS.statesPerProject} states.`;
  }

  const countStates = (category: StateCategory) =>
    states.filter(state => state.category === category).length;
  const duplicateNameError = findDuplicateNameError(states);

  if (duplicateNameError) {
    return duplicateNameError;
  }
  if (uniqBy(states, state => state.id).length < states.length) {
    return 'A state can appear only once.';
  }
  if (countStates('open') === 0) {
    return 'A project needs at least one state in the Open category.';
  }
  if (countStates('done') === 0) {
    return 'A project needs at least one state in the Done category.';
  }
  if (countStates('rejected') !== 1) {
    return 'A project needs exactly one state in the Rejected category.';
  }
  return null;
}

export const workflowField = z.array(stateDraftSchema).superRefine((states, context) => {
  const message = findWorkflowError(states);
  if (message) {
    context.addIssue({ code: 'custom', message });
  }
});

function getFirstState(project: Project, category: StateCategory): WorkflowState {
  const state = project.states.find(candidate => candidate.category === category);
  if (!state) {
    throw new Error(`Project "${project.id}" has no state of category "${category}"`);
  }
  return state;
}

/** The state of a new item. */
export function getFirstOpenState(project: Project): WorkflowState {
  return getFirstState(project, 'open');
}

export function getRejectedState(project: Project): WorkflowState {
  return getFirstState(project, 'rejected');
}
