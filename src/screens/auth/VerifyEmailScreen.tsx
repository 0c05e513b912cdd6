import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { accountInputs } from '../../../domain/operations/accounts';
import { FailureNotice } from '../../components/FailureNotice';
import { FormCard } from '../../components/FormCard';
import { HeroScreen } from '../../components/HeroScreen';
import { Button } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { resendSignUpCode, type UnverifiedAccount } from '../../usecases/resendSignUpCode';
import type { AuthScreenProps } from './authRoutes';
import { CodeField } from './CodeField';
import { CodeInstructions } from './CodeInstructions';
import { PromptLink } from './PromptLink';
import { ResendCodeButton } from './ResendCodeButton';
import { useCodeSignIn } from './useCodeSignIn';

const codeSchema = accountInputs.verifyEmail.pick({ code: true });

interface VerifyEmailScreenProps extends AuthScreenProps<'VerifyEmail'> {
  account: UnverifiedAccount;
}

export function VerifyEmailScreen({ navigation, route, account }: VerifyEmailScreenProps) {
  const dispatch = useAppDispatch();
  const { submitCode, isBusy, codeError, requestFailure, clearFailure } =
    useCodeSignIn('verifyEmail');
  const form = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  const submitForm = form.handleSubmit(({ code }) => submitCode({ ...account, code }));
  const clearErrors = () => {
    form.clearErrors();
    clearFailure();
  };
  const clearCode = () => {
    form.reset();
    clearFailure();
  };

  return (
    <HeroScreen
      icon="mail-unread-outline"
      title="Check your e-mail"
      subtitle={<CodeInstructions email={account.email} />}
      onBack={navigation.goBack}
    >
      <FormCard>
        <CodeField
          control={form.control}
          name="code"
          error={codeError}
          onEdit={clearErrors}
          onComplete={submitForm}
        />
        <FailureNotice failure={requestFailure} onRetry={submitForm} />
        <Button label="Verify" isBusy={isBusy} onPress={submitForm} />
      </FormCard>
      <ResendCodeButton
        codeSentAt={route.params.codeSentAt}
        sendCode={() => dispatch(resendSignUpCode(account))}
        onSent={clearCode}
      />
      <PromptLink prompt="Already have an account?" label="Sign in" onPress={navigation.popToTop} />
    </HeroScreen>
  );
}
