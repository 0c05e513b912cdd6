import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { attempt } from 'es-toolkit';
import type { Workspace } from '../../dev/backend/workspace';
import { PROJECT_ROOT } from '../../dev/projectRoot';

const getOwnerFile = (workspace: Workspace) => path.join(workspace.directory, 'owner.json');

/** Lets test runs from this checkout reuse the backend while this process is alive. */
export function markBackendPersistent(workspace: Workspace): void {
  const owner = { pid: process.pid, projectRoot: PROJECT_ROOT };
  writeFileSync(getOwnerFile(workspace), JSON.stringify(owner));
}

export function hasPersistentBackend(workspace: Workspace): boolean {
  if (!existsSync(getOwnerFile(workspace))) {
    return false;
  }
  const owner = JSON.parse(readFileSync(getOwnerFile(workspace), 'utf8'));
  // Signal 0 only tests whether the process exists.
  const [missingProcessError] = attempt(() => process.kill(owner.pid, 0));
  return !missingProcessError && owner.projectRoot === PROJECT_ROOT;
}
