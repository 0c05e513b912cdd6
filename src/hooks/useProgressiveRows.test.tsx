import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useProgressiveRows } from './useProgressiveRows';

test('returns the first rows on mounting, and then every row', () => {
  const rowCounts = [];
  renderHook(() => rowCounts.push(useProgressiveRows(range(50)).length));
  expect(rowCounts).toEqual([12, 50]);
});
