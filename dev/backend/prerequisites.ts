import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { CommandError } from '../cli/runCommand';
import { LOOPBACK_HOST, type Ports } from '../ports';

export function assertToolsInstalled(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError(
      'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".',
    );
  }
  // macOS has a `java` stub on PATH that fails when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set INTRAY_PORT_BASE to move all ports.`,
      );
    });
    await once(server.close(), 'close');
  }
}
