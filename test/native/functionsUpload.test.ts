import { cpSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { PROJECT_ROOT } from '../../dev/projectRoot';
import { functions as functionsConfig } from '../../firebase.json';
import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import { parseReleaseSettings } from '../../src/config/releaseSettings';
import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runProgram } from './support/commands';
import { RELEASE_ENVIRONMENT } from './support/releaseEnvironment';

const DEFAULT_REGION = 'us-central1';

const uploadDirectory = createTemporaryDirectory();

/** Applies firebase.json's `ignore` list, whose patterns are names or `*.extension`. */
function isUploaded(filePath) {
  const { base, ext } = path.parse(filePath);
  return !functionsConfig.ignore.some(pattern => pattern === base || pattern === `*${ext}`);
}

/** Loads the functions as `firebase deploy` does, and returns what they declare. */
async function discoverFunctions() {
  const manifestPath = path.join(uploadDirectory, 'manifest.json');
  await runProgram(path.join(uploadDirectory, 'node_modules/.bin/firebase-functions'), [], {
    cwd: uploadDirectory,
    env: {
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
      GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  return require(manifestPath);
}

let manifest;

beforeAll(async () => {
  await runProgram('npm', ['run', 'build:functions']);
  cpSync(path.join(PROJECT_ROOT, functionsConfig.source), uploadDirectory, {
    recursive: true,
    filter: isUploaded,
  });
  await runProgram('npm', ['ci', '--prefer-offline', '--no-audit'], { cwd: uploadDirectory });
  manifest = await discoverFunctions();
}, BUILD_TIMEOUT_MS);

test('the upload installs and loads outside the checkout', () => {
  expect(Object.values(manifest.endpoints)).toContainEqual(
    expect.objectContaining({ callableTrigger: expect.anything() }),
  );
});

test('every function is in the region that the release app calls', () => {
  const regions = Object.values(manifest.endpoints).flatMap(
    ({ region }) => region ?? DEFAULT_REGION,
  );
  const { functionsRegion } = parseReleaseSettings(RELEASE_ENVIRONMENT);
  expect(new Set(regions)).toEqual(new Set([functionsRegion]));
});

test('the deployed dependencies have the versions that the tests run', () => {
  expect({ ...rootPackage.dependencies, ...rootPackage.devDependencies }).toMatchObject(
    functionsPackage.dependencies,
  );
});
