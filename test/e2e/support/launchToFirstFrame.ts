import { noop } from 'es-toolkit';
import type { Device } from './device';
import { waitForStoredText } from './deviceStorage';

/** Launches from the cache, and holds the app at its first frame until the result is called. */
export async function launchToFirstFrame({ page, launch }: Device) {
  await waitForStoredText(page, 'outboxCounts');
  let releaseRequest = noop;
  const requestRelease = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route('**/deferredApp-*.js', route => requestRelease.then(() => route.fallback()));
  const deferredRequest = page.waitForRequest('**/deferredApp-*.js');
  const launchCompletion = launch();
  await deferredRequest;
  await page.evaluate(() => document.fonts.ready);
  return () => {
    releaseRequest();
    return launchCompletion;
  };
}
