import { createFakeDependencies } from '@pairfold/dev/fakes/createFakeDependencies';
import { PRIMARY_STORAGE_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';

import { createAppServices } from '../../createAppServices';
import { MS_PER_MINUTE, shiftClock, waitForResult, waitUntil } from './fakeTime';

export const CHUNK_BYTES = 1_000_000;

const KILLABLE_PORTS = ['fileSystem', 'notifier', 'backgroundScheduler', 'secureStore'];

/** Once `process.isKilled` is set, no call reaches `port` and none settles. */
function bindToProcess(port, process) {
  return new Proxy(port, {
    get: (target, key) => (process.isKilled ? () => new Promise(() => {}) : target[key]),
  });
}

/** Kills the app's process, if it has one, and loads the bundle again without initializing it. */
export function startProcess(app) {
  if (app.process) {
    app.process.isKilled = true;
  }
  const process = { isKilled: false };
  const services = createAppServices({
    ...app,
    ...Object.fromEntries(KILLABLE_PORTS.map((name) => [name, bindToProcess(app[name], process)])),
    createDriveStore: (tokenProvider) =>
      bindToProcess(app.createDriveStore(tokenProvider), process),
  });
  return Object.assign(app, { process, services, stores: services.stores });
}

export function startHeadlessProcess(app) {
  app.appLifecycle.setForeground(false);
  startProcess(app);
}

export async function restartApp(app) {
  await waitForResult(startProcess(app).services.initializeApp());
}

/** Returns the fakes with the `services` and `stores` of a signed-in app. */
export async function createApp(driveOptions = {}) {
  const app = createFakeDependencies({ chunkSize: CHUNK_BYTES, ...driveOptions });
  await restartApp(app);
  await waitForResult(app.services.account.signIn());
  return app;
}

export async function switchAccount(app, { id }) {
  await waitForResult(app.services.account.signOut());
  app.oauthConsent.accountId = id;
  await waitForResult(app.services.account.signIn());
}

export async function selectRemoteDirectory(app, path) {
  const { id } = app.driveStore.files.createDirectory(path);
  const chain = await app.services.drive.getDirectoryChain(id);
  const remoteAncestorIds = chain.slice(0, -1).map((directory) => directory.id);
  return { remoteFolderId: id, remotePath: `/${path}`, remoteAncestorIds };
}

/** `localPath` is absolute, or relative to primary storage. */
export async function addPair(app, options = {}) {
  const { localPath = 'Notes', remotePath = localPath, syncType = 'two_way_confirm' } = options;
  const localUri = localPath.startsWith('/') ? localPath : `${PRIMARY_STORAGE_PATH}/${localPath}`;
  const remoteSelection = await selectRemoteDirectory(app, remotePath);
  app.fileSystem.files.createDirectory(localUri);
  app.fileSystem.files.writeFiles(localUri, options.localFiles ?? {});
  app.driveStore.files.writeFiles(remotePath, options.remoteFiles ?? {});
  const localSelection = { localUri, localStorage: 'primary' };
  return app.services.pairs.addPair({ ...localSelection, ...remoteSelection, syncType });
}

export function syncAll(app) {
  return waitForResult(app.services.sync.syncAll());
}

export async function addSyncedPair(app, options) {
  const pair = await addPair(app, options);
  await waitForResult(app.services.sync.syncPair(pair.id));
  return pair;
}

export function createFiles(fileCount, prefix = 'file') {
  const names = Array.from({ length: fileCount }, (_, index) => `${prefix}-${index}.txt`);
  return Object.fromEntries(names.map((name) => [name, `content of ${name}`]));
}

export function writeLocalFiles(app, pair, files) {
  app.fileSystem.files.writeFiles(pair.localUri, files);
}

export function deleteLocalFiles(app, pair, names = Object.keys(readLocalFiles(app, pair))) {
  names.forEach((name) => app.fileSystem.files.removePath(`${pair.localUri}/${name}`));
}

export function editBothSides(app, pair, name) {
  writeLocalFiles(app, pair, { [name]: 'local edit' });
  app.driveStore.files.writeFiles(pair.remotePath.slice(1), { [name]: 'remote edit' });
}

export function readLocalFiles(app, pair) {
  return app.fileSystem.files.readTexts(pair.localUri);
}

export function readRemoteFiles(app, pair) {
  return app.driveStore.files.readTexts(pair.remotePath.slice(1));
}

export function listPairs(app) {
  return app.stores.configuration.getState().pairs;
}

export function listStatuses(app) {
  return listPairs(app).map(({ status }) => status);
}

/** Newest first. */
export function listRuns(app) {
  return app.stores.history.getState().runs;
}

export function getReport(app, pair) {
  return app.stores.reports.getState().reportsByPairId[pair.id];
}

export function waitUntilQueueIdle(app) {
  return waitUntil(() => !listStatuses(app).some((status) => /queued|syncing/.test(status)));
}

/** Zero-based indexes of the upload chunks that reached the drive, in order. */
export function listUploadedChunkIndexes(app) {
  return app.driveStore.calls
    .filter(({ method }) => method === 'uploadChunk')
    .map(({ offset }) => offset / CHUNK_BYTES);
}

/** Calls `action` once the drive has accepted `chunkCount` chunks. */
export function runAfterChunks(app, chunkCount, action) {
  app.driveStore.hooks.afterCall = async ({ method, offset }) => {
    if (method === 'uploadChunk' && offset === (chunkCount - 1) * CHUNK_BYTES) {
      await action();
    }
  };
}

export function enableAutoSync(app, settings = {}) {
  return app.services.settings.updateSettings({ autoSync: true, intervalMinutes: 15, ...settings });
}

/** Fires the background task in a new headless process, 20 minutes later. */
export async function runNextAutoSync(app) {
  await jest.advanceTimersByTimeAsync(0);
  startHeadlessProcess(app);
  shiftClock(20 * MS_PER_MINUTE);
  await waitForResult(app.backgroundScheduler.triggerTask());
}
