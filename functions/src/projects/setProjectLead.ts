import { union, without } from 'es-toolkit';
import { AppError } from '../../../domain/errors';
import type { Project, User } from '../../../domain/models';
import { canCreateProjects, isActiveMember } from '../../../domain/rights';
import { findUser } from '../core/documents';
import { withTransaction } from '../core/handlers';
import { getManagedProject } from './access';
import { writeProjectFields } from './writeProject';

function requireEligibleLead(user: User | undefined, project: Project): void {
  if (!user || !isActiveMember(user, project)) {
    throw new AppError('invalidInput', 'Choose an active member of this project.', 'userId');
  }
  if (!canCreateProjects(user)) {
    throw new AppError(
      'invalidInput',
      `${user.displayName} needs the Lead role first. An admin can give it in Members.`,
      'userId',
    );
  }
}

export const setProjectLead = withTransaction<'setProjectLead'>(
  async ({ projectId, userId, isLead }, { caller, transaction }) => {
    const project = await getManagedProject(transaction, caller, projectId);
    if (isLead) {
      requireEligibleLead(await findUser(transaction, userId), project);
    }
    const leadIds = isLead ? union(project.leadIds, [userId]) : without(project.leadIds, userId);
    writeProjectFields(transaction, projectId, { leadIds });
    return null;
  },
);
