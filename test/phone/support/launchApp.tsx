import './datePickerNativeModule';
import '@shopify/flash-list/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { FullApp } from '../../../src/FullApp';
import { PhoneDatePicker } from '../../../src/native/PhoneDatePicker';
import { signedIn } from '../../../src/store/slices/session';
import { startLaunch } from '../../../src/sync/startLaunch';
import { startSync } from '../../../src/sync/startSync';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createFakeServer, USER } from './createFakeServer';
import { createTestTray } from './createTestTray';
import { notifeeNativeModule } from './notifeeNativeModule';
import { finishAnimations } from './renderWithTheme';

// The provider renders nothing until it has metrics, which no native view reports in Jest.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: require('./phoneMetrics').PHONE_METRICS,
}));

const AUTHORIZED_SETTINGS = { authorizationStatus: 1, android: {}, ios: {} };

/** Noon of Wednesday 13 January 2027 in the local time zone. */
const LAUNCH_TIME = new Date(2027, 0, 13, 12);

const consoleError = jest.spyOn(console, 'error').mockImplementation();
let areConsoleErrorsAllowed;
let rootTask;

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  areConsoleErrorsAllowed = false;
  jest.clearAllMocks();
  notifeeNativeModule.getNotificationSettings.mockResolvedValue(AUTHORIZED_SETTINGS);
});

afterEach(() => {
  rootTask?.cancel();
  if (!areConsoleErrorsAllowed) {
    expect(consoleError).not.toHaveBeenCalled();
  }
});

export function allowConsoleErrors() {
  areConsoleErrorsAllowed = true;
}

function createTestDevice() {
  const unsubscribe = () => {};
  const reportTrue = handler => {
    handler(true);
    return unsubscribe;
  };
  return {
    onConnectivityChange: reportTrue,
    onForegroundChange: jest.fn(reportTrue),
    onLinkOpen: () => unsubscribe,
  };
}

/**
 * Renders the whole app with its real store, sagas, navigation and phone adapters. A console error
 * fails the test. The app stays at its first frame until `deferredLoading` resolves.
 */
export async function launchApp({
  server = createFakeServer(),
  storedValues = new Map(),
  deferredLoading = Promise.resolve(),
} = {}) {
  const { tray, ...trayEvents } = createTestTray();
  const services = {
    storage: createMemoryStorage(storedValues),
    device: createTestDevice(),
    tray,
    clipboard: { setString: jest.fn() },
    DatePicker: PhoneDatePicker,
    setPlatformColorScheme: jest.fn(),
  };
  const { store, snapshotRestoration } = startLaunch(services);
  async function finishLaunch() {
    await Promise.all([snapshotRestoration, deferredLoading]);
    ({ rootTask } = startSync(services, server.repositories, store));
    return FullApp;
  }
  render(<App services={services} store={store} finishLaunch={finishLaunch} />);
  await finishAnimations();

  return {
    ...trayEvents,
    server,
    store,
    async setForeground(isForeground) {
      const [reportForeground] = services.device.onForegroundChange.mock.lastCall;
      act(() => reportForeground(isForeground));
      await finishAnimations();
    },
    /** Ends the process, and launches the app again on the same storage. */
    restart(options = {}) {
      screen.unmount();
      rootTask.cancel();
      return launchApp({ server, storedValues, ...options });
    },
  };
}

export async function launchSignedInApp() {
  const app = await launchApp();
  act(() => {
    app.store.dispatch(signedIn(USER.id));
  });
  await finishAnimations();
  return app;
}
