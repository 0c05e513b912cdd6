/** Keeps the test backend running, so that repeated test runs skip its start-up. */
import { runBackend } from '../../dev/backend/runBackend';
import { runCommand } from '../../dev/cli/runCommand';
import { testBackend } from './backend';
import { markBackendPersistent } from './persistentBackend';

runCommand(signal =>
  runBackend({ ports: testBackend.ports, signal }, async ({ workspace, waitForInterrupt }) => {
    markBackendPersistent(workspace);
    console.log(`The test backend is ready (pid ${process.pid}). Log: ${workspace.logFile}`);
    await waitForInterrupt();
  }),
);
