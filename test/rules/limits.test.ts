import { pick } from 'es-toolkit';
import { z } from 'zod';
import { idField } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { COMMENT_KINDS, TOGGLE_NAMES } from '../../domain/models';
import { findCaptures, RULES_SOURCE } from './support/sources';

/** Parses the literal that the first group of `pattern` captures in the rules. */
function readLiteral(pattern) {
  return JSON.parse(RULES_SOURCE.match(pattern)[1].replaceAll("'", '"'));
}

test("the rules' limits equal the domain's", () => {
  const ruleLimits = readLiteral(/function getLimits\(\) \{\s*return (\{[^}]+\})/);

  expect(ruleLimits).toEqual(pick(LIMITS, Object.keys(ruleLimits)));
});

test("the rules' toggle names equal the domain's", () => {
  expect(readLiteral(/toggles\.keys\(\)\.hasOnly\((\[[^\]]+\])/)).toEqual(TOGGLE_NAMES);
});

test("the rules' comment kinds equal the domain's", () => {
  expect(readLiteral(/comment\.kind in (\[[^\]]+\])/)).toEqual(COMMENT_KINDS);
});

test("the rules' id pattern equals the domain's", () => {
  const pattern = readLiteral(/function isId\(value\) \{\s*return value\.matches\(('.+')\)/);

  expect(`^${pattern}$`).toBe(z.toJSONSchema(idField).pattern);
});

test('the rules read only the caller, the item and the project', () => {
  const lookups = findCaptures(RULES_SOURCE, /\$\(database\)\/documents\/(\w+)/g);

  expect(lookups).toEqual(['users', 'workItems', 'projects']);
});
