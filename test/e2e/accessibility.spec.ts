import { expect, type Locator } from '@playwright/test';
import { SCENARIOS } from '../screens/scenarios';
import {
  listAxeViolations,
  listContrastViolations,
  listUndersizedControls,
} from '../screens/support/accessibility';
import { SCENARIO_TIMEOUT_MS, scenarioTest } from '../screens/support/fixtures';
import { toggleColorScheme } from '../screens/support/rendering';
import { SMALL_PHONE_VIEWPORT } from '../screens/support/screenshotFiles';
import { PHONE_VIEWPORT } from '../support/chromium';

async function checkScene(name: string, subject: Locator) {
  const page = subject.page();
  const violations = [
    ...(await listUndersizedControls(page)),
    ...(await listAxeViolations(page)),
    ...(await listContrastViolations(page)),
  ];
  // The themes differ only in colour.
  await toggleColorScheme(page);
  violations.push(...(await listContrastViolations(page)));
  expect.soft(violations, name).toEqual([]);
}

const test = scenarioTest.extend({ inspectScene: ({}, provide) => provide(checkScene) });

test.use({ viewport: { ...PHONE_VIEWPORT, width: SMALL_PHONE_VIEWPORT.width } });
test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(`${title}: every scene is accessible in both themes`, scenario);
}

test('the contrast check reports pale text', async ({ openDevice }) => {
  const { page } = await openDevice(null);
  await page.getByRole('heading').evaluate(heading => (heading.style.color = 'lightgrey'));

  expect(await listContrastViolations(page)).toEqual([expect.stringContaining('>Intray<')]);
});
