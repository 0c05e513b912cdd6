import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { createItem } from '../../test/support/factories';
import { LIMITS } from '../limits';
import { matchesQuery, parseSearchQuery } from '.';
import { getItemTerms, getQueryTerms, MAX_TERMS_PER_ITEM } from './terms';

test('an item has every term of each query that it matches', () => {
  const character = fc.constantFrom(...'aabBCéßİΣσ12 -上海𠮷ｶﾞー서버กิ㈱½\u0301');
  const text = fc.string({ unit: character, minLength: 20, maxLength: 40 });
  fc.assert(
    fc.property(text, fc.nat(10), fc.nat(20), (description, start, length) => {
      const item = createItem({ description });
      const query = parseSearchQuery(description.slice(start, start + length));
      fc.pre(matchesQuery(item, query));
      expect(difference(getQueryTerms(query), getItemTerms(item).allTerms)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('caps the terms of a description of random letters in alternating case', () => {
  const parts = fc.sample(fc.noBias(fc.stringMatching(/^[A-Z][a-z]$/)), {
    seed: 1,
    numRuns: LIMITS.descriptionLength / 2,
  });
  const { allTerms } = getItemTerms(createItem({ description: parts.join('') }));
  expect(allTerms).toHaveLength(MAX_TERMS_PER_ITEM);
});
