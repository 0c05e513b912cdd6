import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestStore } from '../../test/support/testStore';
import { toastDismissed } from '../store/slices/toast';
import { useDraft } from './useDraft';

jest.useFakeTimers();

const KEY = 'chat:item-1';

function renderTwoInputs() {
  const store = createTestStore({ drafts: { [KEY]: { text: 'Half' } } });
  const { result } = renderHook(() => ({ lower: useDraft(KEY), upper: useDraft(KEY) }), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { store, result };
}

test('an input follows text that another input saves under its key', () => {
  const { result } = renderTwoInputs();
  act(() => result.current.upper.changeDraft({ text: 'Half done' }));
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.lower.draft.text).toBe('Half done');
});

test('an input empties when another input sends its draft', () => {
  const { result } = renderTwoInputs();
  act(() => result.current.upper.clearDraft());

  expect(result.current.lower.draft.text).toBe('');
});

test('an unrelated action does not revert text that is not saved yet', () => {
  const { store, result } = renderTwoInputs();
  act(() => {
    result.current.upper.changeDraft({ text: 'Half d' });
    result.current.upper.changeDraft({ text: 'Half done' });
    store.dispatch(toastDismissed());
  });

  expect(result.current.upper.draft.text).toBe('Half done');
});

test('erasing the text keeps the quoted message', () => {
  const { result } = renderTwoInputs();
  act(() => result.current.upper.changeDraft({ text: '', replyToId: 'message-1' }));
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.upper.draft.replyToId).toBe('message-1');
});
