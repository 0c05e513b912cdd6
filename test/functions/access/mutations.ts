import { range } from 'es-toolkit';
import fc from 'fast-check';

/** Replaces or adds the value at `path` in an input. An undefined `value` removes the field. */
export interface Mutation {
  path: string[];
  value: unknown;
}

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Lists `value` itself and everything nested in it. */
function listNodes(value, path: string[] = []) {
  const children = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return [
    { path, value, type: getJsonType(value) },
    ...children.flatMap(([key, child]) => listNodes(child, [...path, key])),
  ];
}

function replaceValue(parent, { path: [key, ...childPath], value }: Mutation) {
  if (key === undefined) {
    return value;
  }
  // A computed key makes `__proto__` an own property, as `JSON.parse` does.
  const copy = { ...parent, [key]: replaceValue(parent[key], { path: childPath, value }) };
  return Array.isArray(parent) ? Object.values(copy) : copy;
}

/** Returns the mutated `input` as it would arrive in a JSON request. */
export function applyMutation(input: object, mutation: Mutation): unknown {
  return JSON.parse(JSON.stringify({ input: replaceValue(input, mutation) })).input;
}

const VALUES_BY_TYPE = {
  string: fc.string(),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 1 })),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })),
};
const EXTRA_FIELD_NAMES = ['__proto__', 'constructor', 'toString', 'orgId', 'createdBy', 'a.b', ''];
const OVERSIZED_LENGTH = 5001;

const createValuesOfOtherTypes = (type: string) =>
  fc.oneof(
    ...Object.keys(VALUES_BY_TYPE)
      .filter(name => name !== type)
      .map(name => VALUES_BY_TYPE[name]),
  );

/** The elements differ, because lists of ids drop repeats. */
const createOversizedList = ([element]) =>
  range(OVERSIZED_LENGTH).map(index =>
    typeof element === 'string' ? `${index}${element}` : element,
  );

/** Each function returns generators of values that no field of the node's type accepts. */
const INVALID_VALUES = {
  string: (text: string) => [
    createValuesOfOtherTypes('string'),
    fc.constantFrom('a', '上', '😀').map(unit => text + unit.repeat(OVERSIZED_LENGTH)),
    fc
      .tuple(fc.nat(text.length), fc.integer({ min: 0xd800, max: 0xdfff }))
      .map(([index, code]) => text.slice(0, index) + String.fromCharCode(code) + text.slice(index)),
  ],
  number: () => [
    createValuesOfOtherTypes('number'),
    fc.constantFrom(0, -1, 0.1, 1.3, Number.MIN_VALUE, 2 ** 53, Number.MAX_VALUE),
  ],
  boolean: () => [createValuesOfOtherTypes('boolean'), fc.constant(null)],
  array: list => [createValuesOfOtherTypes('array'), fc.constant(createOversizedList(list))],
  object: () => [createValuesOfOtherTypes('object'), fc.constantFrom(null, undefined)],
  // Every field that is null in the operation table otherwise holds a string.
  null: () => [createValuesOfOtherTypes('string')],
};

/** Wrong types, oversized values, lone surrogates and extra fields, at every depth of `input`. */
export function createInvalidMutations(input: object): fc.Arbitrary<Mutation> {
  const nodes = listNodes(input);
  const replacements = nodes.flatMap(({ path, type, value }) =>
    INVALID_VALUES[type](value).map(values =>
      fc.record({ path: fc.constant(path), value: values }),
    ),
  );
  const additions = nodes
    .filter(node => node.type === 'object')
    .map(({ path }) =>
      fc.record({
        path: fc.constantFrom(...EXTRA_FIELD_NAMES).map(name => [...path, name]),
        value: fc.constantFrom({ role: 'admin' }, true, null),
      }),
    );
  return fc.oneof(...replacements, ...additions);
}

const UNUSUAL_DATES = [
  '0000-01-01',
  '1970-01-01',
  '9999-12-31',
  '2028-02-29',
  '2027-02-29',
  '2027-13-01',
  '2027-1-13',
  '2027-01-13T00:00:00Z',
];
const UNUSUAL_ZONES = [
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'Asia/Kathmandu',
  'utc',
  '+23:59',
  'GMT+05:30',
  'Etc/Unknown',
  '',
];
const UNUSUAL_IDS = [
  'constructor',
  'hasOwnProperty',
  '__proto__',
  '__id1__',
  '..',
  '0',
  'a'.repeat(200),
];
const UNUSUAL_TEXTS = [
  '',
  ' \n',
  '\0\0\0\0\0\0\0\0',
  '__proto__',
  'constructor',
  '`a`.b[0]/*',
  '\u202eabc\u200b\ufeffdef',
  '\ufdfa'.repeat(30),
  '𝐀😀'.repeat(7),
];

function listUnusualValues({ path, type, value }): unknown[] {
  const fieldPath = path.join('.');
  if (type === 'number') {
    return [0.25, 24, 10_000, Number.MAX_SAFE_INTEGER];
  }
  if (type === 'array') {
    return [[], [...value, ...value]];
  }
  if (type !== 'string') {
    return [];
  }
  if (/date$/i.test(fieldPath)) {
    return UNUSUAL_DATES;
  }
  if (fieldPath === 'timeZone') {
    return UNUSUAL_ZONES;
  }
  return /id$|ids\.|^replacements\./i.test(fieldPath) ? UNUSUAL_IDS : UNUSUAL_TEXTS;
}

/** Missing fields and nulls, at every depth of `input`. Optional and nullable fields accept them. */
export function listOmissions(input: object): Mutation[] {
  return listNodes(input).flatMap(({ path }) => [undefined, null].map(value => ({ path, value })));
}

/** Values of the right type that may or may not be valid: odd dates, zones, ids and text. */
export function listUnusualMutations(input: object): Mutation[] {
  return listNodes(input).flatMap(node =>
    listUnusualValues(node).map(value => ({ path: node.path, value })),
  );
}

const cursorParts = fc.constantFrom(...UNUSUAL_IDS, ...UNUSUAL_DATES, 'a/b', '', '\ud800', null);
const cursorNumbers = fc.constantFrom(-1, 0, 1, 0.5, 253_402_214_400_000, 8.64e15, 2 ** 53 - 1);

/** Arbitrary text, arbitrary JSON, and the shapes of real cursors with other contents. */
export const forgedCursors = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 2 }),
  fc.tuple(fc.oneof(cursorNumbers, cursorParts), cursorParts).map(value => JSON.stringify(value)),
  fc
    .record({ lookupIndex: cursorNumbers, afterId: cursorParts })
    .map(value => JSON.stringify(value)),
);
