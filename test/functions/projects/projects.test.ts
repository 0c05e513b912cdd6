import { range } from 'es-toolkit';
import { LIMITS } from '../../../domain/limits';
import { DEFAULT_STATES } from '../../../domain/workflow';
import { collections } from '../../../functions/src/core/collections';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createProject } from '../../support/factories';
import { countOutcomes, createOperationCaller } from '../support/callOperation';
import { findDocuments, readDocument, storeDocuments } from '../support/documents';
import { createRandomId, seedTeam } from '../support/seedTeam';

const call = createOperationCaller(projectHandlers);

let team;

beforeEach(async () => {
  team = await seedTeam();
});

const callCreate = (user, input = {}, options = {}) =>
  call(user, 'createProject', { name: 'Website', key: 'WEB', memberIds: [], ...input }, options);
const callAsLead = (operation, input) =>
  call(team.lead, operation, { projectId: team.project.id, ...input });
const readProject = () => readDocument(collections.projects, team.project.id);
const patchProject = fields => collections.projects.doc(team.project.id).update(fields);
const patchUser = (user, fields) => collections.users.doc(user.id).update(fields);

describe('createProject', () => {
  test('makes the creator a member and the lead, with the default states', async () => {
    const { projectId } = await callCreate(team.lead, {
      key: ' web ',
      memberIds: [team.member.id],
    });
    expect(await readDocument(collections.projects, projectId)).toEqual({
      id: projectId,
      projectId,
      orgId: team.organization.id,
      name: 'Website',
      key: 'WEB',
      memberIds: [team.lead.id, team.member.id],
      leadIds: [team.lead.id],
      states: DEFAULT_STATES,
      archived: false,
      hasItems: false,
      updatedAt: expect.any(Number),
    });
  });

  test('gives access to its members and to admins only', async () => {
    const { projectId } = await callCreate(team.lead, { memberIds: [team.member.id] });
    const users = await findDocuments(collections.users, { orgId: team.organization.id });
    const readerIds = users.filter(user => user.projectIds.includes(projectId)).map(({ id }) => id);
    expect(readerIds).toEqual([team.admin.id, team.lead.id, team.member.id].sort());
  });

  test('is forbidden to the role member', async () => {
    await expect(callCreate(team.member)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('returns the same project on a replay', async () => {
    const options = { clientId: createRandomId() };
    const firstResult = await callCreate(team.lead, {}, options);
    expect(await callCreate(team.lead, {}, options)).toEqual(firstResult);
  });

  test('refuses a member of another organization', async () => {
    const memberIds = [(await seedTeam()).member.id];
    await expect(callCreate(team.lead, { memberIds })).rejects.toMatchObject({
      field: 'memberIds',
    });
  });

  test('refuses a project past the limit', async () => {
    const projects = range(LIMITS.projectsPerOrganization - 2).map(() =>
      createProject({ id: createRandomId(), orgId: team.organization.id }),
    );
    await storeDocuments(collections.projects, projects);
    await callCreate(team.lead, { key: 'LAST' });
    await expect(callCreate(team.lead)).rejects.toMatchObject({ reason: 'limitReached' });
  });
});

describe('a project key', () => {
  test('is unique among archived projects too', async () => {
    await patchProject({ archived: true });
    await expect(callCreate(team.lead, { key: 'ops' })).rejects.toMatchObject({ field: 'key' });
  });

  test('goes to one of several simultaneous claims', async () => {
    const outcomes = await countOutcomes([
      callCreate(team.lead),
      callCreate(team.admin),
      callAsLead('updateProject', { name: 'Renamed', key: 'WEB' }),
    ]);
    expect(outcomes).toEqual({ ok: 1, invalidInput: 2 });
  });

  test('can change while the project has no items', async () => {
    await callAsLead('updateProject', { name: 'Plant', key: 'plant' });
    expect(await readProject()).toMatchObject({ name: 'Plant', key: 'PLANT' });
  });

  test('is fixed once the project has items, unlike the name', async () => {
    await patchProject({ hasItems: true });
    await callAsLead('updateProject', { name: 'Plant', key: 'OPS' });
    await expect(callAsLead('updateProject', { name: 'Other', key: 'NEW' })).rejects.toMatchObject({
      field: 'key',
    });
    expect(await readProject()).toMatchObject({ name: 'Plant', key: 'OPS' });
  });
});

describe('setProjectArchived', () => {
  test('makes the project read-only', async () => {
    await callAsLead('setProjectArchived', { archived: true });
    await expect(callAsLead('updateProject', { name: 'Plant', key: 'OPS' })).rejects.toMatchObject({
      reason: 'archived',
    });
  });

  test('restores the project unchanged', async () => {
    await callAsLead('setProjectArchived', { archived: true });
    await callAsLead('setProjectArchived', { archived: false });
    expect(await readProject()).toEqual({ ...team.project, updatedAt: expect.any(Number) });
  });
});

describe('addProjectMembers', () => {
  test('adds each user once and gives them access', async () => {
    await callAsLead('addProjectMembers', { userIds: [team.member.id, team.nonMember.id] });
    expect((await readProject()).memberIds).toEqual([...team.project.memberIds, team.nonMember.id]);
    expect(await readDocument(collections.users, team.nonMember.id)).toMatchObject({
      projectIds: [team.project.id],
    });
  });

  test('refuses a deactivated user', async () => {
    await patchUser(team.nonMember, { active: false });
    await expect(callAsLead('addProjectMembers', { userIds: [team.nonMember.id] })).rejects.toThrow(
      'Omar Haddad has been deactivated.',
    );
  });

  test('refuses a member past the limit', async () => {
    await patchProject({ memberIds: range(LIMITS.membersPerProject).map(createRandomId) });
    await expect(callAsLead('addProjectMembers', { userIds: [team.nonMember.id] })).rejects.toThrow(
      'at most 500 members',
    );
  });
});

describe('setProjectLead', () => {
  test('adds a member who has the role lead', async () => {
    await patchUser(team.member, { role: 'lead' });
    await callAsLead('setProjectLead', { userId: team.member.id, isLead: true });
    expect((await readProject()).leadIds).toEqual([team.lead.id, team.member.id]);
  });

  test.each([
    ['member', 'needs the Lead role'],
    ['admin', 'Choose an active member'],
  ])('refuses %s with "%s"', async (userName, expectedMessage) => {
    const input = { userId: team[userName].id, isLead: true };
    await expect(callAsLead('setProjectLead', input)).rejects.toThrow(expectedMessage);
  });

  test('ends the rights of a former lead', async () => {
    await callAsLead('setProjectLead', { userId: team.lead.id, isLead: false });
    await expect(callAsLead('setProjectArchived', { archived: true })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
