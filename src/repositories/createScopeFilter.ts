import { where } from 'firebase/firestore';
import type { ProjectScope } from '../../domain/models';

/** Rules are not filters: a query must name the projects, or the organization, that it covers. */
export function createScopeFilter({ orgId, projectIds }: ProjectScope) {
  return orgId === null ? where('projectId', 'in', projectIds) : where('orgId', '==', orgId);
}
