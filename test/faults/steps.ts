import fc from 'fast-check';

export const ITEM_COUNT = 26;
/** Chat and edits concentrate on the first items, so that clients collide. Pins use them all. */
export const BUSY_ITEM_COUNT = 4;

const ACTION_WEIGHTS = {
  sendMessage: 30,
  editMessage: 3,
  deleteMessage: 2,
  addComment: 25,
  logTime: 6,
  setPin: 10,
  updateItem: 6,
  readChat: 10,
  openChat: 8,
};

const FAULT_KINDS = [
  'dropConnections',
  'addLatency',
  'failRequests',
  'dropResponses',
  'blackhole',
  'loseNetwork',
  'killApp',
] as const;

export type ActionKind = keyof typeof ACTION_WEIGHTS;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface RunOptions {
  seed: number;
  clientCount: number;
  actionCount: number;
  faultCount: number;
  /** Restricts the run to one kind of action on one item. */
  onlyAction?: ActionKind;
}

/** Returns the actions of a run. Faults are spread evenly, and each follows its client's action. */
export function generateSteps(options: RunOptions) {
  const { seed, clientCount, actionCount, faultCount, onlyAction } = options;
  const weightedActions = Object.entries(ACTION_WEIGHTS).flatMap(([kind, weight]) =>
    Array<ActionKind>(weight).fill(kind as ActionKind),
  );
  const stepArbitrary = fc.record({
    clientIndex: fc.nat(clientCount - 1),
    itemIndex: fc.nat(onlyAction ? 0 : ITEM_COUNT - 1),
    action: fc.constantFrom(...(onlyAction ? [onlyAction] : weightedActions)),
    fault: fc.constantFrom(...FAULT_KINDS),
    /** Varies the action's values and the fault's timing. */
    variant: fc.nat(59),
  });
  const countFaultsBefore = (index: number) => Math.floor((index * faultCount) / actionCount);

  return fc
    .sample(stepArbitrary, { seed, numRuns: actionCount, unbiased: true })
    .map((step, index) => ({
      ...step,
      index,
      fault: countFaultsBefore(index + 1) > countFaultsBefore(index) ? step.fault : null,
    }));
}

export type Step = ReturnType<typeof generateSteps>[number];
