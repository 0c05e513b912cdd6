import { expect, type Locator } from '@playwright/test';
import { SCENARIOS } from '../screens/scenarios';
import { listAxeViolations, listUndersizedControls } from '../screens/support/accessibility';
import { SCENARIO_TIMEOUT_MS, scenarioTest } from '../screens/support/fixtures';
import { toggleColorScheme } from '../screens/support/rendering';
import { SMALL_PHONE_VIEWPORT } from '../screens/support/screenshotFiles';
import { PHONE_VIEWPORT } from '../support/chromium';

async function checkScene(name: string, subject: Locator) {
  const page = subject.page();
  const undersizedControls = await listUndersizedControls(page);
  const violations = await listAxeViolations(page);
  await toggleColorScheme(page);
  // The themes differ only in colour.
  const colorViolations = await listAxeViolations(page, ['color-contrast', 'link-in-text-block']);
  expect.soft([...undersizedControls, ...violations, ...colorViolations], name).toEqual([]);
}

const test = scenarioTest.extend({ inspectScene: ({}, provide) => provide(checkScene) });

test.use({ viewport: { ...PHONE_VIEWPORT, width: SMALL_PHONE_VIEWPORT.width } });
test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(`${title}: every scene is accessible in both themes`, scenario);
}
