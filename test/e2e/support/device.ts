import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { formatLaunchOptions, type LaunchOptions } from '../../../dev/browser/launchOptions';
import type { Account } from '../../../dev/client/accounts';
import type { TrayPermission } from '../../../src/services/NotificationTray';
import { HTTP_STATUS_ERROR, monitorErrors, NETWORK_ERRORS } from './errorMonitor';

export interface DeviceOptions extends Partial<LaunchOptions> {
  /** For example `colorScheme`, `viewport`, `timezoneId` or `hasTouch`. */
  contextOptions?: BrowserContextOptions;
  /** Runs before the first launch, for example to install a clock or a route. */
  beforeLaunch?(page: Page): Promise<unknown>;
}

function createTrayDriver(page: Page) {
  return {
    getAlerts: () => page.evaluate(() => window.intray.tray.getAlerts()),
    getAlertHistory: () => page.evaluate(() => window.intray.tray.getAlertHistory()),
    getBadgeCount: () => page.evaluate(() => window.intray.tray.getBadgeCount()),
    getPermission: () => page.evaluate(() => window.intray.tray.getPermission()),
    setPermission: (permission: TrayPermission) =>
      page.evaluate(value => window.intray.tray.setPermission(value), permission),
    pressAlert: (alertId: string) =>
      page.evaluate(id => window.intray.tray.pressAlert(id), alertId),
    pressPayload: (payload: unknown) =>
      page.evaluate(value => window.intray.tray.pressPayload(value), payload),
  };
}

/** Returns a simulated phone, with its own storage and network, on which the app is not running. */
export async function createDevice(browser: Browser, options: DeviceOptions = {}) {
  const { contextOptions, beforeLaunch, ...launchOptions } = options;
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  const { unexpectedErrors, allowErrors } = monitorErrors(page);
  let isOffline = false;
  await beforeLaunch?.(page);

  /** Kills the app if it is running, and starts it. Storage and the network state are kept. */
  async function launch(overrides: Partial<LaunchOptions> = {}): Promise<void> {
    if (isOffline) {
      // Chromium treats a fulfilled page as a public site, which may not call loopback addresses.
      await context.grantPermissions(['local-network-access']);
      // A phone has the app installed, so Node fetches its files on behalf of the offline page.
      await page.route('/**', async route => {
        const isAppFile = !['fetch', 'xhr'].includes(route.request().resourceType());
        await (isAppFile ? route.fulfill({ response: await route.fetch() }) : route.fallback());
      });
    }
    await page.goto(`/${formatLaunchOptions({ frame: false, ...launchOptions, ...overrides })}`);
    await page.waitForFunction(
      () => window.intray && !document.querySelector('[data-testid=first-frame]'),
    );
    // One press or link launches the app once.
    launchOptions.launchPayload = undefined;
    launchOptions.launchUrl = undefined;
  }

  async function signIn({ customToken }: Account): Promise<void> {
    await page.waitForFunction(() => window.intray.getSession().status === 'signedOut');
    await page.evaluate(token => window.intray.signIn(token), customToken);
    await page.waitForFunction(
      () => window.intray.getSession().profile?.orgId === null || window.intray.areAlertsReady(),
    );
  }

  async function setOffline(offline: boolean): Promise<void> {
    isOffline = offline;
    allowErrors(...NETWORK_ERRORS);
    await context.setOffline(offline);
  }

  /** react-native-web derives `AppState` from the document's visibility. */
  async function setForeground(isForeground: boolean): Promise<void> {
    await page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  async function close(): Promise<void> {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  }

  return {
    page,
    tray: createTrayDriver(page),
    getPushes: () => page.evaluate(() => window.intray.getPushes()),
    openLink: (url: string) => page.evaluate(value => window.intray.openLink(value), url),
    launch,
    signIn,
    setOffline,
    setForeground,
    /** Call it before an action that the server refuses, or whose request the test aborts. */
    allowFailedRequests: () => allowErrors(HTTP_STATUS_ERROR, ...NETWORK_ERRORS),
    allowErrors,
    unexpectedErrors,
    close,
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
