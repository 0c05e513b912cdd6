import './support/datePickerNativeModule';
import './support/notifeeNativeModule';
import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createApp } from '../../src/createApp';
import { installationStorage } from '../../src/native/persistence';
import { readProjectFile } from '../native/support/projectFiles';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The real app would connect to the configured Firebase project.
jest.mock('../../src/createApp', () => ({ createApp: jest.fn(() => ({})) }));
jest.mock('../../src/config/releaseSettings', () => ({
  parseReleaseSettings: () => ({ options: { projectId: 'demo-entry', apiKey: 'unused' } }),
}));

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const getStoredItem = jest.spyOn(installationStorage, 'getItem');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let backend;

beforeAll(async () => {
  require('../../index');
  const [, connectBackend] = createApp.mock.lastCall;
  backend = await connectBackend();
  await backend.firebase.auth.authStateReady();
});

test('registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain(appName);
});

test('injects no PushService', () => {
  expect(backend).not.toHaveProperty('push');
});

test('registers one background notification handler before any component mounts', () => {
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test("registers the headless task that Android's activity starts when it pauses", () => {
  const activity = readProjectFile('android/app/src/main/java/app/intray/MainActivity.kt');
  const [, taskKey] = /taskKey = "(\w+)"/.exec(activity);
  expect(registerHeadlessTask).toHaveBeenCalledWith(taskKey, expect.any(Function));
});

test('Auth restores its session from AsyncStorage', () => {
  expect(getStoredItem).toHaveBeenCalledWith(expect.stringContaining('firebase:authUser:'));
});
