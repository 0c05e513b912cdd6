import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getDefaultRouteStateId, getSoleRecipientId } from '../../../domain/handOver';
import { LIMITS } from '../../../domain/limits';
import { itemInputs } from '../../../domain/operations/items';
import { getFirstName } from '../../../domain/people';
import { useOperation } from '../../hooks/useOperation';
import { useSeenVersion } from '../../hooks/useSeenVersion';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserName } from '../../store/selectors/directory';
import { selectHandOverRecipients } from '../../store/selectors/recipients';
import { toastShown } from '../../store/slices/toast';
import { MemberPicker } from '../MemberPicker';
import { Chooser, FormTextField } from '../ui';
import { RecipientFormSheet } from './RecipientFormSheet';
import type { ItemSheetProps } from './types';
import { usePreselectedField } from './usePreselectedField';

const formSchema = itemInputs.routeItem.omit({ itemId: true, version: true });

/** Stands for a null `stateId` in the chooser. No id starts with an underscore. */
const KEEP_STATE_VALUE = '_keep';

export function RouteSheet(props: ItemSheetProps) {
  const { item, project, onClose } = props;
  const dispatch = useAppDispatch();
  const recipients = useAppSelector(state => selectHandOverRecipients(state, item));
  const { submitOperation, isBusy, failure } = useOperation('routeItem');
  const { getVersion } = useSeenVersion(item, failure);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { toUserId: '', stateId: null, note: '' },
  });
  const recipientField = usePreselectedField(
    control,
    'toUserId',
    getSoleRecipientId(recipients) ?? '',
  );
  const stateField = usePreselectedField(control, 'stateId', getDefaultRouteStateId(item, project));
  const recipientName = useAppSelector(state => selectUserName(state, recipientField.value));

  const stateOptions = project.states.flatMap(({ id, name, category }) => {
    if (id === item.stateId && id !== stateField.value) {
      return { value: KEEP_STATE_VALUE, label: `Keep as ${name}` };
    }
    return category === 'rejected' ? [] : { value: id, label: name };
  });

  const routeItem = handleSubmit(async values => {
    const outcome = await submitOperation({ ...values, itemId: item.id, version: getVersion() });
    if (outcome.isSuccess) {
      dispatch(toastShown({ message: `${item.key} routed to ${recipientName}` }));
      onClose();
    }
  });

  return (
    <RecipientFormSheet
      {...props}
      action="route"
      hasRecipients={recipients.length > 0}
      isDirty={Boolean(formState.dirtyFields.note)}
      isBusy={isBusy}
      failure={failure}
      submitLabel={recipientField.value ? `Route to ${getFirstName(recipientName)}` : 'Route'}
      onSubmit={() => {
        recipientField.commitValue();
        stateField.commitValue();
        routeItem();
      }}
    >
      <MemberPicker
        label="Route to"
        users={recipients}
        selectedIds={[recipientField.value]}
        onChange={([userId = '']) => recipientField.changeValue(userId)}
        error={formState.errors.toUserId?.message}
      />
      <Chooser
        label="Next state"
        isOptional
        options={stateOptions}
        value={stateField.value ?? KEEP_STATE_VALUE}
        onChange={value => stateField.changeValue(value === KEEP_STATE_VALUE ? null : value)}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What should they do next?"
        isOptional
        multiline
        minLines={2}
        limit={LIMITS.noteLength}
      />
    </RecipientFormSheet>
  );
}
