import { execFile, type ExecFileOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../../dev/projectRoot';

/** Covers a cold Metro or npm cache on a loaded two-core machine. */
export const BUILD_TIMEOUT_MS = 900_000;

/** Resolves to stdout. A non-zero exit code rejects with an error that includes stderr. */
export async function runProgram(program: string, args: string[], options: ExecFileOptions = {}) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: PROJECT_ROOT,
    ...options,
    env: { ...process.env, ...options.env },
    encoding: 'utf8',
  });
  return stdout;
}

export function runReactNative(args: string[], env: NodeJS.ProcessEnv = {}) {
  return runProgram(path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'), args, { env });
}

/** Creates a directory outside the checkout, and removes it after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'intray-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
