import path from 'node:path';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { LOCAL_PUSH_TOKEN } from '../../dev/localPushService';
import { LOOPBACK_HOST } from '../../dev/ports';
import { SAMPLE_PASSWORD, SAMPLE_USERS } from '../../dev/sample/users';
import { BUILD_TIMEOUT_MS, createTemporaryDirectory } from './support/commands';
import { buildReleaseBundle, runMetro } from './support/releaseBundle';
import { RELEASE_ENVIRONMENT } from './support/releaseEnvironment';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE = 5_500_000;
const ANDROID_EMULATOR_HOST = '10.0.2.2';

const outputDirectory = createTemporaryDirectory();
const bundlesByPlatform = {};

// The Hermes compiler uses one core, so the platforms are built concurrently.
beforeAll(async () => {
  await Promise.all(
    PLATFORMS.map(async platform => {
      bundlesByPlatform[platform] = await buildReleaseBundle(platform, outputDirectory);
    }),
  );
}, BUILD_TIMEOUT_MS);

test('a release without Firebase settings fails to build', async () => {
  const environment = { ...RELEASE_ENVIRONMENT, INTRAY_FIREBASE_API_KEY: '' };
  await expect(
    runMetro('android', path.join(outputDirectory, 'unconfigured.js'), environment),
  ).rejects.toThrow(/\.env\.release.*INTRAY_FIREBASE_API_KEY/s);
});

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let bundle;

  const findModules = pattern => bundle.modulePaths.filter(modulePath => pattern.test(modulePath));
  const findLines = texts =>
    bundle.codeLines.filter(line => texts.some(text => line.includes(text)));

  beforeAll(() => {
    bundle = bundlesByPlatform[platform];
    process.stdout.write(`${platform} bytecode: ${bundle.bytecodeSize} bytes\n`);
  });

  test('compiles to at most 5.5 MB of Hermes bytecode', () => {
    expect(bundle.bytecodeSize).toBeLessThanOrEqual(MAX_BYTECODE_SIZE);
  });

  test('contains the app and the phone adapters', () => {
    expect(findModules(/^src\//)).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/native/createPhoneServices.ts']),
    );
  });

  test('contains the Firebase settings', () => {
    const settings = Object.entries(RELEASE_ENVIRONMENT).map(
      ([name, value]) => `${name}: "${value}"`,
    );
    expect(findLines(settings)).toHaveLength(settings.length);
  });

  test('contains no development, test or server module', () => {
    expect(findModules(/^(dev|test|functions)\/|\.test\.tsx?$/)).toEqual([]);
  });

  test('contains no test login', () => {
    const emails = Object.values(SAMPLE_USERS).map(({ email }) => email);
    expect(findLines([...emails, SAMPLE_PASSWORD, LOCAL_PUSH_TOKEN])).toEqual([]);
  });

  test('contains no emulator address', () => {
    expect(findLines([EMULATOR_PROJECT_ID, LOOPBACK_HOST, ANDROID_EMULATOR_HOST])).toEqual([]);
  });

  // With two copies, Auth registers itself in a registry that the app does not use.
  test('contains one copy of @firebase/app', () => {
    expect(findModules(/@firebase\/app\/dist\//)).toHaveLength(1);
  });

  test("contains Firebase Auth's React Native build, which persists the session", () => {
    expect(findModules(/@firebase\/auth\/dist\/rn\/index\.js$/)).toHaveLength(1);
  });
});
