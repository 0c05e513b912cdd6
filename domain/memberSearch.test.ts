import { createUser } from '../test/support/factories';
import { filterMembers, findNamesakeIds } from './memberSearch';

const FREDERIC = createUser({ id: 'fm', displayName: 'Frédéric Müller', email: 'fm@acme.test' });
const LEO = createUser({ id: 'leo', displayName: 'Leo Costa', email: 'lc@acme.test' });

test.each(['fre', ' MULLER ', 'müller fred', 'FM@acme'])('"%s" finds Frédéric Müller', text => {
  expect(filterMembers([FREDERIC, LEO], text)).toEqual([FREDERIC]);
});

test('blank text keeps everyone', () => {
  expect(filterMembers([FREDERIC, LEO], ' ')).toEqual([FREDERIC, LEO]);
});

test('the shared mail domain matches nobody', () => {
  expect(filterMembers([FREDERIC, LEO], 'acme')).toEqual([]);
});

test('names that differ only by case or accents are namesakes', () => {
  const otherLeo = createUser({ id: 'leo-2', displayName: 'Léo costa' });
  expect(findNamesakeIds([FREDERIC, LEO, otherLeo])).toEqual(['leo', 'leo-2']);
});
