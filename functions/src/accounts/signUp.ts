import { auth } from '../core/firebase';
import type { Handler } from '../core/handlers';
import type { MailService } from '../mail/MailService';
import { createAccountExistsMail, createSignUpCodeMail } from './accountMail';
import { deleteAuthAccount, findAuthAccount } from './authAccounts';
import { issueCode } from './codes/issueCode';
import { findUserByEmail } from './findUserByEmail';

export function createSignUpHandler(mailService: MailService): Handler<'signUp'> {
  return async ({ displayName, email, password }, context) => {
    await issueCode({ email, purpose: 'signUp' }, context, async code => {
      // `verifyEmail` writes the user document before the Auth account. Reading them in the
      // opposite order ensures that a concurrently verified account is never deleted.
      const previousAccount = await findAuthAccount({ email });
      if (await findUserByEmail(email)) {
        await mailService.send(createAccountExistsMail(email));
        return;
      }

      if (previousAccount) {
        await deleteAuthAccount(previousAccount.uid);
      }
      await auth.createUser({ displayName, email, password });
      await mailService.send(createSignUpCodeMail(email, code));
    });
    return null;
  };
}
