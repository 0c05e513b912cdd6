import { createCallable } from '../core/callable';
import { configuredMailService, MAIL_SECRETS } from '../mail/configuredMailService';
import { createAccountHandlers } from './handlers';

export const accounts = createCallable(createAccountHandlers(configuredMailService), {
  secrets: MAIL_SECRETS,
});
