import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getHostPath, test } from './support/previewTest';
import { createSyncedPair, findPairCard, pressSync } from './support/userActions';

const DOWNLOAD = { localPath: 'Download', remoteName: 'Inbox', syncTypeLabel: 'Two-way, confirm' };

test('the sign-in, the pair and its index survive a reload', async ({ page, app, panel }) => {
  await createSyncedPair(app, DOWNLOAD);
  await panel.editDriveFile('Inbox/Ticket.txt', 'Coach 7');

  await page.reload();

  await expect(findPairCard(app, DOWNLOAD)).toContainText('Up to date');
  await pressSync(app);
  // Without its index the run would report a conflict and download nothing.
  await expect.poll(() => readFileSync(getHostPath('Download/Ticket.txt'), 'utf8')).toBe('Coach 7');
});
