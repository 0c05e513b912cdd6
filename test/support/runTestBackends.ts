import { runBackend, type Backend } from '../../dev/backend/runBackend';
import { testBackends } from './backend';

/** Runs `task` while every test backend is up, and always stops them after it. */
export function runTestBackends<Result>(
  signal: AbortSignal,
  task: (backends: Backend[]) => Promise<Result>,
  startedBackends: Backend[] = [],
): Promise<Result> {
  const nextBackend = testBackends[startedBackends.length];
  if (!nextBackend) {
    return task(startedBackends);
  }
  return runBackend({ ports: nextBackend.ports, signal }, backend =>
    runTestBackends(signal, task, [...startedBackends, backend]),
  );
}
