import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EMULATOR_PROJECT_ID, FUNCTIONS_REGION } from '../emulatorProject';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { PROJECT_ROOT } from '../projectRoot';

/**
 * Returns the paths of an instance's temporary Firebase project. Each instance has its own
 * configuration, function parameters and bundle, so several can run from one checkout.
 */
export function getWorkspace(ports: Ports) {
  const directory = path.join(tmpdir(), `intray-${ports.web}`);
  return {
    directory,
    bundleFile: path.join(directory, 'functions/lib/index.js'),
    logFile: path.join(PROJECT_ROOT, `out/emulators-${ports.web}.log`),
  };
}

export type Workspace = ReturnType<typeof getWorkspace>;

export function getFunctionsUrl(ports: Ports): string {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

function buildFirebaseConfig(ports: Ports) {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: path.join(PROJECT_ROOT, 'firestore.rules') },
    // The emulator runs functions on the host's Node, whichever runtime is named.
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use project ids of their own, in which no trigger runs.
      singleProjectMode: false,
    },
  };
}

function buildFunctionParameters(ports: Ports): string {
  return [
    `SMTP_HOST=${LOOPBACK_HOST}`,
    `SMTP_PORT=${ports.smtp}`,
    'SMTP_USER=',
    'MAIL_FROM="Intray <no-reply@intray.test>"',
    `OPEN_ITEM_URL=${getFunctionsUrl(ports)}/openItem`,
  ].join('\n');
}

export async function removeWorkspace({ directory }: Workspace): Promise<void> {
  await rm(directory, { recursive: true, force: true });
}

export async function createWorkspace(ports: Ports): Promise<Workspace> {
  const workspace = getWorkspace(ports);
  const files = {
    'firebase.json': JSON.stringify(buildFirebaseConfig(ports)),
    // A current timestamp stops the CLI from fetching its message of the day.
    'configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
    'functions/package.json': await readFile(path.join(PROJECT_ROOT, 'functions/package.json')),
    'functions/.env.local': buildFunctionParameters(ports),
    // The emulator queries Secret Manager for a secret that is missing or empty here.
    'functions/.secret.local': 'SMTP_PASSWORD=unused',
  };

  await removeWorkspace(workspace);
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(workspace.directory, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
  }
  await symlink(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(workspace.directory, 'node_modules'),
  );
  await mkdir(path.dirname(workspace.logFile), { recursive: true });
  return workspace;
}
