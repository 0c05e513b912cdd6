/** Usage: `tsx test/support/withBackend.ts COMMAND [ARGUMENT...]` */
import './setEmulatorEnvironment';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { reloadFunctions } from '../../dev/backend/functionsBundle';
import { getWorkspace } from '../../dev/backend/workspace';
import { CommandError, runCommand } from '../../dev/cli/runCommand';
import { testBackends } from './backend';
import { hasPersistentBackend } from './persistentBackend';
import { runTestBackends } from './runTestBackends';

async function runChild(command: string, args: string[], signal: AbortSignal): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, INTRAY_BACKEND_RUNNING: '1' },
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
  const workspaces = testBackends.map(({ ports }) => getWorkspace(ports));
  if (workspaces.every(hasPersistentBackend)) {
    await Promise.all(workspaces.map(workspace => reloadFunctions(workspace)));
    return runChild(command, args, signal);
  }
  return runTestBackends(signal, () => runChild(command, args, signal));
});
