import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { PHONE_VIEWPORT } from '../support/chromium';
import { SCREENSHOT_SCENARIOS } from './scenarios';
import { SCENARIO_TIMEOUT_MS, scenarioTest } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import {
  getColorScheme,
  revealElement,
  toggleColorScheme,
  waitForStableDocument,
} from './support/rendering';
import {
  getScreenshotName,
  OUTPUT_DIRECTORY,
  SMALL_PHONE_VIEWPORT,
} from './support/screenshotFiles';

const FONT_SCALE = Number(process.env.SCREENS_FONT_SCALE ?? 1);

async function saveScreenshot(page: Page, directory: string) {
  const fileName = getScreenshotName(await getColorScheme(page), page.viewportSize()!.width);
  await page.screenshot({ path: path.join(directory, fileName), animations: 'disabled' });
}

async function captureColorSchemes(page: Page, directory: string) {
  await saveScreenshot(page, directory);
  await toggleColorScheme(page);
  await saveScreenshot(page, directory);
}

async function captureScene(subject: Locator, directory: string) {
  const page = subject.page();
  await captureColorSchemes(page, directory);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await revealElement(subject);
  await captureColorSchemes(page, directory);
  await page.setViewportSize(PHONE_VIEWPORT);
  await waitForStableDocument(page);
}

const test = scenarioTest.extend({
  openDevice: async ({ openDevice }, provide) => {
    const beforeLaunch =
      FONT_SCALE === 1 ? undefined : (page: Page) => emulateFontScale(page, FONT_SCALE);
    await provide((account, options) => openDevice(account, { beforeLaunch, ...options }));
  },

  inspectScene: async ({}, provide, { title }) => {
    const scenarioDirectory = path.join(OUTPUT_DIRECTORY, kebabCase(title));
    await rm(scenarioDirectory, { recursive: true, force: true });
    let sceneCount = 0;
    await provide((name, subject) => {
      const prefix = String(++sceneCount).padStart(2, '0');
      return captureScene(subject, path.join(scenarioDirectory, `${prefix}-${kebabCase(name)}`));
    });
  },
});

test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });

for (const [title, scenario] of Object.entries(SCREENSHOT_SCENARIOS)) {
  test(title, scenario);
}
