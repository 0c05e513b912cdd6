import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  /** `codeSentAt` is in epoch milliseconds, and absent when the code was mailed earlier. */
  VerifyEmail: { codeSentAt?: number };
  ForgotPassword: { email: string };
  ResetPassword: { email: string; codeSentAt?: number };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
