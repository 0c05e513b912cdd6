import { randomUUID } from 'node:crypto';
import { signUp, type Account, type Profile } from '../../dev/client/accounts';
import { createBackendClient, type BackendClient } from '../../dev/client/backendClient';
import { readItem, readProject } from '../../dev/client/documents';
import { joinOrganization } from '../../dev/client/joinOrganization';
import type { Role } from '../../domain/models';
import type { OperationInput } from '../../domain/operations';
import { testBackend } from './backend';

const openClients: BackendClient[] = [];

function trackClient<Client extends BackendClient>(client: Client): Client {
  openClients.push(client);
  return client;
}

/** Closes every client that this module opened. An open client keeps Jest from exiting. */
export async function closeClients(): Promise<void> {
  await Promise.all(openClients.splice(0).map(client => client.close()));
}

export function createSignedOutClient(): BackendClient {
  return trackClient(createBackendClient(testBackend.ports));
}

/** Returns random credentials for which no account exists. */
export function createProfile(displayName = 'Sam Taylor'): Profile {
  return { displayName, email: `user${randomUUID().slice(-12)}@acme.test`, password: randomUUID() };
}

/** Creates a verified, signed-in account without an organization. */
export async function createAccount(displayName?: string): Promise<Account> {
  return trackClient(await signUp(testBackend.ports, createProfile(displayName)));
}

/**
 * Creates the organization "Acme Ops" through the product's operations. Its admin Maya Okafor and
 * its member Leo Costa belong to the project "Operations" (OPS), which has no items.
 */
export async function createTeam() {
  const admin = await createAccount('Maya Okafor');
  const { orgId } = await admin.callOperation('createOrganization', { name: 'Acme Ops' });
  const { projectId } = await admin.callOperation('createProject', {
    name: 'Operations',
    key: 'OPS',
    memberIds: [],
  });

  /** Adds a user to the organization and to `projectIds`, which a lead also manages. */
  async function addUser(displayName: string, role: Role = 'member', projectIds = [projectId]) {
    const user = await createAccount(displayName);
    await joinOrganization(admin, user, role);
    for (const id of projectIds) {
      await admin.callOperation('addProjectMembers', { projectId: id, userIds: [user.id] });
      if (role === 'lead') {
        await admin.callOperation('setProjectLead', {
          projectId: id,
          userId: user.id,
          isLead: true,
        });
      }
    }
    return user;
  }

  const member = await addUser('Leo Costa');

  async function createProject(name: string, key: string, members = [member]) {
    const memberIds = members.map(user => user.id);
    const result = await admin.callOperation('createProject', { name, key, memberIds });
    return readProject(admin, result.projectId);
  }

  /** By default the admin creates the item in OPS and assigns it to the member. */
  async function createItem(input: Partial<OperationInput<'createItem'>> = {}, creator = admin) {
    const { itemId } = await creator.callOperation('createItem', {
      projectId,
      title: 'Renew the TLS certificate',
      assigneeId: member.id,
      ...input,
    });
    return readItem(creator, itemId);
  }

  const project = await readProject(admin, projectId);
  return { orgId, admin, member, project, addUser, createProject, createItem };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;
