import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { accountInputs } from '../../../domain/operations/accounts';
import { FormCard } from '../../components/FormCard';
import { HeroScreen } from '../../components/HeroScreen';
import { Button, FormTextField } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import type { AuthScreenProps } from './authRoutes';
import { CodeRequestFailure } from './CodeRequestFailure';
import { EMAIL_INPUT_PROPS } from './inputProps';

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const { submitOperation, isBusy, failure, clearFailure } = useOperation('requestPasswordReset');
  const form = useForm({
    resolver: zodResolver(accountInputs.requestPasswordReset),
    defaultValues: { email: route.params.email },
  });

  const submitForm = form.handleSubmit(async ({ email }) => {
    if ((await submitOperation({ email })).isSuccess) {
      navigation.navigate('ResetPassword', { email, codeSentAt: Date.now() });
    }
  });
  const openCodeScreen = form.handleSubmit(({ email }) =>
    navigation.navigate('ResetPassword', { email }),
  );

  return (
    <HeroScreen
      icon="key-outline"
      title="Reset your password"
      subtitle="We will mail you a code, so that you can choose a new one."
      onBack={navigation.goBack}
    >
      <FormCard>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          autoFocus
          enterKeyHint="send"
          onChangeText={clearFailure}
          onSubmitEditing={() => submitForm()}
        />
        <CodeRequestFailure failure={failure} onRetry={submitForm} onEnterCode={openCodeScreen} />
        <Button label="Send code" isBusy={isBusy} onPress={submitForm} />
      </FormCard>
    </HeroScreen>
  );
}
