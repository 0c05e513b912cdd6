import type { Project, User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import type { OperationPrompt } from '../../components/OperationDialog';

export function createArchivePrompt({ projectId, name }: Project): OperationPrompt {
  return {
    operation: { name: 'setProjectArchived', input: { projectId, archived: true } },
    title: `Archive ${name}?`,
    message:
      'Its items leave everyone’s inbox and become read-only. They can still be searched, and you can restore the project at any time.',
    confirmLabel: 'Archive',
    isDanger: true,
    successMessage: `${name} archived`,
  };
}

export function createRestorePrompt({ projectId, name }: Project): OperationPrompt {
  return {
    operation: { name: 'setProjectArchived', input: { projectId, archived: false } },
    title: `Restore ${name}?`,
    message: 'Its open items return to their assignees’ inboxes.',
    confirmLabel: 'Restore',
    successMessage: `${name} restored`,
  };
}

export function createMakeLeadPrompt(
  { projectId, name }: Project,
  { id, displayName }: User,
): OperationPrompt {
  return {
    operation: { name: 'setProjectLead', input: { projectId, userId: id, isLead: true } },
    title: `Make ${displayName} a lead?`,
    message: `A lead manages the items, members and workflow of ${name}.`,
    confirmLabel: 'Make lead',
    successMessage: `${displayName} now leads ${name}`,
  };
}

export function createRemoveLeadPrompt({ projectId, name }: Project, user: User): OperationPrompt {
  return {
    operation: { name: 'setProjectLead', input: { projectId, userId: user.id, isLead: false } },
    title: `Remove ${user.displayName} as lead?`,
    message: isAdmin(user)
      ? `They stay a member of ${name}, and as an admin can still manage it.`
      : `They stay a member of ${name} and keep their items, but can no longer manage it.`,
    confirmLabel: 'Remove as lead',
    successMessage: `${user.displayName} no longer leads ${name}`,
  };
}
