import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STATE_CATEGORY_LABELS } from '../../../../domain/labels';
import { LIMITS } from '../../../../domain/limits';
import { STATE_CATEGORIES, type StateCategory } from '../../../../domain/models';
import {
  findDuplicateNameError,
  stateDraftSchema,
  type StateDraft,
} from '../../../../domain/workflow';
import {
  Button,
  ButtonRow,
  FieldLabel,
  FormTextField,
  ListGroup,
  SelectableRow,
  Sheet,
} from '../../../components/ui';
import type { SheetControls } from '../../../hooks/useSheet';

const CATEGORY_HINTS: Record<StateCategory, string> = {
  open: 'Waiting to be started',
  inProgress: 'Being worked on',
  rejected: 'Sent back with a reason',
  done: 'Closed, and out of the inbox',
};

interface StateSheetProps extends SheetControls {
  /** A new state is one that `states` does not include. */
  state: StateDraft;
  states: StateDraft[];
  onSave(state: StateDraft): void;
  /** Called after the sheet has hidden, so it may open a dialog. */
  onDelete(state: StateDraft): void;
}

export function StateSheet({
  state,
  states,
  onSave,
  onDelete,
  isVisible,
  onClose,
  onHidden,
}: StateSheetProps) {
  const form = useForm({ resolver: zodResolver(stateDraftSchema), defaultValues: state });
  const { field: categoryField } = useController({ control: form.control, name: 'category' });
  const isDeleteChosenRef = useRef(false);
  const otherStates = states.filter(({ id }) => id !== state.id);
  const isNew = otherStates.length === states.length;

  const submitForm = form.handleSubmit(editedState => {
    const message = findDuplicateNameError([editedState, ...otherStates]);
    if (message) {
      form.setError('name', { message });
      return;
    }
    onSave(editedState);
    onClose();
  });
  const chooseDelete = () => {
    isDeleteChosenRef.current = true;
    onClose();
  };
  const handleHidden = () => {
    onHidden();
    if (isDeleteChosenRef.current) {
      onDelete(state);
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={isNew ? 'New state' : 'Edit state'}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <ButtonRow>
          {!isNew && (
            <Button label="Delete" variant="secondary" tone="red" onPress={chooseDelete} />
          )}
          <Button label={isNew ? 'Add state' : 'Apply'} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="State name"
        placeholder="For example In Review"
        limit={LIMITS.stateNameLength}
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View role="radiogroup" aria-label="Category" style={styles.categories}>
        <FieldLabel label="Category" />
        <ListGroup>
          {STATE_CATEGORIES.map(category => (
            <SelectableRow
              key={category}
              role="radio"
              title={STATE_CATEGORY_LABELS[category]}
              subtitle={CATEGORY_HINTS[category]}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ categories: { gap: 6 } });
