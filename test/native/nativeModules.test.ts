import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/projectRoot';
import { dependencies } from '../../package.json';
import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runReactNative } from './support/commands';
import { readProjectFile } from './support/projectFiles';

const PLATFORMS = ['android', 'ios'];

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(path.join(PROJECT_ROOT, 'node_modules', name, 'android')),
);
const codegenLibraries = nativePackages.flatMap(
  name =>
    JSON.parse(readProjectFile(`node_modules/${name}/package.json`)).codegenConfig?.name ?? [],
);

describe('autolinking', () => {
  let config;

  beforeAll(async () => {
    config = JSON.parse(await runReactNative(['config']));
  }, BUILD_TIMEOUT_MS);

  test('finds both native projects', () => {
    expect(config.project).toMatchObject({
      android: { applicationId: 'app.intray', mainActivity: '.MainActivity' },
      ios: { xcodeProject: { name: expect.stringMatching(/^Intray\./) } },
    });
  });

  test.each(PLATFORMS)('links every native dependency on %s', platform => {
    const linkedPackages = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    expect(new Set(linkedPackages)).toEqual(new Set(nativePackages));
  });
});

describe.each(PLATFORMS)('codegen for %s', platform => {
  const outputDirectory = createTemporaryDirectory();

  beforeAll(
    () => runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]),
    BUILD_TIMEOUT_MS,
  );

  test.each(codegenLibraries)('generates %s', libraryName => {
    const generatedPaths = readdirSync(outputDirectory, { recursive: true });
    expect(generatedPaths).toContainEqual(expect.stringContaining(libraryName));
  });
});
