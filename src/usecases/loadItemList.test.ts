import { range } from 'es-toolkit';
import { loadItemList, loadNextItemPage } from './loadItemList';

const FILTER = { projectId: 'ops' };
const ITEMS = range(5).map(index => ({ id: `item${index}` }));
const PAGE_SIZE = 2;

async function callOperation(_name, { cursor }) {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: ITEMS.slice(Number(cursor), endIndex),
    nextCursor: endIndex < ITEMS.length ? String(endIndex) : null,
    totalCount: ITEMS.length,
  };
}

const dispatchThunk = thunk =>
  thunk(dispatchThunk, jest.fn(), { repositories: { operations: { callOperation } } });

test.each([
  [0, 2],
  [3, 4],
  [50, 5],
])('a minimum of %i items loads %i', async (minItemCount, expectedCount) => {
  const list = await dispatchThunk(loadItemList(FILTER, minItemCount));
  expect(list.items).toEqual(ITEMS.slice(0, expectedCount));
});

test('an item that moved to the next page is listed once', async () => {
  const firstPage = { filter: FILTER, items: ITEMS.slice(0, 2), nextCursor: '1', totalCount: 5 };
  const list = await dispatchThunk(loadNextItemPage(firstPage));
  expect(list.items).toEqual(ITEMS.slice(0, 3));
});
