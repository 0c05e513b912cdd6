import { z } from 'zod';
import { displayNameField, emailField, passwordField, verificationCodeField } from '../fields';

export const accountInputs = {
  /** Creates an unverified account and mails its code. Calling it again resends the code. */
  signUp: z.strictObject({
    displayName: displayNameField,
    email: emailField,
    password: passwordField,
  }),
  /** Mails a new code to the caller, who is signed in with an unverified account's password. */
  resendCode: z.strictObject({}),
  verifyEmail: z.strictObject({
    email: emailField,
    code: verificationCodeField,
    password: passwordField,
    /** Defaults to the name given at sign-up. */
    displayName: displayNameField.optional(),
  }),
  /** Exchanges a password sign-in for a custom token. */
  issueToken: z.strictObject({}),
  requestPasswordReset: z.strictObject({ email: emailField }),
  resetPassword: z.strictObject({
    email: emailField,
    code: verificationCodeField,
    password: passwordField,
  }),
  /** The only member of an organization must confirm with `deleteOrganization: true`. */
  deleteAccount: z.strictObject({ deleteOrganization: z.boolean() }),
};

interface TokenResult {
  customToken: string;
}

export interface AccountResults {
  signUp: null;
  resendCode: null;
  verifyEmail: TokenResult;
  issueToken: TokenResult;
  requestPasswordReset: null;
  resetPassword: TokenResult;
  deleteAccount: null;
}
