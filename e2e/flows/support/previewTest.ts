import { mkdirSync, rmSync } from 'node:fs';

import { APP_DIRECTORY_PATH, PRIMARY_STORAGE_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { LOOPBACK_HOST, PREVIEW_PORT } from '@pairfold/dev/firebase/testConfiguration';
import { resolveDevicePath } from '@pairfold/dev/preview/bridge/deviceMounts';
import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver, type AppDriver } from '../../browser/appDriver';
import { createPanelDriver, type PanelDriver } from './panelDriver';

const dataDirectory = String(process.env.PAIRFOLD_DATA_DIRECTORY);

/** The path on this computer's disk of `relativePath` in the device's primary storage. */
export function getHostPath(relativePath: string): string {
  return resolveDevicePath(dataDirectory, `${PRIMARY_STORAGE_PATH}/${relativePath}`);
}

/** Each test opens a fresh installation. Storage and drive persist, so tests use separate paths. */
export const test = baseTest.extend<{ app: AppDriver; panel: PanelDriver }>({
  async app({ page }, runTest) {
    const appDirectory = resolveDevicePath(dataDirectory, APP_DIRECTORY_PATH);
    rmSync(appDirectory, { recursive: true, maxRetries: 3 });
    mkdirSync(appDirectory);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`http://${LOOPBACK_HOST}:${PREVIEW_PORT}`);

    await runTest(createAppDriver(page.getByTitle('Phone').contentFrame()));

    expect(pageErrors).toEqual([]);
  },
  panel: ({ page }, runTest) => runTest(createPanelDriver(page)),
});
