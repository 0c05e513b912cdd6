import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { CommandError } from '../cli/runCommand';
import { EMULATOR_PROJECT_ID } from '../emulatorProject';
import type { Ports } from '../ports';
import { waitUntil } from '../waitUntil';
import { readLog, START_TIMEOUT_MS, waitForFunctions } from './emulatorLog';
import type { Workspace } from './workspace';

/**
 * Runs the CLI with a watchdog that terminates its process group when file descriptor 3 closes,
 * so the emulators also stop when this process is killed.
 */
const CLI_WITH_WATCHDOG = '(read -r line <&3; kill 0) & exec firebase "$@"';

/** Keeps the Firebase CLI off the network, on its own ports, and apart from other instances. */
function getCliEnvironment(workspace: Workspace, ports: Ports): NodeJS.ProcessEnv {
  return {
    ...process.env,
    // Google's libraries otherwise probe the cloud metadata server for credentials.
    METADATA_SERVER_DETECTION: 'none',
    // The CLI posts its state to an editor extension, by default on a fixed port.
    VSCODE_WEBHOOK_PORT: String(ports.cliWebhook),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Discovers functions through a file instead of a server on a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each concurrent call takes a process of about 140 MB.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // The JVM's optimizing compiler takes half of the Firestore emulator's CPU time.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    XDG_CONFIG_HOME: workspace.directory,
    // The hub's locator file is named by project id, which all instances share.
    TMPDIR: workspace.directory,
  };
}

function getDataArguments(dataDirectory: string | undefined): string[] {
  if (!dataDirectory) {
    return [];
  }
  const importArguments = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importArguments, '--export-on-exit', dataDirectory];
}

export function spawnEmulators(workspace: Workspace, ports: Ports, dataDirectory?: string) {
  const logDescriptor = openSync(workspace.logFile, 'w');
  const cli = spawn(
    'sh',
    [
      '-c',
      CLI_WITH_WATCHDOG,
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      ...getDataArguments(dataDirectory),
    ],
    {
      cwd: workspace.directory,
      env: getCliEnvironment(workspace, ports),
      stdio: ['ignore', logDescriptor, logDescriptor, 'pipe'],
      // Keeps the terminal's Ctrl-C from the CLI, which skips its export on a second signal.
      detached: true,
    },
  );
  closeSync(logDescriptor);
  const exited = once(cli, 'exit');

  async function waitUntilReady(signal: AbortSignal): Promise<void> {
    await waitUntil(
      async () => {
        signal.throwIfAborted();
        if (cli.exitCode !== null || cli.signalCode !== null) {
          throw new CommandError(`The emulators failed to start. See ${workspace.logFile}`);
        }
        return (await readLog(workspace)).includes('All emulators ready');
      },
      { description: `the emulators (${workspace.logFile})`, timeoutMs: START_TIMEOUT_MS },
    );
    await waitForFunctions(workspace);
  }

  async function stop(): Promise<void> {
    cli.kill('SIGINT');
    await exited;
  }

  return { exited, waitUntilReady, stop };
}
