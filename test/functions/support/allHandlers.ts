import { createAccountHandlers } from '../../../functions/src/accounts/handlers';
import { itemHandlers } from '../../../functions/src/items/handlers';
import type { MailService } from '../../../functions/src/mail/MailService';
import { createOrganizationHandlers } from '../../../functions/src/organization/handlers';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { queryHandlers } from '../../../functions/src/queries/handlers';

export function createAllHandlers(mailService: MailService) {
  return {
    ...createAccountHandlers(mailService),
    ...createOrganizationHandlers(mailService),
    ...projectHandlers,
    ...itemHandlers,
    ...queryHandlers,
  };
}
