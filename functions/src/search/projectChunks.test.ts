import { range } from 'es-toolkit';
import { chunkProjectIds } from './projectChunks';

test.each(range(10))('stays within the query limits with %i other clauses', clauseCount => {
  const projectIds = range(600).map(String);
  const chunks = chunkProjectIds(projectIds, clauseCount);
  expect(chunks.flat()).toEqual(projectIds);
  expect(chunks[0].length).toBeLessThanOrEqual(30);
  expect(chunks[0].length * (clauseCount + 1)).toBeLessThanOrEqual(100);
});
