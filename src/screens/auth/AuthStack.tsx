import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { renderGuardedScreen } from '../../navigation/renderGuardedScreen';
import { useStackOptions } from '../../navigation/useStackOptions';
import type { UnverifiedAccount } from '../../usecases/resendSignUpCode';
import type { AuthRoutes } from './authRoutes';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack() {
  // Component state, so that the password enters neither the store nor the navigation state.
  const [account, setAccount] = useState<UnverifiedAccount | null>(null);

  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderGuardedScreen}>
      <Stack.Screen name="SignIn">
        {props => <SignInScreen {...props} onUnverifiedAccount={setAccount} />}
      </Stack.Screen>
      <Stack.Screen name="SignUp">
        {props => <SignUpScreen {...props} onUnverifiedAccount={setAccount} />}
      </Stack.Screen>
      <Stack.Screen name="VerifyEmail">
        {props => account && <VerifyEmailScreen {...props} account={account} />}
      </Stack.Screen>
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
