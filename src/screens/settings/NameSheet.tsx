import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameField } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { Button, FormTextField, Sheet } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../hooks/useStore';
import { coalescedWritesQueued } from '../../store/slices/coalescedWrites';

const nameSchema = z.object({ displayName: displayNameField });

export function NameSheet({ isVisible, onClose }: { isVisible: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const form = useForm({
    resolver: zodResolver(nameSchema),
    values: { displayName: profile.displayName },
  });

  const submitForm = form.handleSubmit(({ displayName }) => {
    dispatch(coalescedWritesQueued([{ kind: 'displayName', value: displayName }]));
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Your name"
      isDirty={form.formState.isDirty}
      footer={<Button label="Save name" onPress={submitForm} />}
      onClose={onClose}
      onHidden={() => form.reset()}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Colleagues see it on items, comments and chats."
        limit={LIMITS.displayNameLength}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
