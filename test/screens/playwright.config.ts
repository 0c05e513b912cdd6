import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../out/screens-failures',
  globalTeardown: './writeIndexPage.ts',
  workers: 1,
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENS_SCALE ?? 1) },
});
