import type { AreaHandlers } from '../core/handlers';
import type { MailService } from '../mail/MailService';
import { deleteAccount } from './deleteAccount';
import { issueToken } from './issueToken';
import { createRequestPasswordResetHandler } from './requestPasswordReset';
import { createResendCodeHandler } from './resendCode';
import { resetPassword } from './resetPassword';
import { createSignUpHandler } from './signUp';
import { verifyEmail } from './verifyEmail';

export function createAccountHandlers(mailService: MailService): AreaHandlers<'accounts'> {
  return {
    signUp: createSignUpHandler(mailService),
    resendCode: createResendCodeHandler(mailService),
    verifyEmail,
    issueToken,
    requestPasswordReset: createRequestPasswordResetHandler(mailService),
    resetPassword,
    deleteAccount,
  };
}
