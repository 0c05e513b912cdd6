import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { Project, User } from '../../../domain/models';
import { canManageProject, canReadProject } from '../../../domain/rights';
import { collections } from '../core/collections';

/** A missing project and an unreadable one fail alike, so an id reveals nothing. */
export function requireReadableProject(caller: User, project: Project | undefined): Project {
  if (!project || !canReadProject(caller, project.id)) {
    throw new AppError('noAccess');
  }
  return project;
}

export function requireProjectManager(caller: User, project: Project): void {
  if (!canManageProject(caller, project)) {
    throw new AppError('forbidden', 'Only a lead of this project or an admin can do that.');
  }
}

export function requireUnarchived(project: Project): void {
  if (project.archived) {
    throw new AppError('archived');
  }
}

/** Reads a project that `caller` can read. It may be archived. */
export async function getReadableProject(
  transaction: Transaction,
  caller: User,
  projectId: string,
): Promise<Project> {
  const snapshot = await transaction.get(collections.projects.doc(projectId));
  return requireReadableProject(caller, snapshot.data());
}

/** Reads an unarchived project that `caller` manages. */
export async function getManagedProject(
  transaction: Transaction,
  caller: User,
  projectId: string,
): Promise<Project> {
  const project = await getReadableProject(transaction, caller, projectId);
  requireProjectManager(caller, project);
  requireUnarchived(project);
  return project;
}
