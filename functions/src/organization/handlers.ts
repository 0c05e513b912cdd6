import type { AreaHandlers } from '../core/handlers';
import type { MailService } from '../mail/MailService';
import { changeRole } from './changeRole';
import { createOrganization } from './createOrganization';
import { acceptInvitation } from './invitations/acceptInvitation';
import { createInviteMembersHandler } from './invitations/inviteMembers';
import { createResendInvitationHandler } from './invitations/resendInvitation';
import { revokeInvitation } from './invitations/revokeInvitation';
import { setUserActive } from './setUserActive';
import { setWeekStart } from './setWeekStart';

export function createOrganizationHandlers(mailService: MailService): AreaHandlers<'organization'> {
  return {
    createOrganization,
    setWeekStart,
    inviteMembers: createInviteMembersHandler(mailService),
    resendInvitation: createResendInvitationHandler(mailService),
    revokeInvitation,
    acceptInvitation,
    changeRole,
    setUserActive,
  };
}
