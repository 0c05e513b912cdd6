/** Keeps the test backends running, so that repeated test runs skip their start-up. */
import { runCommand } from '../../dev/cli/runCommand';
import { markBackendPersistent } from './persistentBackend';
import { runTestBackends } from './runTestBackends';

runCommand(signal =>
  runTestBackends(signal, async backends => {
    for (const { workspace } of backends) {
      markBackendPersistent(workspace);
      console.log(`The test backend is ready (pid ${process.pid}). Log: ${workspace.logFile}`);
    }
    await Promise.race(backends.map(backend => backend.waitForInterrupt()));
  }),
);
