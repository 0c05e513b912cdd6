import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { OperationArea } from '../../../domain/operations';
import { testBackend } from '../../support/backend';

const LONG_TIMER_MS = 5000;

const GRPC_CODES = { permissionDenied: 7, internal: 13 };

/** Keeps toasts, banners and pending requests from timing out, until the next launch. */
export async function disableLongTimers(page: Page) {
  await page.evaluate(thresholdMs => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) =>
        startTimer(delayMs < thresholdMs ? handler : () => {}, delayMs, ...parameters),
    });
  }, LONG_TIMER_MS);
}

/** Leaves Firestore requests whose body matches `bodyPattern` unanswered. */
export async function stallListeners(page: Page, bodyPattern: RegExp) {
  await page.route('**/Listen/channel*', async route => {
    if (!bodyPattern.test(route.request().postData() ?? '')) {
      await route.fallback();
    }
  });
}

/**
 * Makes new Firestore queries of `collectionId` fail with INTERNAL. A streamed response cannot be
 * intercepted, so the query goes to a collection that the rules deny, and the page swaps the code.
 */
export async function failQueries(page: Page, collectionId: string) {
  await page.route('**/Listen/channel*', route =>
    route.fallback({
      postData: route.request().postData()?.replaceAll(collectionId, 'deniedCollection'),
    }),
  );
  await page.evaluate(({ permissionDenied, internal }) => {
    const parseJson = JSON.parse;
    JSON.parse = text =>
      parseJson(text, (key, value) =>
        key === 'code' && value === permissionDenied ? internal : value,
      );
  }, GRPC_CODES);
}

export async function stallCalls(page: Page, callableName: OperationArea) {
  await page.route(`**/${callableName}`, noop);
}

/** Delays every call that the page makes during `task` until `task` has finished. */
export async function withDelayedCalls(page: Page, task: () => Promise<void>) {
  const urlPattern = `${testBackend.functionsUrl}/*`;
  await page.route(urlPattern, noop);
  await task();
  // Playwright continues the pending requests of a removed route.
  await page.unroute(urlPattern);
}

export async function failCalls(page: Page, callableName: OperationArea) {
  await page.route(`**/${callableName}`, route =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL', message: 'INTERNAL' } } }),
  );
}

/** Makes every write to the device's storage fail, until the next launch. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
}

export async function failExternalLinks(page: Page) {
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles this URL');
    };
  });
}

export const INJECTED_ERROR_MESSAGE = 'Injected render error';

/** Makes the dashboard throw while it renders, when its line chart computes an axis. */
export async function crashDashboard(page: Page) {
  await page.evaluate(message => {
    Math.log10 = () => {
      throw new Error(message);
    };
  }, INJECTED_ERROR_MESSAGE);
}
