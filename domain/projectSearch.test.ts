import { createProject } from '../test/support/factories';
import { filterProjects } from './projectSearch';

const CAFE = createProject({ key: 'FIT', name: 'Café opening' });
const OPERATIONS = createProject({ key: 'OPS', name: 'Operations' });

test.each(['fit', 'CAFE', ' cafe  opening ', 'opening fit'])('%j finds the project', text => {
  expect(filterProjects([CAFE, OPERATIONS], text)).toEqual([CAFE]);
});

test('blank text keeps every project', () => {
  expect(filterProjects([CAFE, OPERATIONS], ' ')).toEqual([CAFE, OPERATIONS]);
});
