import { AppError, toFailure } from './errors';

/** What the user is told for each cause of an item's denial. */
export const DENIAL_FAILURES = {
  deleted: toFailure(new AppError('notFound')),
  noAccess: toFailure(new AppError('noAccess')),
  unknown: toFailure(
    new AppError('notFound', 'This item was deleted, or you no longer have access.'),
  ),
};

export type ItemDenial = keyof typeof DENIAL_FAILURES;
