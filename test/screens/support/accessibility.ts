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

const HIDE_UNPAINTED_CSS = `
  [data-painted='true'] { visibility: visible }
  [data-painted='false'] { visibility: hidden }`;

async function runAxe(page: Page, options: axe.RunOptions) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(async runOptions => {
    const results = await window.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return {
      hasPassingNode: results.passes.length > 0,
      violations: results.violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    };
  }, options);
}

export async function listAxeViolations(page: Page): Promise<string[]> {
  const rules = {
    // A React Native heading has no level.
    'page-has-heading-one': { enabled: false },
    // `listContrastViolations` runs this rule.
    'color-contrast': { enabled: false },
  };
  return (await runAxe(page, { rules })).violations;
}

/** Runs in the page. An element paints if it has a background or text of its own. */
function markPaintedElements(): void {
  const elements = [...document.querySelectorAll<HTMLElement>('body *')];
  const paintFlags = elements.map(element => {
    const { backgroundColor, overflow, visibility } = getComputedStyle(element);
    const hasText =
      element.matches('input, textarea') ||
      [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
    const hasBackground = backgroundColor !== 'rgba(0, 0, 0, 0)';
    // axe fails on text inside a hidden scroll view.
    const isScrollView = /auto|scroll/.test(overflow);
    return visibility === 'visible' && (hasText || hasBackground || isScrollView);
  });
  elements.forEach((element, index) => (element.dataset.painted = String(paintFlags[index])));
}

/**
 * axe skips text that any element overlaps, even a transparent one such as the full-screen toast
 * layer. So the elements that paint nothing are hidden while it runs.
 */
export async function listContrastViolations(page: Page): Promise<string[]> {
  await page.evaluate(markPaintedElements);
  const styleTag = await page.addStyleTag({ content: HIDE_UNPAINTED_CSS });
  const { violations, hasPassingNode } = await runAxe(page, { runOnly: ['color-contrast'] });
  await styleTag.evaluate((element: Element) => element.remove());
  return hasPassingNode ? violations : [...violations, 'color-contrast: no text passed'];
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
