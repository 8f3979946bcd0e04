import { expect } from '@playwright/test';

import { test } from './support/previewTest';
import { addPair, findPairCard, signIn } from './support/userActions';

const PICTURES = {
  localPath: 'Pictures',
  remoteName: 'Wallpapers',
  syncTypeLabel: 'Two-way, upload',
};
const MUSIC = { localPath: 'Music', remoteName: 'Albums', syncTypeLabel: 'Download only' };

async function removePair(app, pair) {
  await app.longPressControl('button', pair.localPath);
  await app.pressControl('button', /^Remove No files/);
  await app.pressControl('button', /^Remove$/);
}

async function changeSettings(app, intervalLabel) {
  await app.pressControl('switch', /^Wi-Fi only/);
  await app.pressControl('button', 'Auto Sync interval');
  await app.pressControl('radio', intervalLabel);
  await expect(app.findControl('button', 'Auto Sync interval')).toContainText(intervalLabel);
}

test('restoring the latest backup returns both removed pairs and the settings', async ({ app }) => {
  await signIn(app);
  await addPair(app, PICTURES);
  await addPair(app, MUSIC, { isPermissionMissing: false });
  await app.pressControl('tab', 'Settings');
  await changeSettings(app, '3 hours');
  await app.pressControl('button', 'Backup configuration');
  await app.waitForText('Last backup');
  await changeSettings(app, '15 minutes');
  await app.pressControl('tab', 'Folders');
  await removePair(app, PICTURES);
  await removePair(app, MUSIC);
  await app.waitForText('No folders yet');

  await app.pressControl('tab', 'Settings');
  await app.pressControl('button', 'Restore configuration');
  await app.pressControl('button', 'Latest');
  await app.pressControl('button', /^Restore$/);
  await app.pressControl('button', 'Go to Folders');

  for (const pair of [PICTURES, MUSIC]) {
    await expect(findPairCard(app, pair)).toContainText(pair.remoteName);
    await expect(findPairCard(app, pair)).toContainText(pair.syncTypeLabel);
  }
  await app.pressControl('tab', 'Settings');
  await expect(app.findControl('button', 'Auto Sync interval')).toContainText('3 hours');
  await expect(app.findControl('switch', /^Wi-Fi only/)).not.toBeChecked();
});
