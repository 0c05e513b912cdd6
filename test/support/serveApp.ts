/** Serves a production build of the browser preview that talks to the test backend. */
import { once } from 'node:events';
import { startProductionServer } from '../../dev/browser/webServer';
import { runCommand } from '../../dev/cli/runCommand';
import { testBackend } from './backend';

runCommand(async signal => {
  await Promise.all([startProductionServer(testBackend.portBase), once(signal, 'abort')]);
});
