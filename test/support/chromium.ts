import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Replaces Playwright's own list, so it repeats the features that use the network or hold frames. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // These start three more renderer processes for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executable = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executable) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH.`,
    );
  }
  return executable;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // The Firestore SDK probes an external host when its connection fails.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
