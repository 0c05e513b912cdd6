import type { StateDraft } from '../../../../domain/workflow';
import { listDeletedStates, type WorkflowDraft } from '../../../../domain/workflowDraft';
import { Button, ListGroup, ListRow } from '../../../components/ui';

interface DeletedStatesProps {
  draft: WorkflowDraft;
  onChooseReplacement(state: StateDraft): void;
  onRestore(state: StateDraft): void;
}

export function DeletedStates({ draft, onChooseReplacement, onRestore }: DeletedStatesProps) {
  const deletedStates = listDeletedStates(draft);
  if (deletedStates.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Deleted when you save">
      {deletedStates.map(state => {
        const replacement = draft.states.find(({ id }) => id === draft.replacements[state.id]);
        return (
          <ListRow
            key={state.id}
            icon="trash-outline"
            title={state.name}
            subtitle={
              replacement
                ? `Its items go to ${replacement.name}`
                : 'Tap to choose where any items go'
            }
            onPress={() => onChooseReplacement(state)}
            actions={
              <Button
                label="Undo"
                aria-label={`Undo deleting ${state.name}`}
                variant="text"
                isCompact
                onPress={() => onRestore(state)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
