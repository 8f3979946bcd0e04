import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getHostPath, test } from './support/previewTest';
import { createSyncedPair, findPairCard } from './support/userActions';

const NOTES = {
  localPath: 'Documents/Notes',
  remoteName: 'Notes',
  syncTypeLabel: 'Two-way, confirm',
};

test('a conflict found in the background is notified, and Keep both keeps both edits', async ({
  app,
  panel,
}) => {
  await createSyncedPair(app, NOTES);
  await app.pressControl('switch', 'Auto Sync');
  await expect(app.findControl('switch', 'Auto Sync')).toBeChecked();
  writeFileSync(getHostPath('Documents/Notes/Trip plan.md'), 'Edited on the phone');
  await panel.editDriveFile('Notes/Trip plan.md', 'Edited on the drive');

  await panel.root.getByRole('button', { name: 'Run background task' }).click();
  await panel.root.getByRole('button', { name: /conflict/ }).click();
  await app.pressControl('button', 'Keep both');
  await app.pressControl('button', /^Back$/);

  await expect(findPairCard(app, NOTES)).toContainText('Up to date');
  const copyName = readdirSync(getHostPath(NOTES.localPath)).find((name) =>
    name.includes('remote'),
  );
  expect(copyName).toMatch(/^Trip plan \(remote \d{4}-\d\d-\d\d\)\.md$/);
  for (const [name, expectedText] of [
    ['Trip plan.md', 'Edited on the phone'],
    [copyName, 'Edited on the drive'],
  ]) {
    expect(readFileSync(getHostPath(`Documents/Notes/${name}`), 'utf8')).toBe(expectedText);
    await panel.openDrivePath(`Notes/${name}`);
    await expect(panel.fileContent).toHaveValue(expectedText);
  }
});
