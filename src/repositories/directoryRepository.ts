import {
  collection,
  doc,
  FieldPath,
  orderBy,
  query,
  updateDoc,
  where,
  type Query,
} from 'firebase/firestore';
import { MEMBER_FILTERS, type MemberFilter } from '../../domain/memberSearch';
import {
  invitationSchema,
  organizationSchema,
  projectSchema,
  userSchema,
} from '../../domain/models';
import { PAGE_SIZE } from '../../domain/page';
import { getNameTerms, getTermKey } from '../../domain/search';
import type { RepositoryContext } from './RepositoryContext';
import { fetchDocument, watchDocument, watchPage, watchQuery } from './snapshots';

/** Sorts after every character of an e-mail address. */
const LAST_CHARACTER = '\uf8ff';

function queryEmailPrefix(source: Query, prefix: string): Query {
  return query(source, where('email', '>=', prefix), where('email', '<', prefix + LAST_CHARACTER));
}

/** The organization, its people, projects and invitations. */
export function createDirectoryRepository({ firestore, trackRequest }: RepositoryContext) {
  const users = collection(firestore, 'users');
  const projects = collection(firestore, 'projects');
  const invitations = collection(firestore, 'invitations');
  const queryMembers = (orgId: string) => query(users, where('orgId', '==', orgId));
  const queryInvitations = (orgId: string) => query(invitations, where('orgId', '==', orgId));

  return {
    watchUser: (userId: string) =>
      watchDocument(doc(users, userId), userSchema, { includeLocalWrites: true }),

    fetchUser: (userId: string) => trackRequest(fetchDocument(doc(users, userId), userSchema)),

    saveDisplayName: (userId: string, displayName: string) =>
      trackRequest(
        updateDoc(doc(users, userId), { displayName, nameTerms: getNameTerms(displayName) }),
      ),

    watchMembers(orgId: string, filter: MemberFilter, pageSize: number) {
      const filters = Object.entries(MEMBER_FILTERS[filter]).map(([field, value]) =>
        where(field, '==', value),
      );
      return watchPage(
        query(queryMembers(orgId), ...filters, orderBy('displayName')),
        pageSize,
        userSchema,
      );
    },

    /** Members whose name has all of the search `terms`. */
    watchMembersByName(orgId: string, terms: string[]) {
      const filters = terms.map(term =>
        where(new FieldPath('nameTerms', getTermKey(term)), '==', true),
      );
      return watchPage(query(queryMembers(orgId), ...filters), PAGE_SIZE, userSchema);
    },

    watchMembersByEmail: (orgId: string, prefix: string) =>
      watchPage(queryEmailPrefix(queryMembers(orgId), prefix), PAGE_SIZE, userSchema),

    /** The members of any of `projectIds`, except admins. */
    watchNonAdminUsers: (orgId: string, projectIds: string[]) =>
      watchQuery(
        query(
          queryMembers(orgId),
          where('projectIds', 'array-contains-any', projectIds),
          where('role', '!=', 'admin'),
        ),
        userSchema,
      ),

    watchOrganization: (orgId: string) =>
      watchDocument(doc(firestore, 'organizations', orgId), organizationSchema),

    watchProjects: (projectIds: string[]) =>
      watchQuery(query(projects, where('projectId', 'in', projectIds)), projectSchema),

    /** For admins only. */
    watchChangedProjects: (orgId: string, sinceMs: number) =>
      watchQuery(
        query(projects, where('orgId', '==', orgId), where('updatedAt', '>=', new Date(sinceMs))),
        projectSchema,
      ),

    fetchProject: (projectId: string) =>
      trackRequest(fetchDocument(doc(projects, projectId), projectSchema)),

    watchSentInvitations: (orgId: string, pageSize: number) =>
      watchPage(
        query(queryInvitations(orgId), orderBy('sentAt', 'desc')),
        pageSize,
        invitationSchema,
      ),

    watchInvitationsByEmail: (orgId: string, prefix: string) =>
      watchPage(queryEmailPrefix(queryInvitations(orgId), prefix), PAGE_SIZE, invitationSchema),

    watchReceivedInvitations: (email: string) =>
      watchQuery(query(invitations, where('email', '==', email)), invitationSchema),
  };
}
