import { getFunctionsUrl } from '../../dev/backend/workspace';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { getPorts, LOOPBACK_HOST } from '../../dev/ports';
import { readPortBase } from '../../dev/readPortBase';

/** Keeps the test backend clear of the ports of `npm run dev`. */
const TEST_PORT_OFFSET = 20;

const portBase = readPortBase() + TEST_PORT_OFFSET;
const ports = getPorts(portBase);

export const testBackend = {
  host: LOOPBACK_HOST,
  portBase,
  ports,
  projectId: EMULATOR_PROJECT_ID,
  functionsUrl: getFunctionsUrl(ports),
  webUrl: `http://${LOOPBACK_HOST}:${ports.web}`,
};

/** The variables by which the Admin SDK and the rules testing library find the emulators. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
