import { act, renderHook } from '@testing-library/react-native';
import { useThreadScroll } from './useThreadScroll';

const UNMOUNTED_LIST_EVENT = {
  nativeEvent: {
    contentOffset: { y: 0 },
    contentSize: { height: 0 },
    layoutMeasurement: { height: 0 },
  },
};

test('a late scroll event of the replaced list does not return to the end', async () => {
  const { result } = await renderHook(() => useThreadScroll(null, jest.fn()));
  await act(() => result.current.showRow('m1'));
  await act(() => result.current.handleScroll(UNMOUNTED_LIST_EVENT));
  expect(result.current.isAtEnd).toBe(false);
});
