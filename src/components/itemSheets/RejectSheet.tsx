import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getDefaultRejectRecipientId } from '../../../domain/handOver';
import { LIMITS } from '../../../domain/limits';
import { itemInputs } from '../../../domain/operations/items';
import { getFirstName } from '../../../domain/people';
import { getRejectedState } from '../../../domain/workflow';
import { useOperation } from '../../hooks/useOperation';
import { useSeenVersion } from '../../hooks/useSeenVersion';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserName } from '../../store/selectors/directory';
import { selectHandOverRecipients } from '../../store/selectors/recipients';
import { toastShown } from '../../store/slices/toast';
import { MemberPicker } from '../MemberPicker';
import { FormTextField } from '../ui';
import { RecipientFormSheet } from './RecipientFormSheet';
import type { ItemSheetProps } from './types';
import { usePreselectedField } from './usePreselectedField';

const formSchema = itemInputs.rejectItem.omit({ itemId: true, version: true });

export function RejectSheet(props: ItemSheetProps) {
  const { item, project, onClose } = props;
  const dispatch = useAppDispatch();
  const recipients = useAppSelector(state => selectHandOverRecipients(state, item));
  const { submitOperation, isBusy, failure } = useOperation('rejectItem');
  const { getVersion } = useSeenVersion(item, failure);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { toUserId: '', reason: '' },
  });
  const recipientField = usePreselectedField(
    control,
    'toUserId',
    getDefaultRejectRecipientId(item, recipients) ?? '',
  );
  const recipientName = useAppSelector(state => selectUserName(state, recipientField.value));

  const rejectItem = handleSubmit(async values => {
    const outcome = await submitOperation({ ...values, itemId: item.id, version: getVersion() });
    if (outcome.isSuccess) {
      dispatch(toastShown({ message: `${item.key} rejected and returned to ${recipientName}` }));
      onClose();
    }
  });

  return (
    <RecipientFormSheet
      {...props}
      action="reject"
      hasRecipients={recipients.length > 0}
      isDirty={Boolean(formState.dirtyFields.reason)}
      isBusy={isBusy}
      failure={failure}
      submitLabel={recipientField.value ? `Reject to ${getFirstName(recipientName)}` : 'Reject'}
      onSubmit={() => {
        recipientField.commitValue();
        rejectItem();
      }}
    >
      <MemberPicker
        label="Return to"
        users={recipients}
        selectedIds={[recipientField.value]}
        onChange={([userId = '']) => recipientField.changeValue(userId)}
        error={formState.errors.toUserId?.message}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="What is missing or wrong?"
        hint={`The item moves to ${getRejectedState(project).name} and shows your reason.`}
        multiline
        minLines={2}
        limit={LIMITS.noteLength}
      />
    </RecipientFormSheet>
  );
}
