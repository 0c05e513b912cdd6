import { addDays, getLocalDay } from '../../domain/calendar';
import { DEFAULT_STATE_DRAFTS } from '../../domain/workflow';
import { signUp } from '../client/accounts';
import { joinOrganization } from '../client/joinOrganization';
import type { Ports } from '../ports';
import { CUSTOMER_PORTAL } from './customerPortal';
import { performAction, type SampleAccounts } from './performAction';
import { PLANT_OPERATIONS } from './plantOperations';
import type { SampleProject } from './types';
import { SAMPLE_USERS, type SampleUserName } from './users';
import { YEAR_END_CLOSE } from './yearEndClose';

async function createAccounts(ports: Ports, users: typeof SAMPLE_USERS): Promise<SampleAccounts> {
  const admin = await signUp(ports, users.maya);
  await admin.callOperation('createOrganization', { name: 'Northfield Packaging' });

  async function addUser(name: SampleUserName) {
    const account = await signUp(ports, users[name]);
    await joinOrganization(admin, account, users[name].role);
    return account;
  }

  return {
    maya: admin,
    lena: await addUser('lena'),
    ravi: await addUser('ravi'),
    leo: await addUser('leo'),
    chloe: await addUser('chloe'),
  };
}

async function seedProject(accounts: SampleAccounts, project: SampleProject, signal: AbortSignal) {
  const { name, key, states } = project;
  const lead = accounts[project.lead];
  const memberIds = project.members.map(member => accounts[member].id);
  const { projectId } = await lead.callOperation('createProject', { name, key, memberIds });
  if (states) {
    await lead.callOperation('saveWorkflow', {
      projectId,
      baseStates: DEFAULT_STATE_DRAFTS,
      states,
      replacements: {},
    });
  }

  const today = getLocalDay(Date.now());
  for (const { assignee, dueInDays, actions = [], ...fields } of project.items) {
    signal.throwIfAborted();
    const { itemId } = await lead.callOperation('createItem', {
      ...fields,
      projectId,
      assigneeId: accounts[assignee].id,
      dueDate: dueInDays === undefined ? null : addDays(today, dueInDays),
    });
    for (const action of actions) {
      await performAction(accounts, itemId, action);
    }
  }
}

/** Creates the sample organization in an empty backend, with only the privileges of its users. */
export async function seedOrganization(
  ports: Ports,
  signal: AbortSignal,
  users = SAMPLE_USERS,
): Promise<void> {
  const accounts = await createAccounts(ports, users);
  try {
    for (const project of [YEAR_END_CLOSE, CUSTOMER_PORTAL, PLANT_OPERATIONS]) {
      await seedProject(accounts, project, signal);
    }
  } finally {
    await Promise.all(Object.values(accounts).map(account => account.close()));
  }
}
