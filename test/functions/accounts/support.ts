import { findUserByEmail } from '../../../functions/src/accounts/findUserByEmail';
import { createAccountHandlers } from '../../../functions/src/accounts/handlers';
import { createProfile } from '../../support/team';
import { createFakeMailService } from '../mail/fakeMailService';
import { createOperationCaller, type CallOptions } from '../support/callOperation';

export const MINUTE_MS = 60_000;

export const mailService = createFakeMailService();
export const callOperation = createOperationCaller(createAccountHandlers(mailService));

export function getLatestCode(email: string): string {
  return /\d{6}/.exec(mailService.listMail(email).at(-1)!.text)![0];
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the input that verifies the new account. */
export async function signUp(profile = createProfile(), options?: CallOptions) {
  await callOperation(null, 'signUp', profile, options);
  return { email: profile.email, password: profile.password, code: getLatestCode(profile.email) };
}

export async function createVerifiedUser(profile = createProfile()) {
  await callOperation(null, 'verifyEmail', await signUp(profile));
  return (await findUserByEmail(profile.email))!;
}
