import { memo } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import type { ItemFields, ItemFormValues } from '../../../domain/itemForm';
import { ITEM_TYPE_LABELS, PRIORITY_LABELS } from '../../../domain/labels';
import { LIMITS } from '../../../domain/limits';
import { ITEM_TYPES, PRIORITIES } from '../../../domain/models';
import { ITEM_TYPE_ICONS, PRIORITY_APPEARANCE } from '../../components/itemAppearance';
import { FormTextField } from '../../components/ui';
import { AssigneeField } from './AssigneeField';
import { ChipField } from './ChipField';
import { DueDateField } from './DueDateField';

const TYPE_OPTIONS = ITEM_TYPES.map(value => ({
  value,
  label: ITEM_TYPE_LABELS[value],
  icon: ITEM_TYPE_ICONS[value],
}));
const PRIORITY_OPTIONS = PRIORITIES.map(value => ({
  value,
  label: PRIORITY_LABELS[value],
  icon: PRIORITY_APPEARANCE[value].icon,
}));

interface ItemFormFieldsProps {
  form: UseFormReturn<ItemFormValues, unknown, ItemFields>;
  projectId: string;
}

export const ItemFormFields = memo(function ItemFormFieldsView({
  form,
  projectId,
}: ItemFormFieldsProps) {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs to be done?"
        limit={LIMITS.titleLength}
        autoFocus={form.getValues('title') === ''}
        multiline
        minLines={1}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Details and links"
        limit={LIMITS.descriptionLength}
        isOptional
        multiline
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <AssigneeField
            ref={ref}
            projectId={projectId}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ChipField label="Type" options={TYPE_OPTIONS} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({ field: { value, onChange } }) => (
          <ChipField
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange } }) => (
          <DueDateField value={value} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="estimateHours"
        label="Estimate in hours"
        placeholder="For example 2.5"
        inputMode="decimal"
        isOptional
      />
    </>
  );
});
