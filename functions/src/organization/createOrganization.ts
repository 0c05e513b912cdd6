import { AppError } from '../../../domain/errors';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';

export const createOrganization = withTransaction<'createOrganization'>(
  async ({ name }, { caller, transaction, now }) => {
    if (caller.orgId !== null) {
      throw new AppError('forbidden', 'You are already in an organization.');
    }
    const reference = collections.organizations.doc();
    transaction.create(reference, { id: reference.id, name, weekStart: 'mon', createdAt: now });
    transaction.update(collections.users.doc(caller.id), { orgId: reference.id, role: 'admin' });
    return { orgId: reference.id };
  },
);
