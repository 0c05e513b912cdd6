import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { createProject } from '../../support/factories';
import { storeDocuments } from '../support/documents';
import { createRandomId } from '../support/seedTeam';

/** Adds projects that `team.admin` and `team.member` read. Returns all, `team.project` first. */
export async function seedProjects(team, totalCount) {
  const projects = [
    team.project,
    ...range(totalCount - 1).map(() =>
      createProject({ id: createRandomId(), orgId: team.organization.id }),
    ),
  ];
  const projectIds = projects.map(project => project.id);
  await storeDocuments(collections.projects, projects);
  await storeDocuments(
    collections.users,
    [team.admin, team.member].map(user => ({ ...user, projectIds })),
  );
  return projects;
}

/** Calls `readPage` with each page's cursor in turn, and returns every page. */
export async function readAllPages(readPage) {
  const pages = [await readPage(null)];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await readPage(pages.at(-1).nextCursor));
  }
  return pages;
}

export const getPageItems = pages => pages.flatMap(page => page.items);
export const getSortedIds = items => items.map(item => item.id).sort();
