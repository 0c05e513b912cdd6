import { execa } from 'execa';
import { CommandError } from '../cli/runCommand';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { PROJECT_ROOT } from '../projectRoot';

export async function assertBackendRunning(ports: Ports): Promise<void> {
  await fetch(`http://${LOOPBACK_HOST}:${ports.auth}`).catch(() => {
    throw new CommandError(
      `No backend is listening on port ${ports.auth}. Run "npm run dev" first, with the same INTRAY_PORT_BASE.`,
    );
  });
}

/**
 * Builds and launches the debug app with this script's arguments, and serves its JavaScript until
 * `signal` aborts. Metro is a child process so that it inherits INTRAY_PORT_BASE; the terminal
 * window that the React Native CLI would open does not.
 */
export async function runDebugBuild(platform: 'android' | 'ios', signal: AbortSignal) {
  const runCli = execa({
    cwd: PROJECT_ROOT,
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
  });
  // The build owns stdin, because it may prompt for a device.
  await Promise.all([
    runCli('react-native', ['start', '--no-interactive']),
    runCli('react-native', [`run-${platform}`, '--no-packager', ...process.argv.slice(2)]),
  ]);
}
