import { setAppState } from './doubles/installNativeDoubles';

import fs from 'node:fs';

import { startDriveServer } from '@pairfold/dev/drive-server/driveServer';
import { createFakeAuthClient } from '@pairfold/dev/fakes/fakeAuthClient';
import { createFakeOAuthConsent } from '@pairfold/dev/fakes/fakeOAuthConsent';
import { TEST_OAUTH_CLIENT } from '@pairfold/dev/firebase/testConfiguration';
import { RESUMABLE_THRESHOLD_BYTES } from '@pairfold/domain';

import { registerApp } from '../../registerApp';
import { createAppServices } from '../../services/createAppServices';
import { createDeviceDependencies } from '../deviceDependencies';
import { cacheDirectory, storageDirectory } from './doubles/deviceDirectories';
import { createDeferred } from './doubles/pendingWork';
import { backgroundFetch, notifeeApi, startHeadlessTask } from './doubles/systemModules';

const localDirectory = `${storageDirectory}/Notes`;

let driveServer;
let driveFiles;
let authClient;

function createDependencies() {
  return createDeviceDependencies({
    driveUrl: driveServer.url,
    oauthClient: TEST_OAUTH_CLIENT,
    adFeedUrl: null,
    createAuthClient: () => authClient,
  });
}

async function openApp() {
  const oauthConsent = createFakeOAuthConsent();
  const services = createAppServices({ ...createDependencies(), oauthConsent });
  await services.initializeApp();
  return services;
}

/** Starts a process with no UI after 20 minutes, and resolves when it finishes its job. */
async function runHeadlessJob() {
  jest.setSystemTime(Date.now() + 20 * 60_000);
  const jobEnd = createDeferred();
  backgroundFetch.finish.mockImplementationOnce(jobEnd.resolve);
  registerApp(createDependencies());
  startHeadlessTask('BackgroundFetch', { taskId: 'react-native-background-fetch', timeout: false });
  await jobEnd.promise;
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  driveServer = await startDriveServer();
  driveFiles = driveServer.getDrive().files;
  authClient = createFakeAuthClient();
  fs.mkdirSync(localDirectory);
  const remoteDirectory = driveFiles.createDirectory('Notes');

  const services = await openApp();
  await services.account.signIn();
  await services.pairs.addPair({
    ...(await services.localDirectories.resolveSelection(localDirectory)),
    remoteFolderId: remoteDirectory.id,
    remotePath: '/Notes',
    remoteAncestorIds: [remoteDirectory.parentId],
    syncType: 'two_way_confirm',
  });
  await services.settings.updateSettings({ autoSync: true, intervalMinutes: 15 });
  setAppState('background');
});

afterEach(async () => {
  jest.useRealTimers();
  await driveServer.close();
});

test('acceptance check 9: the headless task uploads a new file and logs an auto run', async () => {
  fs.writeFileSync(`${localDirectory}/new.txt`, 'content');

  await runHeadlessJob();

  expect(driveFiles.readTexts('Notes')).toEqual({ 'new.txt': 'content' });
  const { runs } = (await openApp()).stores.history.getState();
  expect(runs).toMatchObject([{ trigger: 'auto', result: 'success', uploaded: 1 }]);
});

test('files above the resumable threshold arrive intact in both directions', async () => {
  const uploadContent = Buffer.alloc(RESUMABLE_THRESHOLD_BYTES + 1, 'upload');
  const downloadContent = Buffer.alloc(RESUMABLE_THRESHOLD_BYTES + 1, 'download');
  fs.writeFileSync(`${localDirectory}/upload.mp4`, uploadContent);
  driveFiles.writeFile('Notes/download.mp4', new Uint8Array(downloadContent));

  await runHeadlessJob();

  expect(uploadContent.equals(driveFiles.readContent('Notes/upload.mp4').toBytes())).toBe(true);
  expect(downloadContent.equals(fs.readFileSync(`${localDirectory}/download.mp4`))).toBe(true);
  expect(fs.readdirSync(cacheDirectory)).toEqual([]);
});

test('a case-only rename on the drive reaches the device and is not reverted', async () => {
  driveFiles.writeFile('Notes/note.md', 'content');
  await runHeadlessJob();
  driveFiles.movePath('Notes/note.md', 'Notes/Note.md');

  await runHeadlessJob();
  await runHeadlessJob();

  expect(driveFiles.readTexts('Notes')).toEqual({ 'Note.md': 'content' });
  expect(fs.readdirSync(localDirectory)).toEqual(['Note.md']);
});

test('a conflict in the headless task is notified and not resolved', async () => {
  fs.writeFileSync(`${localDirectory}/note.txt`, 'local');
  driveFiles.writeFile('Notes/note.txt', 'remote');

  await runHeadlessJob();

  expect(notifeeApi.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ data: { target: expect.stringContaining('"conflicts"') } }),
  );
  expect(fs.readFileSync(`${localDirectory}/note.txt`, 'utf8')).toBe('local');
  expect(driveFiles.readTexts('Notes')).toEqual({ 'note.txt': 'remote' });
});
