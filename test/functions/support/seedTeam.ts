import { randomBytes } from 'node:crypto';
import type { Organization, Project, User, WorkItem } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { createItem, createOrganization, createProject, createUser } from '../../support/factories';
import { storeDocuments } from './documents';

export interface Team {
  organization: Organization;
  project: Project;
  /** Reads the project as an admin, without being one of its members. */
  admin: User;
  lead: User;
  member: User;
  otherMember: User;
  /** In the organization, but not in the project. */
  nonMember: User;
}

export function createRandomId(): string {
  return randomBytes(10).toString('hex');
}

/** Stores a new organization with one project, under random ids. Creates no Auth accounts. */
export async function seedTeam(
  overrides: { organization?: Partial<Organization>; project?: Partial<Project> } = {},
): Promise<Team> {
  const organization = createOrganization({ id: createRandomId(), ...overrides.organization });
  const projectId = createRandomId();
  const createColleague = (fields: Partial<User>) =>
    createUser({
      id: createRandomId(),
      orgId: organization.id,
      projectIds: [projectId],
      ...fields,
    });

  const users = {
    admin: createColleague({ displayName: 'Ada Okafor', role: 'admin' }),
    lead: createColleague({ displayName: 'Lena Fischer', role: 'lead' }),
    member: createColleague({ displayName: 'Maya Chen' }),
    otherMember: createColleague({ displayName: 'Ravi Patel' }),
    nonMember: createColleague({ displayName: 'Omar Haddad', projectIds: [] }),
  };
  const project = createProject({
    id: projectId,
    orgId: organization.id,
    memberIds: [users.lead.id, users.member.id, users.otherMember.id],
    leadIds: [users.lead.id],
    ...overrides.project,
  });

  await Promise.all([
    storeDocuments(collections.organizations, [organization]),
    storeDocuments(collections.projects, [project]),
    storeDocuments(collections.users, Object.values(users)),
  ]);
  return { organization, project, ...users };
}

/** An item of `team.project` that `team.lead` created and `team.member` holds. */
export function createTeamItem(team: Team, overrides: Partial<WorkItem> = {}): WorkItem {
  return createItem({
    id: createRandomId(),
    orgId: team.organization.id,
    projectId: team.project.id,
    assigneeId: team.member.id,
    assignedBy: team.lead.id,
    createdBy: team.lead.id,
    ...overrides,
  });
}

/** Stores only the item document: no counter, route event, notification or search terms. */
export async function seedItem(team: Team, overrides: Partial<WorkItem> = {}): Promise<WorkItem> {
  const item = createTeamItem(team, overrides);
  await storeDocuments(collections.workItems, [item]);
  return item;
}
