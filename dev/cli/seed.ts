/** `npm run seed`: loads a CSV file into the running sample organization as a new project. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy, startCase } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import { formatCount } from '../../domain/text';
import { signIn } from '../client/accounts';
import { importProject } from '../csv/importProject';
import { readItemCsv, type CsvWarning } from '../csv/readItemCsv';
import { getPorts } from '../ports';
import { readPortBase } from '../readPortBase';
import { SAMPLE_USERS } from '../sample/users';
import { CommandError, runCommand } from './runCommand';

const USAGE = 'Usage: npm run seed -- --csv FILE [--key KEY] [--name NAME]';
const MAX_KEY_LENGTH = 6;

function readArguments() {
  try {
    const { values } = parseArgs({
      options: { csv: { type: 'string' }, key: { type: 'string' }, name: { type: 'string' } },
    });
    if (!values.csv) {
      throw new Error('--csv is required.');
    }
    // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
    const file = path.resolve(process.env.INIT_CWD ?? '.', values.csv);
    const name = values.name ?? startCase(path.parse(file).name);
    return { bytes: readFileSync(file), name, key: values.key };
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\n${USAGE}`);
  }
}

function deriveProjectKey(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, MAX_KEY_LENGTH);
}

function signInAsLead() {
  const profile = SAMPLE_USERS.lena;
  return signIn(getPorts(readPortBase()), profile).catch((error: Error) => {
    const isUnreachable =
      error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
    throw new CommandError(
      isUnreachable
        ? 'Intray is not running. Start "npm run dev" first, with the same INTRAY_PORT_BASE.'
        : `Cannot sign in as ${profile.email}: ${error.message}`,
    );
  });
}

function printWarnings(warnings: CsvWarning[]): void {
  for (const [message, group] of Object.entries(groupBy(warnings, warning => warning.message))) {
    const rowNumbers = group.map(warning => warning.rowNumber).join(', ');
    console.log(`${message}: ${formatCount(group.length, 'row')} (${rowNumbers})`);
  }
  if (warnings.length === 0) {
    console.log('Nothing was shortened or skipped.');
  }
}

runCommand(async signal => {
  const { bytes, name, key: requestedKey } = readArguments();
  const { items, warnings } = readItemCsv(bytes);
  console.log(`Read ${formatCount(items.length, 'item')}.`);
  printWarnings(warnings);
  const [firstItem] = items;
  if (!firstItem) {
    throw new CommandError('The file has no items, so no project was created.');
  }

  const key = requestedKey?.toUpperCase() ?? deriveProjectKey(firstItem.sourceKey || name);
  const { memberCount } = await importProject(await signInAsLead(), { name, key, items }, signal);
  console.log(
    `Loaded ${formatCount(items.length, 'item')} into ${name} (${key}), spread over ${formatCount(memberCount, 'member')}.`,
  );
});
