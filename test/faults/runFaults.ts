import { range, sumBy } from 'es-toolkit';
import { collections } from '../../functions/src/core/collections';
import { storeDocuments } from '../functions/support/documents';
import { createTeamItem, seedTeam } from '../functions/support/seedTeam';
import { closeSyncClients } from '../sync/support/syncClient';
import { createSimulatedUser } from './simulatedUser';
import { BUSY_ITEM_COUNT, generateSteps, ITEM_COUNT, type RunOptions } from './steps';
import { verifyItemView, verifyPins, waitForChatSummary } from './verifyClient';
import { verifyLoggedHours, verifyWrites } from './verifyServer';

/** Runs seeded random work under faults, and throws unless every guarantee holds afterwards. */
export async function runFaults(options: RunOptions, onStep?: (stepIndex: number) => void) {
  const team = await seedTeam();
  const items = range(ITEM_COUNT).map(() => createTeamItem(team));
  await storeDocuments(collections.workItems, items);
  const users = [team.member, team.lead, team.otherMember, team.admin];

  try {
    const simulatedUsers = await Promise.all(
      users.slice(0, options.clientCount).map(user => createSimulatedUser(user, items)),
    );
    const steps = generateSteps(options);
    for (const step of steps) {
      await simulatedUsers[step.clientIndex].performStep(step);
      onStep?.(step.index);
    }

    await Promise.all(simulatedUsers.map(user => user.finishSending()));
    await Promise.all(simulatedUsers.map(user => verifyWrites(user, items)));
    await Promise.all(simulatedUsers.map(verifyPins));
    for (const item of items.slice(0, BUSY_ITEM_COUNT)) {
      await verifyLoggedHours(item);
      await waitForChatSummary(item);
      await Promise.all(simulatedUsers.map(user => verifyItemView(user, item)));
    }

    return {
      actionCount: steps.length,
      faultCount: steps.filter(step => step.fault).length,
      writeCount: sumBy(simulatedUsers, user => user.writes.length),
      refusalCount: sumBy(simulatedUsers, user => user.refusedEntries.size),
    };
  } finally {
    await closeSyncClients();
  }
}
