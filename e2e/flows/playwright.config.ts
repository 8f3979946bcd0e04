import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../browser/launchOptions';

const launchOptions = getLaunchOptions();

// Workers load this file too, and inherit the directory from the main process.
if (process.env.TEST_WORKER_INDEX === undefined) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'pairfold-flows-'));
  process.env.PAIRFOLD_DATA_DIRECTORY = dataDirectory;
  process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
}

export default defineConfig({
  outputDir: '../test-results/flows',
  // The stack has fixed ports and one simulated device.
  workers: 1,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions,
    actionTimeout: 60_000,
    viewport: { width: 960, height: 900 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: {
    name: 'npm run dev',
    command: 'npm run --silent dev',
    cwd: '../..',
    wait: { stdout: /Pairfold is ready/ },
    // The first start on a computer downloads the Firebase CLI and the Firestore emulator.
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 120_000 },
  },
});
