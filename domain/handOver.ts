import type { Project, User, WorkItem } from './models';
import { getFirstOpenState } from './workflow';

/** The preselections of the Route and Reject sheets. `recipients` are the eligible members. */

export function getSoleRecipientId(recipients: User[]): string | undefined {
  return recipients.length === 1 ? recipients[0]?.id : undefined;
}

/** Whoever handed `item` over, else its creator. */
export function getDefaultRejectRecipientId(
  item: WorkItem,
  recipients: User[],
): string | undefined {
  const isEligible = (userId: string) => recipients.some(user => user.id === userId);
  return [item.assignedBy, item.createdBy].find(isEligible) ?? getSoleRecipientId(recipients);
}

/** Routing reopens a rejected item and keeps the state of any other. */
export function getDefaultRouteStateId(item: WorkItem, project: Project): string | null {
  return item.stateCategory === 'rejected' ? getFirstOpenState(project).id : null;
}
