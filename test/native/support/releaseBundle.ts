import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../../dev/projectRoot';
import { runProgram, runReactNative } from './commands';
import { readProjectFile } from './projectFiles';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment';

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

export function runMetro(platform: string, bundlePath: string, environment = RELEASE_ENVIRONMENT) {
  return runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=1',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    // Jest sets NODE_ENV to "test", which would select a different Babel configuration.
    { ...environment, NODE_ENV: 'production' },
  );
}

/** Invokes the compiler as the platform's release build does. */
function runHermesCompiler(platform: string, args: string[]) {
  if (platform === 'ios') {
    return runProgram('ios/hermesc.sh', ['-O', '-output-source-map', ...args], {
      env: { POD_HERMES_CLI_PATH: HERMESC_PATH },
    });
  }
  const [, gradleFlags] = readProjectFile('android/app/build.gradle').match(/hermesFlags = (.+)/);
  return runProgram(HERMESC_PATH, [...JSON.parse(gradleFlags), ...args]);
}

export async function buildReleaseBundle(platform: string, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  await runMetro(platform, bundlePath);
  await runHermesCompiler(platform, ['-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    modulePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
    // Hermes drops comments, and the Firebase SDK's comments mention emulator addresses.
    codeLines: readFileSync(bundlePath, 'utf8')
      .split('\n')
      .filter(line => !/^\s*(\/\/|\*)/.test(line)),
    bytecodeSize: statSync(bytecodePath).size,
  };
}
