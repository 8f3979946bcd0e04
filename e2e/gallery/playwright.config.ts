import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../browser/launchOptions';

export default defineConfig({
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  globalSetup: './startGalleryServer.ts',
  outputDir: '../test-results/gallery',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
