import type { Project, User, WorkItem } from './models';

export function isAdmin(user: User): boolean {
  return user.role === 'admin';
}

export function canCreateProjects(user: User): boolean {
  return user.role !== 'member';
}

/** Covers reading, commenting, chatting, logging time, sharing and pinning. */
export function canReadProject(user: User, projectId: string): boolean {
  return user.projectIds.includes(projectId);
}

/** A null `projectId` stands for the whole organization. */
export function canReadScope(user: User, projectId: string | null): boolean {
  return projectId === null ? isAdmin(user) : canReadProject(user, projectId);
}

/** Covers creating, editing and deleting items, and members, states and archiving. */
export function canManageProject(user: User, project: Project): boolean {
  const isProjectLead = user.role === 'lead' && project.leadIds.includes(user.id);
  return canReadProject(user, project.id) && (isAdmin(user) || isProjectLead);
}

/** Covers in-line edits, routing and rejecting. */
export function canUpdateItem(user: User, project: Project, item: WorkItem): boolean {
  const isAssignee = canReadProject(user, project.id) && item.assigneeId === user.id;
  return isAssignee || canManageProject(user, project);
}

/** Whether `user` can be assigned, mentioned or shared with in `project`. */
export function isActiveMember(user: User, project: Project): boolean {
  return user.active && project.memberIds.includes(user.id);
}

/** Whether `item` can be routed or rejected to `user`. */
export function canReceiveItem(user: User, project: Project, item: WorkItem): boolean {
  return isActiveMember(user, project) && user.id !== item.assigneeId;
}
