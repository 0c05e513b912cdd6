import type { Handler } from '../core/handlers';
import type { MailService } from '../mail/MailService';
import { createNoAccountMail, createResetCodeMail } from './accountMail';
import { issueCode } from './codes/issueCode';
import { findUserByEmail } from './findUserByEmail';

/**
 * An unknown address also gets a stored code and a mail, so that neither rate limits, mail failures
 * nor response times reveal whether it has an account.
 */
export function createRequestPasswordResetHandler(
  mailService: MailService,
): Handler<'requestPasswordReset'> {
  return async ({ email }, context) => {
    await issueCode({ email, purpose: 'passwordReset' }, context, async code => {
      const user = await findUserByEmail(email);
      await mailService.send(user ? createResetCodeMail(email, code) : createNoAccountMail(email));
    });
    return null;
  };
}
