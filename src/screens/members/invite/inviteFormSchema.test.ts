import { range } from 'es-toolkit';
import { parseInput } from '../../../../domain/errors';
import { inviteFormSchema } from './inviteFormSchema';

const parseEmails = (emails: string) =>
  parseInput(inviteFormSchema, { emails, role: 'member', projectIds: [] }).emails;

test('parses a pasted list into distinct addresses', () => {
  expect(parseEmails('Ada Obi <Ada@acme.test>; bo@acme.test\nada@acme.test')).toEqual([
    'ada@acme.test',
    'bo@acme.test',
  ]);
});

test('names a mistyped address instead of dropping it', () => {
  expect(() => parseEmails('ada@acme.test, bo.acme.test')).toThrow(
    'Not an e-mail address: “bo.acme.test”.',
  );
});

test('quotes three invalid fragments and counts the rest', () => {
  expect(() => parseEmails('a, b, c, d, e')).toThrow('“a”, “b”, “c” and 2 more.');
});

test('refuses an empty list', () => {
  expect(() => parseEmails(' \n')).toThrow('Enter at least one e-mail address.');
});

test('refuses 101 addresses', () => {
  const emails = range(101).map(index => `user${index}@acme.test`);
  expect(() => parseEmails(emails.join())).toThrow('Invite at most 100 people at a time.');
});
