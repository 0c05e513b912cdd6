/**
 * Usage: `npm run test:rules:mutation [-- COLLECTION]`
 *
 * Weakens each condition of firestore.rules in turn, or only those in the match blocks of
 * COLLECTION. Fails if a weakened condition passes every test case.
 */
import { CommandError, runCommand } from '../../../dev/cli/runCommand';
import { CASES_BY_TOPIC } from '../cases';
import { runCase, type RuleCase } from '../support/ruleCase';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { getCollectionId, RULES_SOURCE } from '../support/sources';
import { createMutants } from './mutants';

/** A weaker rule can only change the outcome of a request that is expected to be denied. */
const DENIED_CASES = Object.values(CASES_BY_TOPIC)
  .flat()
  .filter(ruleCase => ruleCase.expected === 'denied');

/** Returns the first case in `collectionIds` that `rules` allow although they should deny it. */
async function findFailingCase(
  rules: string,
  collectionIds: string[],
  signal: AbortSignal,
): Promise<RuleCase | null> {
  const cases = DENIED_CASES.filter(({ path }) => collectionIds.includes(getCollectionId(path)));
  const environment = await createRulesEnvironment(rules);
  try {
    for (const ruleCase of cases) {
      signal.throwIfAborted();
      if ((await runCase(environment, ruleCase)) === 'allowed') {
        return ruleCase;
      }
    }
    return null;
  } finally {
    await environment.close();
  }
}

runCommand(async signal => {
  const [selectedId] = process.argv.slice(2);
  const mutants = createMutants(RULES_SOURCE).filter(
    ({ collectionIds }) => !selectedId || collectionIds.every(id => id === selectedId),
  );
  if (mutants.length === 0) {
    throw new CommandError(
      `firestore.rules has no match block for the collection "${selectedId}".`,
    );
  }
  const allCollectionIds = mutants.flatMap(mutant => mutant.collectionIds);
  const baselineFailure = await findFailingCase(RULES_SOURCE, allCollectionIds, signal);
  if (baselineFailure) {
    throw new CommandError(`The unchanged rules fail the case "${baselineFailure.title}".`);
  }

  let killedCount = 0;
  for (const { line, condition, rules, collectionIds } of mutants) {
    const failingCase = await findFailingCase(rules, collectionIds, signal);
    const result = failingCase ? `killed by: ${failingCase.title}` : 'SURVIVED';
    console.log(`firestore.rules:${line} ${condition}\n  ${result}`);
    killedCount += failingCase ? 1 : 0;
  }
  console.log(`${killedCount} of ${mutants.length} mutants killed.`);
  return killedCount === mutants.length ? 0 : 1;
});
