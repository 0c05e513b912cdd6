import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runFaults } from './runFaults';

const PROGRESS_INTERVAL = 500;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '10000' },
    faults: { type: 'string', default: '1000' },
  },
});
const countSchema = z.coerce.number().int().min(0).max(40_000);
const { seed, actions, faults } = z
  .object({ seed: z.coerce.number().int(), actions: countSchema, faults: countSchema })
  .parse(values);

function printProgress(stepIndex: number) {
  if ((stepIndex + 1) % PROGRESS_INTERVAL === 0) {
    console.log(`${stepIndex + 1} of ${actions} actions`);
  }
}

runFaults({ seed, clientCount: 4, actionCount: actions, faultCount: faults }, printProgress).then(
  summary => console.log(`Seed ${seed}: every guarantee holds.`, summary),
);
