import { getFunctionsUrl } from '../../dev/backend/workspace';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { getPorts, LOOPBACK_HOST } from '../../dev/ports';
import { readPortBase } from '../../dev/readPortBase';

/** One per test worker, clear of the ports of `npm run dev`. */
const TEST_PORT_OFFSETS = [20, 35];

function describeBackend(portBase: number) {
  const ports = getPorts(portBase);
  return {
    host: LOOPBACK_HOST,
    ports,
    projectId: EMULATOR_PROJECT_ID,
    functionsUrl: getFunctionsUrl(ports),
    webUrl: `http://${LOOPBACK_HOST}:${ports.web}`,
  };
}

function getWorkerIndex(): number {
  const { TEST_PARALLEL_INDEX: playwrightIndex, JEST_WORKER_ID: jestId = '1' } = process.env;
  return playwrightIndex ? Number(playwrightIndex) : Number(jestId) - 1;
}

/**
 * Tests that run at the same time must not share a backend. In the emulator, a query in a
 * transaction locks its whole collection, so transactions of unrelated organizations deadlock.
 */
export const testBackends = TEST_PORT_OFFSETS.map(offset =>
  describeBackend(readPortBase() + offset),
);

/** The backend of this worker. */
export const testBackend = testBackends[getWorkerIndex() % testBackends.length]!;
