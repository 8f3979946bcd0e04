import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../browser/launchOptions';

// Playwright empties its output directory, so concurrent runs each need one. Workers inherit it.
process.env.GALLERY_OUTPUT_DIRECTORY ??= mkdtempSync(join(tmpdir(), 'pairfold-gallery-'));

export default defineConfig({
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  globalSetup: './startGalleryServer.ts',
  outputDir: process.env.GALLERY_OUTPUT_DIRECTORY,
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
