import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import { accountInputs } from '../../../domain/operations/accounts';
import { FormCard } from '../../components/FormCard';
import { HeroScreen } from '../../components/HeroScreen';
import { Button, FormTextField } from '../../components/ui';
import { useOperation } from '../../hooks/useOperation';
import type { UnverifiedAccount } from '../../usecases/resendSignUpCode';
import type { AuthScreenProps } from './authRoutes';
import { CodeRequestFailure } from './CodeRequestFailure';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';
import { PromptLink } from './PromptLink';

interface SignUpScreenProps extends AuthScreenProps<'SignUp'> {
  onUnverifiedAccount(account: UnverifiedAccount): void;
}

export function SignUpScreen({ navigation, route, onUnverifiedAccount }: SignUpScreenProps) {
  const { submitOperation, isBusy, failure, clearFailure } = useOperation('signUp');
  const form = useForm({
    resolver: zodResolver(accountInputs.signUp),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });

  const openCodeScreen = (account: UnverifiedAccount, codeSentAt?: number) => {
    onUnverifiedAccount(account);
    navigation.navigate('VerifyEmail', { codeSentAt });
  };
  const submitForm = form.handleSubmit(async account => {
    if ((await submitOperation(account)).isSuccess) {
      openCodeScreen(account, Date.now());
    }
  });

  return (
    <HeroScreen
      icon="person-add-outline"
      title="Create an account"
      subtitle="Invited to a team? Use the address that the invitation went to."
      onBack={navigation.goBack}
    >
      <FormCard>
        <FormTextField
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="displayName"
          label="Name"
          placeholder="As your colleagues know you"
          limit={LIMITS.displayNameLength}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="email"
          onChangeText={clearFailure}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={() => submitForm()}
        />
        <CodeRequestFailure
          failure={failure}
          onRetry={submitForm}
          onEnterCode={form.handleSubmit(account => openCodeScreen(account))}
        />
        <Button label="Create account" isBusy={isBusy} onPress={submitForm} />
      </FormCard>
      <PromptLink prompt="Have an account?" label="Sign in" onPress={navigation.popToTop} />
    </HeroScreen>
  );
}
