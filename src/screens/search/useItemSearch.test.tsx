import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { AppError } from '../../../domain/errors';
import { createChatStore } from '../../../test/support/chatStore';
import { createItem } from '../../../test/support/factories';
import { useItemSearch } from './useItemSearch';

const PUMP = createItem({ number: 2, title: 'Pump' });
const VALVE = createItem({ number: 3, title: 'Valve' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runTimers = () => act(() => jest.runOnlyPendingTimersAsync());

function renderSearch() {
  const requests = [];
  const callOperation = (_name, input) =>
    new Promise((resolve, reject) => requests.push({ input, resolve, reject }));
  const store = createChatStore({ operations: { callOperation } });
  const { result } = renderHook(useItemSearch, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const typeTexts = async (...texts) => {
    texts.forEach(text => act(() => result.current.searchItems(text)));
    await runTimers();
  };
  return { result, requests, typeTexts };
}

test('asks the server once for a burst of keystrokes', async () => {
  const { requests, typeTexts } = renderSearch();
  await typeTexts('pu', 'pum', 'pump');
  expect(requests.map(request => request.input.query)).toEqual(['pump']);
});

test('ignores a late reply to an earlier query', async () => {
  const { result, requests, typeTexts } = renderSearch();
  await typeTexts('pump');
  await typeTexts('valve');
  await act(async () => requests[1].resolve({ items: [VALVE], nextCursor: null }));
  await act(async () => requests[0].resolve({ items: [PUMP], nextCursor: null }));
  expect(result.current.results.items).toEqual([VALVE]);
});

test('fetches past an empty page', async () => {
  const { requests, typeTexts } = renderSearch();
  await typeTexts('pump');
  await act(async () => requests[0].resolve({ items: [], nextCursor: 'page-2' }));
  await runTimers();
  expect(requests[1].input).toEqual({ query: 'pump', cursor: 'page-2' });
});

test('keeps the cached matches when the server fails', async () => {
  const { result, requests, typeTexts } = renderSearch();
  await typeTexts('sensor');
  await act(async () => requests[0].reject(new AppError('server')));
  expect(result.current.results).toMatchObject({ status: 'failed', items: [{ key: 'OPS-1' }] });
});
