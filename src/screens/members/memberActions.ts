import { ROLES, type Role, type User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { ROLE_PHRASES } from '../../components/roleAppearance';
import type { IconName } from '../../components/ui';
import type { MenuAction } from './OperationMenu';

const ROLE_ICONS: Record<Role, IconName> = {
  member: 'person-outline',
  lead: 'flag-outline',
  admin: 'shield-checkmark-outline',
};

const ROLE_CONSEQUENCES: Record<Role, string> = {
  member: 'A member works on items, sees only the projects they belong to, and leads none of them.',
  lead: 'A lead creates projects and manages the ones they lead. They see only the projects they belong to.',
  admin:
    'An admin manages every project, invites and deactivates people, and changes anyone’s role.',
};

function createRoleAction({ id, displayName }: User, role: Role, isSelf: boolean): MenuAction {
  const phrase = ROLE_PHRASES[role];
  return {
    label: `Make ${role}`,
    icon: ROLE_ICONS[role],
    prompt: {
      operation: { name: 'changeRole', input: { userId: id, role } },
      title: `Make ${isSelf ? 'yourself' : displayName} ${phrase}?`,
      message: isSelf
        ? `${ROLE_CONSEQUENCES[role]} Only another admin can undo this.`
        : ROLE_CONSEQUENCES[role],
      confirmLabel: `Make ${role}`,
      isDanger: isSelf,
      successMessage: `${isSelf ? 'You are' : `${displayName} is`} now ${phrase}`,
    },
  };
}

function createDeactivateAction({ id, displayName }: User): MenuAction {
  return {
    label: 'Deactivate',
    icon: 'ban-outline',
    isDanger: true,
    prompt: {
      operation: { name: 'setUserActive', input: { userId: id, active: false } },
      title: `Deactivate ${displayName}?`,
      message:
        'They are signed out at once and cannot sign in. Their items stay assigned to them, and leads see those as “Unassigned (inactive)”. You can reactivate them later.',
      confirmLabel: 'Deactivate',
      isDanger: true,
      successMessage: `${displayName} was deactivated`,
    },
  };
}

function createReactivateAction({ id, displayName, role }: User): MenuAction {
  return {
    label: 'Reactivate',
    icon: 'refresh-outline',
    prompt: {
      operation: { name: 'setUserActive', input: { userId: id, active: true } },
      title: `Reactivate ${displayName}?`,
      message: `They can sign in again as ${ROLE_PHRASES[role]}, with their projects and items.`,
      confirmLabel: 'Reactivate',
      successMessage: `${displayName} was reactivated`,
    },
  };
}

/** What the admin `adminId` can do to `member`, given all `users` of the organization. */
export function getMemberActions(member: User, adminId: string, users: User[]): MenuAction[] {
  const isSelf = member.id === adminId;
  const roleActions = ROLES.filter(role => role !== member.role).map(role =>
    createRoleAction(member, role, isSelf),
  );
  if (!isSelf) {
    return member.active
      ? [...roleActions, createDeactivateAction(member)]
      : [createReactivateAction(member), ...roleActions];
  }

  const hasOtherAdmin = users.some(user => user.id !== adminId && user.active && isAdmin(user));
  const disabledReason = hasOtherAdmin ? undefined : 'Make someone else an admin first';
  return roleActions.map(action => ({ ...action, disabledReason }));
}
