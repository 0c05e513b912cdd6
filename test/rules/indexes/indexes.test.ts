import { compact, differenceWith, isEqual, uniqWith } from 'es-toolkit';
import { MEMBER_FILTERS } from '../../../domain/memberSearch';
import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import {
  ARGUMENTS_BY_METHOD,
  callMethod,
  connectRepositories,
  ORGANIZATION_SCOPE_CALLS,
  readFirstValue,
  REPOSITORY_DOCUMENTS,
} from '../support/repositoryCalls';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { findCaptures, getLineNumber, readSourceFiles } from '../support/sources';
import { getIndexFields, getRequiredIndex } from './queryShape';
import { clientQueryShapes } from './recordClientQueries';
import { recordServerQueries } from './recordServerQueries';
import { runServerQueries } from './runServerQueries';

// The emulator answers any query, so only this suite notices an index that production needs.

jest.mock('firebase/firestore', () =>
  require('./recordClientQueries').recordClientQueries(jest.requireActual('firebase/firestore')),
);

/** Production's limit on composite indexes, and separately on field overrides. */
const MAX_CONFIGURATIONS = 200;

const OPEN_RULES = `rules_version = '2';
  service cloud.firestore { match /{path=**} { allow read, write; } }`;

/** A clause that can make a query need a composite index. */
const NON_EQUALITY_CLAUSE =
  /\.orderBy\(|AggregateField\.(sum|average)\(|\.where\([^,()]+,\s*(?!\s|'=='|'in')/g;
const FILTERED_FIELD = /\.where\(\s*'([^']+)'/g;

const FUNCTION_SOURCES = readSourceFiles('functions/src');
const EXEMPTIONS = fieldOverrides.filter(override => override.indexes.length === 0);

let shapes;
let clauseStacks;
let requiredIndexes;

async function runClientQueries() {
  const environment = await createRulesEnvironment(OPEN_RULES);
  await environment.resetDocuments(REPOSITORY_DOCUMENTS);
  const repositories = connectRepositories(environment);
  for (const method of Object.keys(ARGUMENTS_BY_METHOD)) {
    await callMethod(repositories, method);
  }
  for (const { method, values } of ORGANIZATION_SCOPE_CALLS) {
    await callMethod(repositories, method, values);
  }
  for (const filter of Object.keys(MEMBER_FILTERS)) {
    await readFirstValue(repositories.directory.watchMembers('org-1', filter, 1));
  }
  await environment.close();
}

beforeAll(async () => {
  await runClientQueries();
  const serverQueries = await recordServerQueries(runServerQueries);
  shapes = [...clientQueryShapes, ...serverQueries.shapes];
  clauseStacks = serverQueries.clauseStacks;
  requiredIndexes = uniqWith(compact(shapes.map(getRequiredIndex)), isEqual);
});

test('firestore.indexes.json has the composite index of every query', () => {
  expect(differenceWith(requiredIndexes, indexes, isEqual)).toEqual([]);
});

test('every composite index serves a query', () => {
  expect(differenceWith(indexes, requiredIndexes, isEqual)).toEqual([]);
});

test('runServerQueries reaches every sort, range, array filter and sum in functions/src', () => {
  const clauseLocations = FUNCTION_SOURCES.flatMap(({ file, text }) =>
    [...text.matchAll(NON_EQUALITY_CLAUSE)].map(
      match => `${file}:${getLineNumber(text, match.index)}:`,
    ),
  );

  expect(clauseLocations).not.toEqual([]);
  expect(
    clauseLocations.filter(location => !clauseStacks.some(stack => stack.includes(location))),
  ).toEqual([]);
});

test('no code queries a collection group, whose indexes this suite does not model', () => {
  const sources = [...FUNCTION_SOURCES, ...readSourceFiles('src/repositories')];

  expect(sources.filter(({ text }) => text.includes('collectionGroup('))).toEqual([]);
});

test.each(EXEMPTIONS)(
  'no query uses the exempt field $collectionGroup / $fieldPath',
  ({ collectionGroup, fieldPath }) => {
    const recordedFields = shapes
      .filter(shape => shape.collectionGroup === collectionGroup)
      .flatMap(getIndexFields)
      .map(field => field.fieldPath);
    // The functions' equality-only queries are not all run, so these are matched by name alone.
    const namedFields = FUNCTION_SOURCES.flatMap(({ text }) => findCaptures(text, FILTERED_FIELD));

    expect(
      [...recordedFields, ...namedFields].filter(field => `${field}.`.startsWith(`${fieldPath}.`)),
    ).toEqual([]);
  },
);

test("the configuration is within production's limits", () => {
  expect(indexes.length).toBeLessThanOrEqual(MAX_CONFIGURATIONS);
  expect(fieldOverrides.length).toBeLessThanOrEqual(MAX_CONFIGURATIONS);
});
