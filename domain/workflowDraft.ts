import { compact, differenceBy, intersectionBy, isEqual, mapValues, omit } from 'es-toolkit';
import type { StateDraft } from './workflow';

/** An unsaved edit of a workflow, in the shape that `saveWorkflow` takes. */
export interface WorkflowDraft {
  /** The project's states when the edit started. */
  baseStates: StateDraft[];
  states: StateDraft[];
  /** Maps a deleted state's id to the id of the state that takes its items. */
  replacements: Record<string, string>;
}

const getId = (state: StateDraft) => state.id;
const findById = (states: StateDraft[], id: string) => states.find(state => state.id === id);

export function createWorkflowDraft(states: StateDraft[]): WorkflowDraft {
  return { baseStates: states, states, replacements: {} };
}

export function listDeletedStates({ baseStates, states }: WorkflowDraft): StateDraft[] {
  return differenceBy(baseStates, states, getId);
}

function insertAt(states: StateDraft[], index: number, state: StateDraft): StateDraft[] {
  return [...states.slice(0, index), state, ...states.slice(index)];
}

/** Inserts `state` after the last state of its category, or else at the end. */
function insertByCategory(states: StateDraft[], state: StateDraft): StateDraft[] {
  const lastIndex = states.map(({ category }) => category).lastIndexOf(state.category);
  return insertAt(states, lastIndex === -1 ? states.length : lastIndex + 1, state);
}

/** Updates `state`, or adds it if it is new. */
export function upsertState(draft: WorkflowDraft, state: StateDraft): WorkflowDraft {
  const states = findById(draft.states, state.id)
    ? draft.states.map(other => (other.id === state.id ? state : other))
    : insertByCategory(draft.states, state);
  return { ...draft, states };
}

/** Undoes the deletion of `state`, one of `draft.baseStates`. */
export function restoreState(draft: WorkflowDraft, state: StateDraft): WorkflowDraft {
  const states = insertAt(draft.states, draft.baseStates.indexOf(state), state);
  return { ...draft, states, replacements: omit(draft.replacements, [state.id]) };
}

export function moveState(draft: WorkflowDraft, state: StateDraft, toIndex: number): WorkflowDraft {
  return { ...draft, states: insertAt(differenceBy(draft.states, [state], getId), toIndex, state) };
}

/** `replacementId` also takes the items that earlier deletions sent to `stateId`. */
export function deleteState(
  draft: WorkflowDraft,
  stateId: string,
  replacementId: string | null,
): WorkflowDraft {
  const states = draft.states.filter(state => state.id !== stateId);
  if (replacementId === null) {
    return { ...draft, states };
  }
  const replacements = mapValues(draft.replacements, id => (id === stateId ? replacementId : id));
  return { ...draft, states, replacements: { ...replacements, [stateId]: replacementId } };
}

/** Applies the changes of `draft` to `latestStates`. Where both changed a value, the draft wins. */
export function rebaseDraft(draft: WorkflowDraft, latestStates: StateDraft[]): WorkflowDraft {
  const { baseStates, states: ownStates } = draft;

  const mergeState = ({ id }: StateDraft): StateDraft[] => {
    const base = findById(baseStates, id);
    const own = findById(ownStates, id);
    const latest = findById(latestStates, id);
    if (!base) {
      return compact([own ?? latest]);
    }
    if (!own || !latest) {
      return [];
    }
    const name = own.name === base.name ? latest.name : own.name;
    const category = own.category === base.category ? latest.category : own.category;
    return [{ id, name, category }];
  };

  const isReordered = !isEqual(
    intersectionBy(ownStates, baseStates, getId).map(getId),
    intersectionBy(baseStates, ownStates, getId).map(getId),
  );
  const [orderedStates, otherStates] = isReordered
    ? [ownStates, latestStates]
    : [latestStates, ownStates];
  const states = differenceBy(otherStates, orderedStates, getId)
    .reduce(insertByCategory, orderedStates)
    .flatMap(mergeState);
  return { ...draft, baseStates: latestStates, states };
}
