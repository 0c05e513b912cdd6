import { CommandError } from './cli/runCommand';
import { DEFAULT_PORT_BASE } from './ports';

const MIN_PORT_BASE = 1024;
const MAX_PORT_BASE = 65_000;

/** Returns the first of the 50 consecutive ports that development and tests use. */
export function readPortBase(): number {
  const setting = process.env.INTRAY_PORT_BASE;
  const portBase = setting ? Number(setting) : DEFAULT_PORT_BASE;
  if (!Number.isInteger(portBase) || portBase < MIN_PORT_BASE || portBase > MAX_PORT_BASE) {
    throw new CommandError(
      `INTRAY_PORT_BASE must be an integer from ${MIN_PORT_BASE} to ${MAX_PORT_BASE}, but is "${setting}".`,
    );
  }
  return portBase;
}
