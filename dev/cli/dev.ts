/** `npm run dev`: the backend and the browser preview, with data that is kept between runs. */
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { watchFunctions } from '../backend/functionsBundle';
import { runBackend } from '../backend/runBackend';
import { startDevelopmentServer } from '../browser/webServer';
import { getPorts, LOOPBACK_HOST, type Ports } from '../ports';
import { PROJECT_ROOT } from '../projectRoot';
import { readPortBase } from '../readPortBase';
import { seedOrganization } from '../sample/seedOrganization';
import { SAMPLE_PASSWORD, SAMPLE_USERS } from '../sample/users';
import { runCommand } from './runCommand';

const dataDirectory = path.join(PROJECT_ROOT, '.dev-data');

function formatInstructions(ports: Ports, logFile: string): string {
  const logins = Object.values(SAMPLE_USERS).map(
    ({ email, displayName, role }) => `  ${email.padEnd(24)}${displayName}, ${role}`,
  );
  return `
Intray is running.

  App          http://${LOOPBACK_HOST}:${ports.web}
  Second user  http://localhost:${ports.web}
  Mail inbox   http://${LOOPBACK_HOST}:${ports.mailInbox}
  Server log   ${path.relative(PROJECT_ROOT, logFile)}

Test logins, all with the password ${SAMPLE_PASSWORD}

${logins.join('\n')}

Ctrl-C stops everything and saves the data in .dev-data.`;
}

runCommand(async signal => {
  const ports = getPorts(readPortBase());
  let isSeeded = existsSync(dataDirectory);

  try {
    await runBackend({ ports, signal, dataDirectory }, async ({ workspace, waitForInterrupt }) => {
      if (!isSeeded) {
        console.log('Creating the sample organization (first run only)…');
        await seedOrganization(ports, signal);
        isSeeded = true;
      }
      await watchFunctions(workspace);
      await startDevelopmentServer(ports.web);
      console.log(formatInstructions(ports, workspace.logFile));
      await waitForInterrupt();
      console.log('\nSaving the data and stopping…');
    });
  } finally {
    if (!isSeeded) {
      // Discards the export of an incomplete seed, so that the next run seeds again.
      rmSync(dataDirectory, { recursive: true, force: true });
    }
  }
});
