import { collection, doc, query, updateDoc, where } from 'firebase/firestore';
import {
  invitationSchema,
  organizationSchema,
  projectSchema,
  userSchema,
} from '../../domain/models';
import type { RepositoryContext } from './RepositoryContext';
import { fetchDocument, watchDocument, watchQuery } from './snapshots';

/** The organization, its people, projects and invitations. */
export function createDirectoryRepository({ firestore, trackRequest }: RepositoryContext) {
  const users = collection(firestore, 'users');
  const projects = collection(firestore, 'projects');
  const invitations = collection(firestore, 'invitations');
  const queryMembers = (orgId: string) => query(users, where('orgId', '==', orgId));

  return {
    watchUser: (userId: string) =>
      watchDocument(doc(users, userId), userSchema, { includeLocalWrites: true }),

    fetchUser: (userId: string) => trackRequest(fetchDocument(doc(users, userId), userSchema)),

    saveDisplayName: (userId: string, displayName: string) =>
      trackRequest(updateDoc(doc(users, userId), { displayName })),

    watchMembers: (orgId: string) => watchQuery(queryMembers(orgId), userSchema),

    /** The users who can read any of `projectIds`. */
    watchProjectUsers: (orgId: string, projectIds: string[]) =>
      watchQuery(
        query(queryMembers(orgId), where('projectIds', 'array-contains-any', projectIds)),
        userSchema,
      ),

    watchOrganization: (orgId: string) =>
      watchDocument(doc(firestore, 'organizations', orgId), organizationSchema),

    watchProjects: (projectIds: string[]) =>
      watchQuery(query(projects, where('projectId', 'in', projectIds)), projectSchema),

    fetchProject: (projectId: string) =>
      trackRequest(fetchDocument(doc(projects, projectId), projectSchema)),

    watchSentInvitations: (orgId: string) =>
      watchQuery(query(invitations, where('orgId', '==', orgId)), invitationSchema),

    watchReceivedInvitations: (email: string) =>
      watchQuery(query(invitations, where('email', '==', email)), invitationSchema),
  };
}
