import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { Project } from '../../../../domain/models';
import { getStateDrafts } from '../../../../domain/workflow';
import { createWorkflowDraft } from '../../../../domain/workflowDraft';

/** The editor's draft. It follows the live `project` until it has changes of its own. */
export function useWorkflowDraft(project: Project) {
  const latestStates = getStateDrafts(project);
  const [editedDraft, setDraft] = useState(createWorkflowDraft(latestStates));
  const isDirty =
    !isEqual(editedDraft.states, editedDraft.baseStates) &&
    !isEqual(editedDraft.states, latestStates);
  const draft = isDirty ? editedDraft : createWorkflowDraft(latestStates);
  const hasConflict = !isEqual(draft.baseStates, latestStates);
  return { draft, setDraft, latestStates, isDirty, hasConflict };
}
