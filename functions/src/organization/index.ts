import { createCallable } from '../core/callable';
import { configuredMailService, MAIL_SECRETS } from '../mail/configuredMailService';
import { createOrganizationHandlers } from './handlers';

export const organization = createCallable(createOrganizationHandlers(configuredMailService), {
  secrets: MAIL_SECRETS,
  // A full list of invitations on a slow mail server can exceed the default of 60 seconds.
  timeoutSeconds: 180,
});
