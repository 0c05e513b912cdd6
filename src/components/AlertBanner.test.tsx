import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { finishAnimations, renderWithTheme } from '../../test/phone/support/renderWithTheme';
import { createNotification } from '../../test/support/factories';
import { createTestStore } from '../../test/support/testStore';
import { bannerRaised } from '../store/slices/alerts';
import { AlertBanner } from './AlertBanner';
import { Sheet } from './ui';
import { OpenModalsProvider } from './ui/OpenModals';

jest.useFakeTimers();

const queryBanner = () =>
  screen.queryByText(/assigned you an item/, { includeHiddenElements: true });
const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

/** Returns a function that closes the sheet. */
function renderBanner({ isSheetVisible }) {
  const notification = createNotification();
  const store = createTestStore({ unreadNotifications: { [notification.id]: notification } });
  store.dispatch(bannerRaised([notification.id]));
  const createTree = isVisible => (
    <Provider store={store}>
      <OpenModalsProvider>
        <AlertBanner onOpen={jest.fn()} />
        <Sheet isVisible={isVisible} title="Log time" onClose={jest.fn()} />
      </OpenModalsProvider>
    </Provider>
  );
  renderWithTheme(createTree(isSheetVisible));
  return () => screen.rerender(createTree(false));
}

test('a banner times out', async () => {
  renderBanner({ isSheetVisible: false });
  expect(queryBanner()).toBeOnTheScreen();

  await advanceOneMinute();
  expect(queryBanner()).toBeNull();
});

test('a banner behind a sheet is still shown when the sheet closes', async () => {
  const closeSheet = renderBanner({ isSheetVisible: true });
  await advanceOneMinute();

  closeSheet();
  await finishAnimations();
  expect(queryBanner()).toBeOnTheScreen();
});

test('a banner times out after the sheet that covered it has closed', async () => {
  const closeSheet = renderBanner({ isSheetVisible: true });
  await finishAnimations();
  closeSheet();
  await finishAnimations();

  await advanceOneMinute();
  expect(queryBanner()).toBeNull();
});
