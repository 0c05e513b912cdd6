import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { accountInputs } from '../../../domain/operations/accounts';
import { FailureNotice } from '../../components/FailureNotice';
import { FormCard } from '../../components/FormCard';
import { HeroScreen } from '../../components/HeroScreen';
import { Button, FormTextField } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { runOperation } from '../../usecases/runOperation';
import type { AuthScreenProps } from './authRoutes';
import { CodeField } from './CodeField';
import { CodeInstructions } from './CodeInstructions';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';
import { ResendCodeButton } from './ResendCodeButton';
import { useCodeSignIn } from './useCodeSignIn';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { email, codeSentAt } = route.params;
  const dispatch = useAppDispatch();
  const { submitCode, isBusy, codeError, requestFailure, clearFailure } =
    useCodeSignIn('resetPassword');
  const form = useForm({
    resolver: zodResolver(accountInputs.resetPassword),
    defaultValues: { email, code: '', password: '' },
  });

  const submitForm = form.handleSubmit(input => submitCode(input));
  const clearCode = () => {
    form.resetField('code');
    clearFailure();
  };

  return (
    <HeroScreen
      icon="lock-closed-outline"
      title="Choose a new password"
      subtitle={<CodeInstructions email={email} />}
      onBack={navigation.goBack}
    >
      <FormCard>
        <CodeField
          control={form.control}
          name="code"
          error={codeError}
          onEdit={clearFailure}
          onComplete={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label="New password"
          hint={`${NEW_PASSWORD_INPUT_PROPS.hint} Your other devices will be signed out.`}
          onSubmitEditing={() => submitForm()}
        />
        <FailureNotice failure={requestFailure} onRetry={submitForm} />
        <Button label="Save and sign in" isBusy={isBusy} onPress={submitForm} />
      </FormCard>
      <ResendCodeButton
        codeSentAt={codeSentAt}
        sendCode={() => dispatch(runOperation('requestPasswordReset', { email }))}
        onSent={clearCode}
      />
    </HeroScreen>
  );
}
