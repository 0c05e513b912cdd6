import { AppError } from '../../../domain/errors';
import type { Project, User, WorkItem } from '../../../domain/models';
import { canReceiveItem, isActiveMember } from '../../../domain/rights';

/** The message names nobody, because `user` can belong to another organization. */
export function requireActiveMember(user: User | undefined, project: Project, field: string): User {
  if (!user || !isActiveMember(user, project)) {
    throw new AppError(
      'invalidInput',
      'Choose someone who is an active member of this project.',
      field,
    );
  }
  return user;
}

/** Checks the target of a route or a reject. */
export function requireNewAssignee(user: User | undefined, project: Project, item: WorkItem): void {
  const member = requireActiveMember(user, project, 'toUserId');
  if (!canReceiveItem(member, project, item)) {
    throw new AppError('invalidInput', `${member.displayName} already has this item.`, 'toUserId');
  }
}
