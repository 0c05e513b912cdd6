import './test/support/setEmulatorEnvironment';
import { defineConfig } from '@playwright/test';
import { testBackend, testBackends } from './test/support/backend';
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'out/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: testBackends.length,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: testBackend.webUrl,
    viewport: PHONE_VIEWPORT,
    launchOptions: getChromiumLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx tsx test/support/serveApp.ts',
    cwd: __dirname,
    url: testBackend.webUrl,
    timeout: 180_000,
  },
});
