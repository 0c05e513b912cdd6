import { range } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../domain/limits';
import { collections } from '../../functions/src/core/collections';
import { projectHandlers } from '../../functions/src/projects/handlers';
import { selectProject, selectProjects } from '../../src/store/selectors/directory';
import { selectAssignedItems } from '../../src/store/selectors/items';
import { createOperationCaller } from '../functions/support/callOperation';
import { storeDocuments } from '../functions/support/documents';
import { createRandomId, seedItem, seedTeam } from '../functions/support/seedTeam';
import { createProject } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { createCredentials } from './support/server';
import { closeSyncClients, createSyncClient } from './support/syncClient';

const call = createOperationCaller(projectHandlers);
const MINUTE_MS = 60_000;

let team;
/** By `updatedAt`, oldest first. */
let projects;
let client;
/** The ids in each report of a project listener. */
let reportedIds;

function recordProjectReports({ directory }) {
  reportedIds = [];
  for (const name of ['watchProjects', 'watchChangedProjects']) {
    const watch = directory[name];
    directory[name] =
      (...parameters) =>
      (onValue, onError) =>
        watch(...parameters)(records => {
          reportedIds.push(...records.map(project => project.id));
          onValue(records);
        }, onError);
  }
}

const updateAdmin = fields => collections.users.doc(team.admin.id).update(fields);
const waitForProjectCount = count =>
  client.waitForState(state => selectProjects(state).length === count);

beforeEach(async () => {
  team = await seedTeam();
  const orgId = team.organization.id;
  const otherProjects = range(1, IN_FILTER_SIZE + 1).map(index =>
    createProject({ id: createRandomId(), orgId, updatedAt: index * MINUTE_MS }),
  );
  projects = [team.project, ...otherProjects];
  await storeDocuments(collections.projects, otherProjects);
  await updateAdmin({ projectIds: projects.map(project => project.id) });
  client = await createSyncClient(await createCredentials(team.admin), {
    instrumentRepositories: recordProjectReports,
  });
  await client.waitForStoredText(team.project.name);
});
afterEach(closeSyncClients);

it("reads only the last changed project again at an admin's next launch", async () => {
  await client.restart();
  await waitUntil(() => reportedIds.length > 0);

  expect(new Set(reportedIds)).toEqual(new Set([projects.at(-1).id]));
  expect(selectProjects(client.getState())).toHaveLength(projects.length);
});

it('receives a change that was made while the app was closed', async () => {
  const { id: projectId, key } = team.project;
  await client.killApp();
  await call(team.lead, 'updateProject', { projectId, key, name: 'Renamed' });

  await client.restart();
  await waitUntil(() => reportedIds.length > 0);

  expect(selectProject(client.getState(), projectId).name).toBe('Renamed');
});

it('receives a new project and its assigned item', async () => {
  const input = { name: 'Website', key: 'WEB', memberIds: [team.admin.id] };
  const { projectId } = await call(team.lead, 'createProject', input);
  const item = await seedItem(team, { projectId, assigneeId: team.admin.id });
  await waitForProjectCount(projects.length + 1);
  await client.waitForState(state => selectAssignedItems(state).length > 0);

  expect(selectAssignedItems(client.getState())).toEqual([item]);
});

it('reads the projects that a demotion evicted again after a promotion', async () => {
  await updateAdmin({ role: 'lead', projectIds: [team.project.id] });
  await waitForProjectCount(1);

  await updateAdmin({ role: 'admin', projectIds: projects.map(project => project.id) });
  await waitForProjectCount(projects.length);

  expect(selectProjects(client.getState())).toEqual(expect.arrayContaining(projects));
});
