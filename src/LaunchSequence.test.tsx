import { launchSignedInApp } from '../test/phone/support/launchApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishAnimations } from '../test/phone/support/renderWithTheme';
import { queryHeading } from '../test/phone/support/userActions';
import { FirstFrame } from './navigation/FirstFrame';

// A phone queues touches while JavaScript renders the full app, and delivers them afterwards.
describe('a first frame that still covers the mounted app', () => {
  beforeEach(async () => {
    const { restart } = await launchSignedInApp();
    let resolveLoading;
    await restart({ deferredLoading: new Promise(resolve => (resolveLoading = resolve)) });
    await act(async () => resolveLoading());
  });

  test('a touch that never ends leaves the app mounted', async () => {
    fireEvent(screen.getByTestId('first-frame', { includeHiddenElements: true }), 'touchStart');
    await finishAnimations();
    expect(queryHeading('Inbox')).toBeOnTheScreen();
  });

  test('a tap opens its screen', async () => {
    fireEvent(screen.UNSAFE_getByType(FirstFrame.type), 'navigate', { name: 'Outbox' });
    await finishAnimations();
    expect(queryHeading('Outbox')).toBeOnTheScreen();
  });
});

test('a failure to load the rest of the app is thrown', async () => {
  const { restart } = await launchSignedInApp();
  let rejectLoading;
  await restart({ deferredLoading: new Promise((_resolve, reject) => (rejectLoading = reject)) });
  const failLoading = async () => act(async () => rejectLoading(new Error('Loading failed')));
  await expect(failLoading()).rejects.toThrow('Loading failed');
});
