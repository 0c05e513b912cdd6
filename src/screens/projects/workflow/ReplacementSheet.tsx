import { useState } from 'react';
import { View } from 'react-native';
import { STATE_CATEGORY_LABELS } from '../../../../domain/labels';
import type { StateDraft } from '../../../../domain/workflow';
import { AppText, Button, ListGroup, SelectableRow, Sheet } from '../../../components/ui';
import type { SheetControls } from '../../../hooks/useSheet';

interface ReplacementSheetProps extends SheetControls {
  state: StateDraft;
  states: StateDraft[];
  onConfirm(stateId: string, replacementId: string): void;
}

/** Asks which of `states` takes the items of the deleted `state`. */
export function ReplacementSheet({
  state,
  states,
  onConfirm,
  ...sheetControls
}: ReplacementSheetProps) {
  const [replacementId, setReplacementId] = useState<string | null>(null);

  const confirmReplacement = () => {
    if (replacementId !== null) {
      onConfirm(state.id, replacementId);
      sheetControls.onClose();
    }
  };

  return (
    <Sheet
      {...sheetControls}
      title={`Delete ${state.name}?`}
      footer={
        <Button
          label="Delete and move items"
          variant="danger"
          isDisabled={replacementId === null}
          onPress={confirmReplacement}
        />
      }
    >
      <AppText color="secondary">Choose where its items go when you save the workflow.</AppText>
      <View role="radiogroup" aria-label="Move its items to">
        <ListGroup>
          {states
            .filter(({ id }) => id !== state.id)
            .map(({ id, name, category }) => (
              <SelectableRow
                key={id}
                role="radio"
                title={name}
                value={
                  name === STATE_CATEGORY_LABELS[category]
                    ? undefined
                    : STATE_CATEGORY_LABELS[category]
                }
                isSelected={id === replacementId}
                onPress={() => setReplacementId(id)}
              />
            ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
