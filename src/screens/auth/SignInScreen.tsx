import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailField } from '../../../domain/fields';
import { FailureNotice } from '../../components/FailureNotice';
import { FormCard } from '../../components/FormCard';
import { HeroScreen } from '../../components/HeroScreen';
import { Button, FormTextField, Notice } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { createThemedStyles } from '../../theme';
import type { UnverifiedAccount } from '../../usecases/resendSignUpCode';
import { signIn } from '../../usecases/signIn';
import type { AuthScreenProps } from './authRoutes';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from './inputProps';
import { PromptLink } from './PromptLink';
import { SessionEndNotice } from './SessionEndNotice';

const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password.'),
});

interface SignInScreenProps extends AuthScreenProps<'SignIn'> {
  onUnverifiedAccount(account: UnverifiedAccount): void;
}

export function SignInScreen({ navigation, onUnverifiedAccount }: SignInScreenProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { runRequest, isBusy, failure, clearFailure } = useRequest();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = form.handleSubmit(({ email, password }) =>
    runRequest(() => dispatch(signIn(email, password))),
  );
  const openCodeScreen = form.handleSubmit(account => {
    onUnverifiedAccount(account);
    navigation.navigate('VerifyEmail', {});
  });
  const hasWrongCredentials = failure?.reason === 'wrongCredentials';

  return (
    <HeroScreen title="Intray" subtitle="Your team’s work, wherever you are">
      {!form.formState.isSubmitted && <SessionEndNotice />}
      <FormCard>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="email"
          onChangeText={clearFailure}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          error={hasWrongCredentials ? failure.message : undefined}
          onChangeText={clearFailure}
          onSubmitEditing={() => submitForm()}
        />
        {failure?.reason === 'unverified' ? (
          <Notice
            kind="warning"
            message={failure.message}
            action={{ label: 'Enter the code', onPress: openCodeScreen }}
          />
        ) : (
          <FailureNotice failure={hasWrongCredentials ? null : failure} onRetry={submitForm} />
        )}
        <Button label="Sign in" isBusy={isBusy} onPress={submitForm} />
        <Button
          variant="text"
          label="Forgot password?"
          style={styles.forgotPassword}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </FormCard>
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </HeroScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  forgotPassword: { marginTop: -spacing.md, marginBottom: -spacing.md },
}));
