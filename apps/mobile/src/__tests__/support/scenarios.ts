import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { SECOND_TEST_ACCOUNT } from '@pairfold/dev/testAccounts';

import { pressButton } from './interactions';
import { addPair, runSync } from './testApp';

export const PHOTOS = { 'IMG_1.jpg': 'photo 1', 'IMG_2.jpg': 'photo 2', 'IMG_3.jpg': 'photo 3' };

const LOCAL_EDIT_TIME = new Date(2027, 0, 10, 13, 5).getTime();
const REMOTE_EDIT_TIME = new Date(2027, 0, 9, 21, 40).getTime();

export function addCameraPair(app, options = {}) {
  return addPair(app, {
    localPath: 'DCIM/Camera',
    remotePath: 'Phone Camera',
    syncType: 'upload_only',
    localFiles: PHOTOS,
    ...options,
  });
}

/** Adds a Camera pair whose only file takes 100 s to upload. */
export async function addSlowCameraPair(app) {
  const pair = await addCameraPair(app, { localFiles: { 'VID_1.mp4': generateContent(1e9) } });
  app.driveStore.faults.bytesPerSecond = 10e6;
  return pair;
}

/** Adds a synced Notes pair, then edits each of `fileNames` on both sides. */
export async function addConflictingPair(app, { fileNames = ['Budget.txt'], syncType } = {}) {
  const localFiles = Object.fromEntries(fileNames.map((name) => [name, `original ${name}`]));
  const pair = await addPair(app, { syncType, localFiles, isSynced: true });
  for (const name of fileNames) {
    app.fileSystem.files.writeFile(`${pair.localUri}/${name}`, 'local edit', LOCAL_EDIT_TIME);
    app.driveStore.files.writeFile(`Notes/${name}`, 'remote edit', REMOTE_EDIT_TIME);
  }
  return pair;
}

/** Adds a Notes pair whose last run held the deletion of six local files. */
export async function addPairWithHeldDeletions(app) {
  const fileNames = ['a.md', 'b.md', 'c.md', 'd.md', 'e.md', 'f.md'];
  const localFiles = Object.fromEntries(fileNames.map((name) => [name, name]));
  const pair = await addPair(app, { localFiles, isSynced: true });
  fileNames.forEach((name) => app.driveStore.files.trashPath(`Notes/${name}`));
  await runSync(app, pair);
  return pair;
}

/** In an open picker, opens each segment of `relativePath` and selects the last one. */
export async function selectDirectory(relativePath) {
  const names = relativePath.split('/');
  for (const name of names) {
    await pressButton(name);
  }
  await pressButton(`Select “${names.at(-1)}”`);
}

export async function signInToSecondAccount({ services, oauthConsent }) {
  await services.account.signOut();
  oauthConsent.accountId = SECOND_TEST_ACCOUNT.id;
  await services.account.signIn();
}
