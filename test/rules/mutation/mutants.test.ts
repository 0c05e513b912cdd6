import { RULES_SOURCE } from '../support/sources';
import { createMutants } from './mutants';

const RULES = `
    function getName() {
      return request.auth.uid;
    }

    function isKnown() {
      return getName() in ['a', 'b'];
    }

    function isReader() {
      return isKnown();
    }

    match /notes/{id} {
      // allow write: if false;
      allow read: if isReader()
        && (id == 'x' || id.size() > 3);
    }

    match /tags/{id} {
      allow get, delete: if id == 'y';
    }
`;

const findMutant = condition => createMutants(RULES).find(mutant => mutant.condition === condition);

test('creates one mutant for each condition, and none for values or comments', () => {
  expect(createMutants(RULES).map(mutant => mutant.condition)).toEqual([
    "getName() in ['a', 'b']",
    'isKnown()',
    'isReader()',
    "id == 'x'",
    'id.size() > 3',
    "id == 'y'",
  ]);
});

test('replaces only its own condition', () => {
  expect(findMutant('id.size() > 3').rules).toBe(RULES.replace('id.size() > 3', 'true'));
});

test('attributes a shared function to the collections that call it indirectly', () => {
  expect(findMutant("getName() in ['a', 'b']").collectionIds).toEqual(['notes']);
});

test('finds every condition of firestore.rules', () => {
  const conditionStarts = RULES_SOURCE.match(/^ *allow |^ *function (?!get)|&&|\|\|/gm);

  expect(createMutants(RULES_SOURCE)).toHaveLength(conditionStarts.length);
});
