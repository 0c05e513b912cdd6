/** Points the Admin SDK and the rules testing library at this worker's backend. */
import { testBackend } from './backend';

const { host, ports, projectId } = testBackend;

Object.assign(process.env, {
  GCLOUD_PROJECT: projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
