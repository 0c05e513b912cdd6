import { v4 as createUuid } from 'uuid';
import { LIMITS } from '../../../../domain/limits';
import type { StateDraft } from '../../../../domain/workflow';
import {
  deleteState,
  moveState,
  restoreState,
  upsertState,
  type WorkflowDraft,
} from '../../../../domain/workflowDraft';
import { Button, ListGroup } from '../../../components/ui';
import { useDashboard } from '../../../hooks/useDashboard';
import { useSheet } from '../../../hooks/useSheet';
import { DeletedStates } from './DeletedStates';
import { ReplacementSheet } from './ReplacementSheet';
import { StateRow } from './StateRow';
import { StateSheet } from './StateSheet';

interface StateListProps {
  projectId: string;
  draft: WorkflowDraft;
  onChange(draft: WorkflowDraft): void;
}

export function StateList({ projectId, draft, onChange }: StateListProps) {
  const { dashboard } = useDashboard(projectId);
  const stateSheet = useSheet<StateDraft>();
  const replacementSheet = useSheet<StateDraft>();
  const { baseStates, states, replacements } = draft;
  const isFull = states.length >= LIMITS.statesPerProject;

  const getItemCount = ({ id }: StateDraft) =>
    dashboard?.itemsByState.find(({ stateId }) => stateId === id)?.count;
  const saveState = (state: StateDraft) => onChange(upsertState(draft, state));

  const requestDeletion = (state: StateDraft) => {
    const mayHaveItems = baseStates.some(({ id }) => id === state.id) && getItemCount(state) !== 0;
    if (mayHaveItems || Object.values(replacements).includes(state.id)) {
      replacementSheet.openSheet(state);
    } else {
      onChange(deleteState(draft, state.id, null));
    }
  };

  return (
    <>
      <ListGroup>
        {states.map((state, index) => (
          <StateRow
            key={state.id}
            state={state}
            itemCount={getItemCount(state)}
            isFirst={index === 0}
            isLast={index === states.length - 1}
            onEdit={() => stateSheet.openSheet(state)}
            onMove={offset => onChange(moveState(draft, state, index + offset))}
          />
        ))}
      </ListGroup>
      <Button
        label={isFull ? `At most ${LIMITS.statesPerProject} states` : 'New state'}
        icon="add"
        variant="secondary"
        isDisabled={isFull}
        onPress={() => stateSheet.openSheet({ id: createUuid(), name: '', category: 'inProgress' })}
      />
      <DeletedStates
        draft={draft}
        onChooseReplacement={replacementSheet.openSheet}
        onRestore={state => onChange(restoreState(draft, state))}
      />
      {stateSheet.subject && (
        <StateSheet
          {...stateSheet.controls}
          state={stateSheet.subject}
          states={states}
          onSave={saveState}
          onDelete={requestDeletion}
        />
      )}
      {replacementSheet.subject && (
        <ReplacementSheet
          {...replacementSheet.controls}
          state={replacementSheet.subject}
          states={states}
          onConfirm={(stateId, replacementId) =>
            onChange(deleteState(draft, stateId, replacementId))
          }
        />
      )}
    </>
  );
}
