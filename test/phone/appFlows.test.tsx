import { dialogModule } from './support/datePickerNativeModule';
import { notifeeNativeModule } from './support/notifeeNativeModule';
import { EventType } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as itemTabsModule from '../../src/screens/item/ItemTabs';
import { createNotification } from '../support/factories';
import { PASSWORD, USER } from './support/createFakeServer';
import { describeOnPlatform } from './support/describeOnPlatform';
import { allowConsoleErrors, launchApp, launchSignedInApp } from './support/launchApp';
import { finishAnimations } from './support/renderWithTheme';
import { pressLabel, pressTexts, queryHeading, typeText } from './support/userActions';

async function sendChatMessage(body) {
  await pressTexts('OPS-1', 'Chat');
  await typeText('Message', body);
  await pressLabel('Send');
}

describe('sign-in', () => {
  async function signIn(password) {
    await launchApp();
    await typeText('E-mail', USER.email);
    await typeText('Password', password);
    await pressTexts('Sign in');
  }

  test('the correct password opens the inbox', async () => {
    await signIn(PASSWORD);
    expect(screen.getByText('Order spare seals')).toBeOnTheScreen();
  });

  test('a wrong password shows an error and keeps the address', async () => {
    await signIn('wrong-password');
    expect(screen.getByRole('alert')).toHaveTextContent(/password/i);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(USER.email);
  });
});

describe('the first frame of a launch from the cache', () => {
  /** Returns a function that lets the rest of the app load. */
  async function launchToFirstFrame() {
    const { restart } = await launchSignedInApp();
    let resolveLoading;
    await restart({ deferredLoading: new Promise(resolve => (resolveLoading = resolve)) });
    return async () => {
      resolveLoading();
      await finishAnimations();
    };
  }

  test('a tapped card opens its item once the app has loaded', async () => {
    const finishLoading = await launchToFirstFrame();
    await pressTexts('OPS-2');
    await finishLoading();
    expect(queryHeading('Order spare seals')).toBeOnTheScreen();
  });

  test('a tapped tab opens once the app has loaded', async () => {
    const finishLoading = await launchToFirstFrame();
    await pressTexts('Chats');
    await finishLoading();
    expect(queryHeading('Chats')).toBeOnTheScreen();
  });

  test('a chosen segment is kept when the app loads', async () => {
    const finishLoading = await launchToFirstFrame();
    await pressTexts('Pinned');
    await finishLoading();
    expect(screen.getByRole('tab', { name: 'Pinned' })).toBeSelected();
  });

  test('a touched card stays mounted while the app loads', async () => {
    const finishLoading = await launchToFirstFrame();
    const card = screen.getByText('OPS-2');
    fireEvent(card, 'touchStart');
    await finishLoading();
    expect(card).toBeOnTheScreen();
  });

  test('the whole list appears when the touch ends', async () => {
    const finishLoading = await launchToFirstFrame();
    fireEvent(screen.getByText('OPS-2'), 'touchStart');
    await finishLoading();
    fireEvent(screen.getByText('OPS-2'), 'touchEnd');
    await finishAnimations();
    expect(screen.getByText('Refresh')).toBeOnTheScreen();
  });
});

describe('a launch from the cache', () => {
  test('sends a chat message', async () => {
    const { server, restart } = await launchSignedInApp();
    await restart();
    await sendChatMessage('The sensor is fitted');
    expect(server.getMessages()).toMatchObject([
      { itemId: 'item-1', body: 'The sensor is fitted' },
    ]);
    expect(screen.getByLabelText(/^Sent at/)).toBeOnTheScreen();
  });

  test('queues a chat message while the server is unreachable', async () => {
    const { server, restart } = await launchSignedInApp();
    server.disconnect();
    await restart();
    await sendChatMessage('The sensor is fitted');
    expect(screen.getByText('The sensor is fitted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
  });
});

describe('an assignment that arrives in the background', () => {
  async function receiveAssignment(app) {
    await app.setForeground(false);
    const fields = { itemId: 'item-2', itemKey: 'OPS-2', itemTitle: 'Order spare seals' };
    act(() => app.server.addNotification(createNotification({ ...fields, at: Date.now() })));
    await finishAnimations();
    return notifeeNativeModule.displayNotification.mock.lastCall[0];
  }

  /** Android reports the press before the app is in front, and iOS after. */
  async function pressNotification(app, notification) {
    const emitEvent = Platform.OS === 'android' ? app.emitBackgroundEvent : app.emitForegroundEvent;
    await act(() => emitEvent({ type: EventType.PRESS, detail: { notification } }));
    await app.setForeground(true);
  }

  test('is shown in the tray', async () => {
    expect(await receiveAssignment(await launchSignedInApp())).toMatchObject({
      title: expect.stringContaining('Lena'),
      body: 'OPS-2 Order spare seals',
    });
  });

  test('opens its item when pressed', async () => {
    const app = await launchSignedInApp();
    await pressNotification(app, await receiveAssignment(app));
    expect(queryHeading('OPS-2')).toBeOnTheScreen();
  });

  test('opens its item above the inbox when the press launches the app', async () => {
    const app = await launchSignedInApp();
    const notification = await receiveAssignment(app);
    notifeeNativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
    await app.restart();
    expect(queryHeading('OPS-2')).toBeOnTheScreen();
    await pressLabel('Back');
    expect(queryHeading('Inbox')).toBeOnTheScreen();
  });

  test('opens its item only after an open sheet has closed', async () => {
    const app = await launchSignedInApp();
    await pressTexts('OPS-1', 'Reject');
    await pressNotification(app, await receiveAssignment(app));
    expect(queryHeading('Reject')).toBeOnTheScreen();
    await pressLabel('Close');
    expect(queryHeading('OPS-2')).toBeOnTheScreen();
  });
});

describe('the date picker', () => {
  const PICKED_DAY = '2027-01-12';
  const timestamp = new Date(2027, 0, 12, 23, 30).getTime();
  let server;

  beforeEach(async () => {
    ({ server } = await launchSignedInApp());
    await pressTexts('OPS-1');
  });

  const getSavedDueDates = () =>
    server.getOperationInputs('updateItem').map(({ edit }) => edit.dueDate);
  const getLoggedDates = () => server.getOperationInputs('logTime').map(({ date }) => date);

  describeOnPlatform('ios', () => {
    async function pickDay() {
      const [calendar] = screen.UNSAFE_getAllByProps({ displayIOS: 'inline' });
      fireEvent(calendar, 'change', { nativeEvent: { timestamp } });
      await finishAnimations();
    }

    test('sets a due date only when it is confirmed', async () => {
      await pressLabel('Due date: None');
      await pickDay();
      expect(getSavedDueDates()).toEqual([]);
      await pressTexts(/^Set /);
      expect(getSavedDueDates()).toEqual([PICKED_DAY]);
    });

    test('logs time on the picked day', async () => {
      await pressTexts('Time', 'Log time');
      await pressLabel('Show calendar');
      await pickDay();
      await pressTexts('Log 1 hour');
      expect(getLoggedDates()).toEqual([PICKED_DAY]);
    });
  });

  describeOnPlatform('android', () => {
    beforeEach(() => {
      dialogModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    });

    test('sets the due date that the dialog returns', async () => {
      await pressLabel('Due date: None');
      await pressTexts('Choose a date');
      expect(getSavedDueDates()).toEqual([PICKED_DAY]);
    });

    test('logs time on the day that the dialog returns', async () => {
      await pressTexts('Time', 'Log time');
      await pressLabel('Show calendar');
      await pressTexts('Log 1 hour');
      expect(getLoggedDates()).toEqual([PICKED_DAY]);
    });
  });
});

describe('a screen that throws while rendering', () => {
  let itemTabs;

  beforeEach(async () => {
    allowConsoleErrors();
    itemTabs = jest.spyOn(itemTabsModule, 'ItemTabs').mockImplementation(() => {
      throw new Error('ItemTabs failed to render');
    });
    await launchSignedInApp();
    await pressTexts('OPS-1');
  });

  afterEach(() => itemTabs.mockRestore());

  test('shows an error with a way back', async () => {
    expect(screen.getByText(/could not be shown/)).toBeOnTheScreen();
    await pressLabel('Back');
    expect(queryHeading('Inbox')).toBeOnTheScreen();
  });

  test('renders again on Retry', async () => {
    itemTabs.mockRestore();
    await pressTexts('Retry');
    expect(queryHeading('Replace the pressure sensor')).toBeOnTheScreen();
  });
});

test('every tab renders', async () => {
  await launchSignedInApp();
  for (const tabName of ['Chats', 'Notifications', 'Dashboards', 'More']) {
    await pressLabel(tabName);
    expect(queryHeading(tabName)).toBeOnTheScreen();
  }
});

test('a switch has a native accessibility label', async () => {
  await launchSignedInApp();
  await pressTexts('More', 'Settings');
  expect(screen.getByLabelText('Mentions').props.accessibilityLabel).toBe('Mentions');
});
