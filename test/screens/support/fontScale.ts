import type { Page } from '@playwright/test';

/** Runs in the page. Multiplies every stylesheet font size and line height by `--font-scale`. */
function scaleStyleRules(fontScale: number): void {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+px)/g,
      `$1:calc($2 * var(--font-scale, ${fontScale}))`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

/**
 * Runs in the page. react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they
 * are read from the React components that rendered each text element.
 */
function applyScaleLimits(fontScale: number): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const hostFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = hostFiber?.[1].return;
      while (fiber && typeof fiber.type !== 'string') {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
        if (maxScale) {
          element.style.setProperty('--font-scale', String(Math.min(fontScale, maxScale)));
        }
        fiber = fiber.return;
      }
    }
  }).observe(document, { subtree: true, childList: true });
}

/** Emulates a phone's text size setting. Call it before the app launches. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleStyleRules, fontScale);
  await page.addInitScript(applyScaleLimits, fontScale);
  // react-native-web's `Dimensions` has a constant `fontScale` and no setter in a browser.
  await page.route('/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
