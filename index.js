import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/createApp';
import { parseReleaseSettings } from './src/config/releaseSettings';
import { createPhoneServices } from './src/native/createPhoneServices';
import { createAuthPersistence } from './src/native/persistence';
import { createFirebaseClient } from './src/repositories/firebaseClient';

async function connectBackend() {
  // Babel replaces each `process.env.NAME` with its value at build time.
  const settings = parseReleaseSettings({
    INTRAY_FIREBASE_PROJECT_ID: process.env.INTRAY_FIREBASE_PROJECT_ID,
    INTRAY_FIREBASE_API_KEY: process.env.INTRAY_FIREBASE_API_KEY,
    INTRAY_FIREBASE_APP_ID: process.env.INTRAY_FIREBASE_APP_ID,
    INTRAY_FORCE_LONG_POLLING: process.env.INTRAY_FORCE_LONG_POLLING,
  });
  return { firebase: createFirebaseClient(settings, createAuthPersistence()) };
}

// Metro inlines imports, so Firebase is not loaded until `connectBackend` is called.
const { Root } = createApp(createPhoneServices(), connectBackend);

AppRegistry.registerComponent(appName, () => Root);
