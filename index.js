import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { parseReleaseSettings } from './src/config/releaseSettings';
import { createPhoneServices } from './src/native/createPhoneServices';
import { authPersistence } from './src/native/persistence';
import { createFirebaseClient } from './src/repositories/firebaseClient';

// Babel replaces each `process.env.NAME` with its value at build time.
const settings = parseReleaseSettings({
  INTRAY_FIREBASE_PROJECT_ID: process.env.INTRAY_FIREBASE_PROJECT_ID,
  INTRAY_FIREBASE_API_KEY: process.env.INTRAY_FIREBASE_API_KEY,
  INTRAY_FIREBASE_APP_ID: process.env.INTRAY_FIREBASE_APP_ID,
  INTRAY_FORCE_LONG_POLLING: process.env.INTRAY_FORCE_LONG_POLLING,
});
const App = createApp(createPhoneServices(createFirebaseClient(settings, authPersistence)));

AppRegistry.registerComponent(appName, () => App);
