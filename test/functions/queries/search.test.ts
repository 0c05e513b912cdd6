import { deburr, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import { LIMITS } from '../../../domain/limits';
import { collections } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { writeSearchTerms } from '../../../functions/src/search/searchTerms';
import { NOW } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { createTeamItem, seedTeam } from '../support/seedTeam';
import { getPageItems, getSortedIds, readAllPages, seedProjects } from './queryFixtures';

const call = createOperationCaller(queryHandlers);

let team;

beforeEach(async () => {
  team = await seedTeam();
});

/** Later entries of `overridesList` are newer. */
async function seedIndexedItems(overridesList) {
  const items = overridesList.map((overrides, index) =>
    createTeamItem(team, { number: index + 1, createdAt: NOW + index, ...overrides }),
  );
  await firestore.runTransaction(async transaction => {
    for (const item of items) {
      transaction.set(collections.workItems.doc(item.id), item);
      writeSearchTerms(transaction, item);
    }
  });
  return items;
}

/** Returns the page with its `readCount`, in which a query without results counts as one read. */
async function searchPage(user, query, cursor) {
  const spies = [Query, DocumentReference].map(({ prototype }) => jest.spyOn(prototype, 'get'));
  const page = await call(user, 'searchItems', { query, cursor });
  const snapshots = await Promise.all(
    spies.flatMap(spy => spy.mock.results.map(result => result.value)),
  );
  spies.forEach(spy => spy.mockRestore());
  return { ...page, readCount: sumBy(snapshots, snapshot => snapshot.size || 1) };
}

const searchPages = (query, user = team.member) =>
  readAllPages(cursor => searchPage(user, query, cursor));
const searchKeys = async (query, user?) =>
  getPageItems(await searchPages(query, user)).map(item => item.key);

test('finds what a word-prefix scan finds, across 40 projects', async () => {
  const word = fc.constantFrom(
    ...`a I to the then theme Café cafeteria pump Pumps valve v2 12 404 Zürich log-in config.yml
      constructor internationalization internationalisation`.split(/\s+/),
  );
  const createText = (unit, maxLength) =>
    fc.array(unit, { minLength: 1, maxLength }).map(words => words.join(' '));
  const prefix = fc
    .tuple(word, fc.integer({ min: 1, max: 20 }))
    .map(([text, length]) => text.slice(0, length));
  const projects = await seedProjects(team, 40);
  const itemFields = fc.record({
    projectId: fc.constantFrom(...projects.map(project => project.id)),
    title: createText(word, 4),
    description: createText(word, 12),
  });
  const items = await seedIndexedItems(fc.sample(itemFields, { seed: 1, numRuns: 80 }));
  const splitText = text => deburr(text).toLowerCase().match(/\w+/g);

  const queryText = createText(prefix, 3).filter(text => text.length >= 2);
  for (const query of fc.sample(queryText, { seed: 2, numRuns: 30 })) {
    const expectedItems = items.filter(item => {
      const itemWords = splitText(`${item.key} ${item.title} ${item.description}`);
      return splitText(query).every(part => itemWords.some(itemWord => itemWord.startsWith(part)));
    });
    const foundItems = getPageItems(await searchPages(query));
    expect([query, getSortedIds(foundItems)]).toEqual([query, getSortedIds(expectedItems)]);
  }
});

test('lists OPS-12 before more than a page of newer items that match its key', async () => {
  await seedIndexedItems([12, ...range(1200, 1230), 120].map(number => ({ number })));
  for (const query of ['OPS-12', 'ops-12', 'ops 12', 'ops12', '12']) {
    const keys = await searchKeys(query);
    expect(keys.slice(0, 2)).toEqual(['OPS-12', 'OPS-120']);
    expect(keys).toHaveLength(32);
  }
});

test.each([
  ['上海', '我们明天去上海开会', '海上'],
  ['去上海', '我们明天去上海开会', '去上，上海'],
  ['api 海', '上海API', '上API'],
  ['c#', 'Port to C#', 'Port to F#'],
  ['one two three four five six z', 'z one two three four five six', 'one two three four five six'],
])('%s finds "%s" and not "%s"', async (query, matchingTitle, otherTitle) => {
  await seedIndexedItems([{ title: matchingTitle }, { title: otherTitle }]);
  expect(await searchKeys(query)).toEqual(['OPS-1']);
});

test('a page costs at most 100 reads, however many items match', async () => {
  await seedIndexedItems(
    range(200).map(index => (index < 50 ? { description: 'Valve' } : { title: 'Valve' })),
  );
  const pages = await searchPages('valve');
  expect(getPageItems(pages).map(item => item.number)).toEqual(range(200, 0, -1));
  expect(pages[0].readCount).toBe(51);
  expect(Math.max(...pages.map(page => page.readCount))).toBeLessThanOrEqual(100);
});

test('a page costs at most 100 reads for a member of the maximum number of projects', async () => {
  const projects = await seedProjects(team, LIMITS.projectsPerOrganization);
  const description = 'one two three four five six';
  await seedIndexedItems([{ projectId: projects.at(-1).id, description }]);
  const pages = await searchPages(description);
  expect(getPageItems(pages)).toHaveLength(1);
  expect(Math.max(...pages.map(page => page.readCount))).toBeLessThanOrEqual(100);
});

test('finds a word that is also a property of Object.prototype', async () => {
  await seedIndexedItems([{ title: 'Pump', description: 'The constructor throws' }]);
  expect(await searchKeys('pump constructor')).toEqual(['OPS-1']);
});

test('covers archived projects', async () => {
  team = await seedTeam({ project: { archived: true } });
  await seedIndexedItems([{}]);
  expect(await searchKeys('sensor')).toEqual(['OPS-1']);
});

test.each([
  ['nonMember', []],
  ['member', ['OPS-1']],
  ['admin', ['OPS-2', 'OPS-1']],
])('covers only the projects that the %s reads', async (userName, expectedKeys) => {
  await seedIndexedItems([
    {},
    { projectId: 'sibling' },
    { projectId: 'foreign', orgId: 'foreign' },
  ]);
  expect(await searchKeys('sensor', team[userName])).toEqual(expectedKeys);
});

test('a query without words finds nothing', async () => {
  await seedIndexedItems([{}]);
  expect(await searchKeys('`.*/')).toEqual([]);
});

test.each(['', 'null', '{"lookupIndex":0,"afterId":"a/b"}'])(
  'refuses the cursor %j',
  async cursor => {
    await expect(
      call(team.member, 'searchItems', { query: 'valve', cursor }),
    ).rejects.toMatchObject({ reason: 'invalidInput', field: 'cursor' });
  },
);
