import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createApp } from '../../src/createApp';
import { createPhoneServices } from '../../src/native/createPhoneServices';
import { createAuthPersistence } from '../../src/native/persistence';
import { createEmulatorClient } from '../createEmulatorClient';
import { createLocalPushService } from '../localPushService';
import { DEFAULT_PORT_BASE, getPorts, LOOPBACK_HOST } from '../ports';

// Babel inlines the variable from Metro's environment.
const ports = getPorts(Number(process.env.INTRAY_PORT_BASE || DEFAULT_PORT_BASE));
const services = createPhoneServices();
const { Root } = createApp(services, async () => {
  const persistence = createAuthPersistence();
  const firebase = createEmulatorClient({ host: LOOPBACK_HOST, ports, persistence });
  return { firebase, push: createLocalPushService(firebase, services.tray) };
});

AppRegistry.registerComponent(appName, () => Root);
