import { z } from 'zod';
import { displayNameField, emailField, passwordField, verificationCodeField } from '../fields';

/** The hourly and daily limits are per address, and count sign-up and reset codes together. */
export const CODE_LIMITS = {
  lifetimeMinutes: 10,
  resendDelaySeconds: 60,
  mailsPerHour: 10,
  wrongTriesPerCode: 5,
  wrongTriesPerDay: 10,
} as const;

/** Code mail per clock hour, whatever the addresses. Anyone can request it without signing in. */
export const CODE_MAIL_QUOTAS = {
  /** An office shares one IP address, and its whole invitation list can sign up at once. */
  perNetwork: 500,
  perDeployment: 5000,
} as const;

export const accountInputs = {
  /**
   * Creates an unverified account and mails its code. Calling it again resends the code. An address
   * that has a verified account gets the same reply, and a mail that says to sign in.
   */
  signUp: z.strictObject({
    displayName: displayNameField,
    email: emailField,
    password: passwordField,
  }),
  /** Mails a new code to the caller, who is signed in with an unverified account's password. */
  resendCode: z.strictObject({}),
  /** A code works once. After a lost reply, repeat the `clientId` to get a token again. */
  verifyEmail: z.strictObject({
    email: emailField,
    code: verificationCodeField,
    password: passwordField,
    /** Defaults to the name of the latest sign-up with this address. Send it whenever it is known. */
    displayName: displayNameField.optional(),
  }),
  /** Exchanges a password sign-in for a custom token. */
  issueToken: z.strictObject({}),
  /** An unknown address gets the same reply, and a mail that says it has no account. */
  requestPasswordReset: z.strictObject({ email: emailField }),
  /** Ends every earlier sign-in. After a lost reply, repeat the `clientId`. */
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
