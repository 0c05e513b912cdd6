import type { Transaction } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { invitationMailLogs } from './invitations/mailLog';

/** Deletes an organization whose only member is leaving. A sweep deletes its contents. */
export function deleteOrganization(transaction: Transaction, orgId: string): void {
  transaction.delete(collections.organizations.doc(orgId));
  transaction.delete(invitationMailLogs.doc(orgId));
  enqueueSweep(transaction, { kind: 'deleteOrganization', orgId });
}
