import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { parseEmailList } from '../../../../domain/emailList';
import { LIMITS } from '../../../../domain/limits';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FailureNotice } from '../../../components/FailureNotice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Button, FormTextField } from '../../../components/ui';
import { useOperation } from '../../../hooks/useOperation';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store/selectors/device';
import { inviteFormSchema } from './inviteFormSchema';
import { InviteLayout } from './InviteLayout';
import type { InvitationBatch } from './InviteResults';
import { ProjectChecklist } from './ProjectChecklist';
import { RolePicker } from './RolePicker';

interface InviteFormProps {
  initialProjectIds: string[];
  onSent(batch: InvitationBatch): void;
}

export function InviteForm({ initialProjectIds, onSent }: InviteFormProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const { submitOperation, isBusy, failure } = useOperation('inviteMembers');
  const isSavedRef = useRef(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { emails: '', role: 'member' as const, projectIds: initialProjectIds },
  });
  const emailText = useWatch({ control, name: 'emails' });
  const emailCount = useMemo(() => parseEmailList(emailText).emails.length, [emailText]);

  const submitForm = handleSubmit(async input => {
    const outcome = await submitOperation(input);
    if (outcome.isSuccess) {
      isSavedRef.current = true;
      onSent({ input, results: outcome.result.results });
    }
  });

  const footer = (
    <>
      <OfflineNotice message="Inviting people needs a connection." />
      {isOnline && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button
        label={emailCount > 1 ? `Send ${emailCount} invitations` : 'Send invitation'}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
  return (
    <InviteLayout footer={footer}>
      <FormTextField
        control={control}
        name="emails"
        label="E-mail addresses"
        placeholder="name@company.com"
        hint={`Type one, or paste up to ${LIMITS.addressesPerInvitation} from an e-mail or a spreadsheet.`}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="projectIds"
        render={({ field }) => (
          <ProjectChecklist selectedIds={field.value} onChange={field.onChange} />
        )}
      />
      <DiscardGuard isDirty={emailText.trim() !== ''} isSavedRef={isSavedRef} />
    </InviteLayout>
  );
}
