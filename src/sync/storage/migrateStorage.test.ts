import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { migrateStorage } from './migrateStorage';

const appendLetter = letter => async storage => {
  const { text } = await storage.getMany(['text']);
  return { text: text + letter };
};

it('marks empty storage with the current format version', async () => {
  const values = new Map();
  await migrateStorage(createMemoryStorage(values));

  expect(Object.fromEntries(values)).toEqual({ formatVersion: '1' });
});

it('runs the steps after the stored version, in order', async () => {
  const values = new Map(Object.entries({ formatVersion: '1', text: '' }));
  await migrateStorage(createMemoryStorage(values), ['a', 'b', 'c'].map(appendLetter));

  expect(Object.fromEntries(values)).toEqual({ formatVersion: '3', text: 'bc' });
});

it('keeps the version of the last completed step when a later one fails', async () => {
  const values = new Map([['text', '']]);
  const migrations = [appendLetter('a'), () => Promise.reject(new Error('Interrupted'))];

  await expect(migrateStorage(createMemoryStorage(values), migrations)).rejects.toThrow();
  expect(Object.fromEntries(values)).toEqual({ formatVersion: '1', text: 'a' });
});
