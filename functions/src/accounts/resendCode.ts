import { AppError, parseInput } from '../../../domain/errors';
import { emailField } from '../../../domain/fields';
import type { Handler } from '../core/handlers';
import type { MailService } from '../mail/MailService';
import { createSignUpCodeMail } from './accountMail';
import { findAuthAccount } from './authAccounts';
import { issueCode } from './codes/issueCode';
import { findUserByEmail } from './findUserByEmail';
import { requirePasswordSignIn } from './requirePasswordSignIn';

export function createResendCodeHandler(mailService: MailService): Handler<'resendCode'> {
  return async (_input, context) => {
    const { uid } = requirePasswordSignIn(context.signIn);
    const account = await findAuthAccount({ uid });
    if (!account) {
      throw new AppError('unauthenticated');
    }
    const email = parseInput(emailField, account.email);
    if (await findUserByEmail(email)) {
      throw new AppError('forbidden', 'This account is already verified. Sign in again.');
    }

    await issueCode({ email, purpose: 'signUp' }, context, code =>
      mailService.send(createSignUpCodeMail(email, code)),
    );
    return null;
  };
}
