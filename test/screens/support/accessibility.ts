import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { themes } from '../../../src/theme/tokens';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'menuitem']
  .map(role => `[role=${role}]`)
  .join();

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  // A React Native heading has no level.
  rules: { 'page-has-heading-one': { enabled: false } },
};

/** Runs axe's default rules, or only `ruleIds`. */
export async function listAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(
    async options => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      );
    },
    { ...AXE_OPTIONS, runOnly: ruleIds },
  );
}

export function listUndersizedControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `touch target: "${ariaLabel ?? innerText}" is ${offsetWidth}×${offsetHeight}`,
        ),
    themes.light.sizes.touchTarget,
  );
}
