import type { Page } from '@playwright/test';

/** Logged by Chromium and the Firestore SDK, not by the app, when the network is down. */
export const NETWORK_ERRORS = [
  /^Failed to load resource: net::/,
  /Could not reach Cloud Firestore backend/,
];

/** Logged by Chromium for every 4xx or 5xx response. */
export const HTTP_STATUS_ERROR = /^Failed to load resource: the server responded with a status/;

/** Collects a page's uncaught exceptions and console errors, except those allowed beforehand. */
export function monitorErrors(page: Page) {
  const unexpectedErrors: string[] = [];
  const allowedPatterns: RegExp[] = [];

  function recordError(text: string): void {
    if (!allowedPatterns.some(pattern => pattern.test(text))) {
      unexpectedErrors.push(text);
    }
  }

  page.on('pageerror', error => recordError(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      recordError(`${message.text()} (${message.location().url})`);
    }
  });

  function allowErrors(...patterns: RegExp[]): void {
    allowedPatterns.push(...patterns);
  }

  return { unexpectedErrors, allowErrors };
}
