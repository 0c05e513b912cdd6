/** Serves a production build of the browser preview for each test backend. */
import { once } from 'node:events';
import { startProductionServers } from '../../dev/browser/webServer';
import { runCommand } from '../../dev/cli/runCommand';
import { testBackends } from './backend';

runCommand(async signal => {
  const webPorts = testBackends.map(({ ports }) => ports.web);
  await Promise.all([startProductionServers(webPorts), once(signal, 'abort')]);
});
