import { writeFileSync } from 'node:fs';

import { generateSamplePhoto } from '@pairfold/dev/stack/samplePhoto';
import { expect } from '@playwright/test';

import { getHostPath, test } from './support/previewTest';
import { addPair, findPairCard, pressSync, signIn } from './support/userActions';

const CAMERA = {
  localPath: 'DCIM/Camera',
  remoteName: 'Phone Camera',
  syncTypeLabel: 'Upload only',
};

test('a photo dropped into DCIM/Camera on disk uploads with progress, byte for byte', async ({
  app,
  panel,
}) => {
  await signIn(app);
  await addPair(app, CAMERA);
  const photo = generateSamplePhoto(7, 4000);
  writeFileSync(getHostPath('DCIM/Camera/Dropped.jpg'), photo);
  // At this speed the upload takes about half a minute, so a busy computer still shows its progress.
  await panel.selectOption('Speed', '1 Mbit/s');

  await pressSync(app);

  await app.waitForText('Uploading Dropped.jpg');
  await expect(app.findControl('progressbar', 'Sync progress')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
  await panel.selectOption('Speed', 'Unlimited');
  await expect(findPairCard(app, CAMERA)).toContainText('Up to date');
  await panel.openDrivePath('Phone Camera/Dropped.jpg');
  const image = panel.root.getByRole('img', { name: 'Dropped.jpg' });
  await expect(image).toHaveJSProperty('naturalWidth', 4000);
  const [, storedBase64] = (await image.getAttribute('src')).split(',');
  expect(Buffer.from(storedBase64, 'base64').equals(photo)).toBe(true);
});
