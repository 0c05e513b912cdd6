import { differenceBy, filterAsync, isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import { findState } from '../../../domain/itemEdits';
import type { Project } from '../../../domain/models';
import type { ParsedInput } from '../../../domain/operations';
import { getStateDrafts } from '../../../domain/workflow';
import { withTransaction, type WriteContext } from '../core/handlers';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { getPendingJobs } from '../sweeps/jobs';
import { queryStateItems } from '../sweeps/moveStateItems';
import { getManagedProject } from './access';
import { writeProjectFields } from './writeProject';

async function hasItems(
  transaction: Transaction,
  projectId: string,
  stateId: string,
): Promise<boolean> {
  const items = await transaction.get(queryStateItems(projectId, stateId).select().limit(1));
  return !items.empty;
}

/** A deleted state is in use when it has items, or an unfinished job is moving items into it. */
async function scheduleReplacements(
  project: Project,
  { projectId, states, replacements }: ParsedInput<'saveWorkflow'>,
  { caller, transaction, now }: WriteContext,
): Promise<void> {
  const pendingJobs = await getPendingJobs(transaction, 'replaceState', projectId);
  const getIncomingJobs = (stateId: string) =>
    pendingJobs.filter(({ job }) => job.replacementId === stateId);

  // Only an editor opened before a deletion can send a state that is still being emptied.
  if (pendingJobs.some(({ job }) => states.some(state => state.id === job.stateId))) {
    throw new AppError('conflict');
  }

  const deletedStatesInUse = await filterAsync(
    differenceBy(project.states, states, state => state.id),
    async ({ id }) => getIncomingJobs(id).length > 0 || hasItems(transaction, projectId, id),
  );
  for (const deletedState of deletedStatesInUse) {
    const replacement = states.find(state => state.id === replacements[deletedState.id]);
    if (!replacement) {
      throw new AppError(
        'invalidInput',
        `Choose where the items in “${deletedState.name}” go.`,
        'replacements',
      );
    }
    for (const { reference, job } of getIncomingJobs(deletedState.id)) {
      transaction.set(reference, { ...job, replacementId: replacement.id, at: now });
    }
    enqueueSweep(transaction, {
      kind: 'replaceState',
      projectId,
      stateId: deletedState.id,
      replacementId: replacement.id,
      actorId: caller.id,
      actorName: caller.displayName,
      at: now,
    });
  }
}

export const saveWorkflow = withTransaction<'saveWorkflow'>(async (input, context) => {
  const { projectId } = input;
  const { caller, transaction, now } = context;
  const project = await getManagedProject(transaction, caller, projectId);
  if (!isEqual(input.baseStates, getStateDrafts(project))) {
    throw new AppError('conflict');
  }
  await scheduleReplacements(project, input, context);

  const states = input.states.map((state, order) => ({ ...state, order }));
  writeProjectFields(transaction, projectId, { states });
  for (const { id: stateId, category } of states) {
    const previousState = findState(project, stateId);
    if (previousState && previousState.category !== category) {
      enqueueSweep(transaction, {
        kind: 'recategorizeState',
        projectId,
        stateId,
        category,
        actorId: caller.id,
        actorName: caller.displayName,
        at: now,
      });
    }
  }
  return null;
});
