import { once } from 'node:events';
import { CommandError } from '../cli/runCommand';
import type { Ports } from '../ports';
import { spawnEmulators } from './emulators';
import { buildFunctions } from './functionsBundle';
import { startMailCatcher } from './mailCatcher';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';
import { createWorkspace, removeWorkspace, type Workspace } from './workspace';

interface BackendOptions {
  ports: Ports;
  signal: AbortSignal;
  /** Data is imported from here at start and exported at exit. Without it, nothing is kept. */
  dataDirectory?: string;
}

export interface Backend {
  workspace: Workspace;
  /** Resolves when `signal` aborts, and rejects if the emulators exit first. */
  waitForInterrupt(): Promise<void>;
}

/** Runs `task` while the mail catcher and the emulators are up, and always stops them after it. */
export async function runBackend<Result>(
  { ports, signal, dataDirectory }: BackendOptions,
  task: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const interrupted = once(signal, 'abort');
  assertToolsInstalled();
  await assertPortsFree(ports);
  console.log('Starting the emulators…');
  const workspace = await createWorkspace(ports);
  await buildFunctions(workspace);
  const mailCatcher = await startMailCatcher(ports);
  const emulators = spawnEmulators(workspace, ports, dataDirectory);

  async function waitForInterrupt(): Promise<void> {
    await Promise.race([interrupted, emulators.exited]);
    if (!signal.aborted) {
      throw new CommandError(`The emulators exited unexpectedly. See ${workspace.logFile}`);
    }
  }

  try {
    await emulators.waitUntilReady(signal);
    return await task({ workspace, waitForInterrupt });
  } finally {
    await emulators.stop();
    mailCatcher.stop();
    await removeWorkspace(workspace);
  }
}
