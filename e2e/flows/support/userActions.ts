import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';
import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from '../../browser/appDriver';

export interface PairInput {
  /** Relative to primary storage. */
  localPath: string;
  /** A new directory in the drive root. */
  remoteName: string;
  syncTypeLabel: string;
}

export function findPairCard(app: AppDriver, { localPath }: PairInput): Locator {
  return app.findControl('button', localPath);
}

export async function signIn(app: AppDriver): Promise<void> {
  await app.pressControl('button', 'Choose account');
  await app.findText(TEST_ACCOUNT.email).click();
  await app.waitForText('No folders yet');
}

/** @param isPermissionMissing True for an installation's first pair. */
export async function addPair(
  app: AppDriver,
  pair: PairInput,
  { isPermissionMissing = true } = {},
): Promise<void> {
  await app.pressControl('button', 'Add folder');
  if (isPermissionMissing) {
    await app.pressControl('button', 'Continue');
  }
  for (const name of pair.localPath.split('/')) {
    await app.pressControl('button', new RegExp(`^${name}`));
    await app.waitForText(`Select “${name}”`);
  }
  await app.pressControl('button', 'Select “');

  await app.waitForText('Choose a drive folder');
  await app.pressControl('button', 'New folder');
  await app.fillField('Folder name', pair.remoteName);
  await app.pressControl('button', 'Create');
  await app.pressControl('button', `Select “${pair.remoteName}”`);

  await app.pressControl('radio', pair.syncTypeLabel);
  await app.pressControl('button', 'Save');
  await expect(findPairCard(app, pair)).toContainText('Not synced yet');
}

export function pressSync(app: AppDriver): Promise<void> {
  return app.pressControl('button', /^Sync$/);
}

/** Signs in, adds `pair` and completes its first run. */
export async function createSyncedPair(app: AppDriver, pair: PairInput): Promise<void> {
  await signIn(app);
  await addPair(app, pair);
  await pressSync(app);
  await expect(findPairCard(app, pair)).toContainText('Up to date');
}
