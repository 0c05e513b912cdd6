import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { CalendarDay } from '../../../../domain/calendar';
import { entryHoursTextField } from '../../../../domain/hours';
import { LIMITS } from '../../../../domain/limits';
import { formatCount } from '../../../../domain/text';
import type { SheetControls } from '../../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectItemActionBlocker } from '../../../store/selectors/itemRights';
import { deleteTimeEntry } from '../../../usecases/deleteTimeEntry';
import { saveTimeEntry } from '../../../usecases/saveTimeEntry';
import { ItemLabel } from '../../ItemLabel';
import { Button, ButtonRow, FormTextField, Notice, Sheet } from '../../ui';
import { EntryDateField } from './EntryDateField';
import { HoursField } from './HoursField';
import { useTimeForm } from './useTimeForm';
import type { TimeSheetSubject } from './useTimeSheetSubject';

/** Logs a time entry, edits one, or corrects one that was refused. */
export function TimeSheet({
  item,
  initialValues,
  timeEntryId,
  replacesId,
  ...visibility
}: TimeSheetSubject & SheetControls) {
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(state => selectItemActionBlocker(state, item.id, 'logTime'));
  const [writeId] = useState(() => createUuid());
  const [refusal, setRefusal] = useState<string>();

  const { control, handleSubmit, setValue, formState } = useTimeForm(initialValues, timeEntryId);
  const date = useController({ control, name: 'date' });
  const hours = useController({ control, name: 'hours' });
  const validHours = entryHoursTextField.safeParse(hours.field.value).data;
  const amountText = validHours ? formatCount(validHours, 'hour') : 'time';

  const changeDate = useCallback(
    (day: CalendarDay) => setValue('date', day, { shouldValidate: true }),
    [setValue],
  );
  const closeUnlessRefused = (message: string | null) =>
    message ? setRefusal(message) : visibility.onClose();

  const saveEntry = handleSubmit(values => {
    const write = timeEntryId
      ? ({ kind: 'updateTimeEntry', entryId: timeEntryId, ...values } as const)
      : ({ kind: 'logTime', ...values } as const);
    closeUnlessRefused(dispatch(saveTimeEntry(item, write, { id: writeId, replacesId })));
  });

  const deletableEntry =
    timeEntryId && initialValues && !replacesId ? { ...initialValues, id: timeEntryId } : null;

  return (
    <Sheet
      {...visibility}
      title={timeEntryId ? 'Edit time' : 'Log time'}
      subtitle={<ItemLabel itemKey={item.key} title={item.title} />}
      isDirty={Boolean(formState.dirtyFields.note)}
      footer={
        <>
          <Notice kind="error" message={blocker ?? refusal} />
          <ButtonRow>
            {deletableEntry && (
              <Button
                label="Delete entry"
                variant="secondary"
                tone="red"
                isDisabled={blocker !== null}
                onPress={() => closeUnlessRefused(dispatch(deleteTimeEntry(item, deletableEntry)))}
              />
            )}
            <Button
              label={`${timeEntryId ? 'Save' : 'Log'} ${amountText}`}
              isDisabled={blocker !== null}
              onPress={saveEntry}
            />
          </ButtonRow>
        </>
      }
    >
      <EntryDateField
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={changeDate}
      />
      <HoursField
        value={hours.field.value}
        error={hours.fieldState.error?.message}
        onChange={hours.field.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What did you work on?"
        isOptional
        multiline
        minLines={1}
        limit={LIMITS.noteLength}
      />
    </Sheet>
  );
}
