import { FieldValue, type Transaction, type UpdateData } from 'firebase-admin/firestore';
import type { Project } from '../../../domain/models';
import { collections } from '../core/collections';

// An admin's device listens for projects by `updatedAt`, so every write of a project is made here.

export function writeNewProject(
  transaction: Transaction,
  project: Omit<Project, 'updatedAt'>,
): void {
  transaction.create(collections.projects.doc(project.id), {
    ...project,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export function writeProjectFields(
  transaction: Transaction,
  projectId: string,
  fields: UpdateData<Project>,
): void {
  transaction.update(collections.projects.doc(projectId), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
