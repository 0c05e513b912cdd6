import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import { organizationInputs } from '../../../domain/operations/organization';
import { FailureNotice } from '../../components/FailureNotice';
import { FormCard } from '../../components/FormCard';
import { Button, FormTextField } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/device';

export function CreateOrganizationForm({ onEdit }: { onEdit(): void }) {
  const isOnline = useAppSelector(selectIsOnline);
  const { submitOperation, isBusy, failure } = useOperation('createOrganization');
  const form = useForm({
    resolver: zodResolver(organizationInputs.createOrganization),
    defaultValues: { name: '' },
  });
  const submitForm = form.handleSubmit(input => submitOperation(input));

  return (
    <FormCard>
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        placeholder="Your company or team"
        limit={LIMITS.organizationNameLength}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="go"
        onChangeText={onEdit}
        onSubmitEditing={() => submitForm()}
      />
      {isOnline && <FailureNotice failure={failure} onRetry={submitForm} />}
      <Button
        label="Create organization"
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </FormCard>
  );
}
