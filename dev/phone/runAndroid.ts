import { execa } from 'execa';
import { CommandError, runCommand } from '../cli/runCommand';
import { getPorts, type Ports } from '../ports';
import { readPortBase } from '../readPortBase';
import { assertBackendRunning, runDebugBuild } from './debugBuild';

/** Exposes the backend on the device's loopback address. */
async function forwardBackendPorts(ports: Ports): Promise<void> {
  for (const port of [ports.auth, ports.firestore, ports.functions]) {
    await execa('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]).catch((error: Error) => {
      throw new CommandError(
        `${error.message}\nPut adb on PATH and connect one device or emulator, or select one with ANDROID_SERIAL.`,
      );
    });
  }
}

runCommand(async signal => {
  const ports = getPorts(readPortBase());
  await assertBackendRunning(ports);
  await forwardBackendPorts(ports);
  await runDebugBuild('android', signal);
});
