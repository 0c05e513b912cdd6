import { readFile } from 'node:fs/promises';
import { CommandError } from '../cli/runCommand';
import { waitUntil } from '../waitUntil';
import type { Workspace } from './workspace';

export const START_TIMEOUT_MS = 240_000;

export function readLog({ logFile }: Workspace): Promise<string> {
  return readFile(logFile, 'utf8');
}

/** The CLI keeps running when the functions fail to load, and reports that only in its log. */
export async function waitForFunctions(workspace: Workspace, logOffset = 0): Promise<void> {
  await waitUntil(
    async () => {
      const log = (await readLog(workspace)).slice(logOffset);
      if (log.includes('Failed to load function definition')) {
        throw new CommandError(`The functions failed to load. See ${workspace.logFile}`);
      }
      return log.includes('Loaded functions definitions');
    },
    { description: `the functions to load (${workspace.logFile})`, timeoutMs: START_TIMEOUT_MS },
  );
}
