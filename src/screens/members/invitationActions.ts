import type { Invitation } from '../../../domain/models';
import { INVITATION_LIMITS } from '../../../domain/operations/organization';
import type { MenuAction } from './OperationMenu';

export function getInvitationActions({ id, email }: Invitation): MenuAction[] {
  const input = { invitationId: id };
  return [
    {
      label: 'Resend',
      icon: 'paper-plane-outline',
      prompt: {
        operation: { name: 'resendInvitation', input },
        title: 'Resend this invitation?',
        message: `${email} gets a new e-mail, and ${INVITATION_LIMITS.lifetimeDays} days to join.`,
        confirmLabel: 'Resend',
        successMessage: 'Invitation sent again',
      },
    },
    {
      label: 'Revoke',
      icon: 'close-circle-outline',
      isDanger: true,
      prompt: {
        operation: { name: 'revokeInvitation', input },
        title: 'Revoke this invitation?',
        message: `${email} cannot join unless you invite them again.`,
        confirmLabel: 'Revoke',
        isDanger: true,
        successMessage: 'Invitation revoked',
      },
    },
  ];
}
