import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build, context, type BuildOptions, type Plugin } from 'esbuild';
import { CommandError } from '../cli/runCommand';
import { PROJECT_ROOT } from '../projectRoot';
import { readLog, waitForFunctions } from './emulatorLog';
import type { Workspace } from './workspace';

/** The emulator restarts its warm function processes on every write, even of identical bytes. */
const writeChangedOutput: Plugin = {
  name: 'write-changed-output',
  setup({ onEnd }) {
    onEnd(({ outputFiles = [] }) => {
      for (const { path, contents } of outputFiles) {
        if (!existsSync(path) || !readFileSync(path).equals(contents)) {
          mkdirSync(dirname(path), { recursive: true });
          writeFileSync(path, contents);
        }
      }
    });
  },
};

/** Mirrors the `build:functions` script, with the workspace as its output. */
function getBuildOptions(
  { bundleFile }: Workspace,
  entryPoint = 'dev/backend/functionsEntry.ts',
): BuildOptions {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPoint],
    outfile: bundleFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    packages: 'external',
    logLevel: 'warning',
    write: false,
    plugins: [writeChangedOutput],
  };
}

export async function buildFunctions(workspace: Workspace, entryPoint?: string): Promise<void> {
  await build(getBuildOptions(workspace, entryPoint)).catch(() => {
    throw new CommandError('functions/src failed to build. The errors are listed above.');
  });
}

/** Rebuilds the functions of a running backend, and waits until the emulator has loaded them. */
export async function reloadFunctions(workspace: Workspace, entryPoint?: string): Promise<void> {
  const previousBundle = readFileSync(workspace.bundleFile);
  const logOffset = (await readLog(workspace)).length;
  await buildFunctions(workspace, entryPoint);
  if (!previousBundle.equals(readFileSync(workspace.bundleFile))) {
    await waitForFunctions(workspace, logOffset);
  }
}

/** Rebuilds on every source change until the process exits. The emulator reloads the bundle. */
export async function watchFunctions(workspace: Workspace): Promise<void> {
  const buildContext = await context(getBuildOptions(workspace));
  await buildContext.watch();
}
