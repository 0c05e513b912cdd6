/** Usage: `tsx test/support/withBackend.ts COMMAND [ARGUMENT...]` */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { reloadFunctions } from '../../dev/backend/functionsBundle';
import { runBackend } from '../../dev/backend/runBackend';
import { getWorkspace } from '../../dev/backend/workspace';
import { CommandError, runCommand } from '../../dev/cli/runCommand';
import { emulatorEnvironment, testBackend } from './backend';
import { hasPersistentBackend } from './persistentBackend';

async function runChild(command: string, args: string[], signal: AbortSignal): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...emulatorEnvironment, INTRAY_BACKEND_RUNNING: '1' },
  });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

runCommand(async signal => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new CommandError('Usage: tsx test/support/withBackend.ts COMMAND [ARGUMENT...]');
  }
  if (process.env.INTRAY_BACKEND_RUNNING) {
    return runChild(command, args, signal);
  }
  const { ports } = testBackend;
  const workspace = getWorkspace(ports);
  if (hasPersistentBackend(workspace)) {
    await reloadFunctions(workspace);
    return runChild(command, args, signal);
  }
  return runBackend({ ports, signal }, () => runChild(command, args, signal));
});
