import { CASES_BY_TOPIC } from './cases';
import { runCase } from './support/ruleCase';
import { createRulesEnvironment } from './support/rulesEnvironment';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.close());

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
  test.each(cases)('$title is $expected', async ruleCase => {
    expect(await runCase(environment, ruleCase)).toBe(ruleCase.expected);
  });
});
