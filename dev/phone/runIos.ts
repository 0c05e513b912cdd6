import { CommandError, runCommand } from '../cli/runCommand';
import { getPorts } from '../ports';
import { readPortBase } from '../readPortBase';
import { assertBackendRunning, runDebugBuild } from './debugBuild';

runCommand(async signal => {
  if (process.platform !== 'darwin') {
    throw new CommandError('An iOS build requires macOS with Xcode.');
  }
  // The simulator shares the Mac's loopback interface, so no port needs forwarding.
  await assertBackendRunning(getPorts(readPortBase()));
  await runDebugBuild('ios', signal);
});
