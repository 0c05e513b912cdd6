import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import type { Project, User, WorkItem } from '../../../domain/models';
import { canUpdateItem } from '../../../domain/rights';
import { collections } from '../core/collections';
import { getDocument } from '../core/transactionReads';
import { getReadableProject, requireUnarchived } from '../projects/access';

interface ItemInProject {
  item: WorkItem;
  project: Project;
}

/** Reads an item of an unarchived project that `caller` can read. */
export async function getUnarchivedItem(
  transaction: Transaction,
  caller: User,
  itemId: string,
): Promise<ItemInProject> {
  const item = await getDocument(transaction, collections.workItems.doc(itemId));
  if (!item) {
    throw new AppError('notFound');
  }
  const project = await getReadableProject(transaction, caller, item.projectId);
  requireUnarchived(project);
  return { item, project };
}

/**
 * Reads an item that is still at `version` and that `caller` can edit, route and reject. The
 * version is checked first, so a user whose item was just handed on gets a conflict.
 */
export async function getUpdatableItem(
  transaction: Transaction,
  caller: User,
  { itemId, version }: { itemId: string; version: number },
): Promise<ItemInProject> {
  const { item, project } = await getUnarchivedItem(transaction, caller, itemId);
  if (item.version !== version) {
    throw new AppError('conflict');
  }
  if (!canUpdateItem(caller, project, item)) {
    throw new AppError('forbidden', 'Only the assignee, a project lead or an admin can do that.');
  }
  return { item, project };
}
