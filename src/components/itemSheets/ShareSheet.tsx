import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { getSoleRecipientId } from '../../../domain/handOver';
import { LIMITS } from '../../../domain/limits';
import { itemInputs } from '../../../domain/operations/items';
import { getFirstName } from '../../../domain/people';
import { useOperation } from '../../hooks/useOperation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectUserName } from '../../store/selectors/directory';
import { selectShareRecipients } from '../../store/selectors/recipients';
import { toastShown } from '../../store/slices/toast';
import { MemberPicker } from '../MemberPicker';
import { FormTextField } from '../ui';
import { RecipientFormSheet } from './RecipientFormSheet';
import type { ItemSheetProps } from './types';
import { usePreselectedField } from './usePreselectedField';

const formSchema = itemInputs.shareItem.omit({ itemId: true });

/** "Leo", "Leo and Maya" or "3 people". */
function selectRecipientText(state: RootState, userIds: string[]): string {
  return userIds.length > 2
    ? `${userIds.length} people`
    : userIds.map(userId => getFirstName(selectUserName(state, userId))).join(' and ');
}

export function ShareSheet(props: ItemSheetProps) {
  const { item, onClose } = props;
  const dispatch = useAppDispatch();
  const recipients = useAppSelector(state => selectShareRecipients(state, item));
  const { submitOperation, isBusy, failure } = useOperation('shareItem');

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { toUserIds: [], message: '' },
  });
  const recipientField = usePreselectedField(
    control,
    'toUserIds',
    compact([getSoleRecipientId(recipients)]),
  );
  const recipientText = useAppSelector(state => selectRecipientText(state, recipientField.value));

  const shareItem = handleSubmit(async values => {
    const outcome = await submitOperation({ ...values, itemId: item.id });
    if (outcome.isSuccess) {
      dispatch(toastShown({ message: `${item.key} shared with ${recipientText}` }));
      onClose();
    }
  });

  return (
    <RecipientFormSheet
      {...props}
      action="share"
      hasRecipients={recipients.length > 0}
      isDirty={Boolean(formState.dirtyFields.message)}
      isBusy={isBusy}
      failure={failure}
      submitLabel={recipientText ? `Share with ${recipientText}` : 'Share'}
      onSubmit={() => {
        recipientField.commitValue();
        shareItem();
      }}
    >
      <MemberPicker
        label="Share with"
        isMultiple
        users={recipients}
        selectedIds={recipientField.value}
        // Drops anyone who left the project after being selected, and so has no row to untick.
        onChange={userIds =>
          recipientField.changeValue(userIds.filter(id => recipients.some(user => user.id === id)))
        }
        error={formState.errors.toUserIds?.message}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="What would you like their view on?"
        isOptional
        multiline
        minLines={2}
        limit={LIMITS.noteLength}
      />
    </RecipientFormSheet>
  );
}
