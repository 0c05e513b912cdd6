import { useNavigation } from '@react-navigation/native';
import { isEmptyObject } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Failure } from '../../../domain/errors';
import { ITEM_FIELD_NAMES, type ItemFields, type ItemFormValues } from '../../../domain/itemForm';
import { DiscardGuard } from '../../components/DiscardGuard';
import { SubmitControls } from '../../components/SubmitControls';
import { Notice, Screen, StackHeader, StickyFooter } from '../../components/ui';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import type { RequestOutcome } from '../../hooks/useRequest';
import type { ToastContent } from '../../store/slices/toast';
import { ItemFormFields } from './ItemFormFields';

interface ItemFormProps {
  form: UseFormReturn<ItemFormValues, unknown, ItemFields>;
  projectId: string;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Why the form cannot be saved even with a connection. */
  blocker?: string;
  isBusy: boolean;
  failure: Failure | null;
  /** The result of a successful save is its toast. */
  onSave(fields: ItemFields): Promise<RequestOutcome<ToastContent>>;
  /** Shown above the fields. */
  children: ReactNode;
}

function findFailedField(failure: Failure | null) {
  return ITEM_FIELD_NAMES.find(name => name === failure?.field);
}

/** The screen that creating and editing share. It closes after a successful save. */
export function ItemForm({
  form,
  projectId,
  title,
  subtitle,
  submitLabel,
  blocker,
  isBusy,
  failure,
  onSave,
  children,
}: ItemFormProps) {
  const navigation = useNavigation();
  const { isSavedRef, closeAfterSave } = useCloseAfterSave();
  // `formState.isDirty` turns false when `values` change, even though the edits are kept.
  const isDirty = !isEmptyObject(form.formState.dirtyFields);

  const submitForm = form.handleSubmit(async fields => {
    const outcome = await onSave(fields);
    if (outcome.isSuccess) {
      closeAfterSave(outcome.result);
      return;
    }
    const failedField = findFailedField(outcome.failure);
    if (failedField) {
      form.setError(failedField, { message: outcome.failure?.message });
    }
  });

  return (
    <Screen
      isScrollable
      header={<StackHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <StickyFooter>
          <Notice kind="warning" message={blocker} />
          <SubmitControls
            label={submitLabel}
            isBusy={isBusy}
            isDisabled={Boolean(blocker)}
            failure={blocker || findFailedField(failure) ? null : failure}
            onSubmit={submitForm}
          />
        </StickyFooter>
      }
    >
      {children}
      <ItemFormFields form={form} projectId={projectId} />
      <DiscardGuard isDirty={isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
