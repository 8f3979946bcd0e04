import { afterEach, beforeEach, expect, vi } from 'vitest';

import { createFakeDriveStore } from '@pairfold/dev/fakeDriveStore';
import { createMemoryFileSystem } from '@pairfold/dev/fakes/memoryFileSystem';
import { DEFAULT_FILTERS } from '@pairfold/domain';

import { createSyncEngine } from '../index';

export const LOCAL_ROOT = '/storage/emulated/0/Notes';
export const REMOTE_ROOT = 'Notes';
export const STATE_DIRECTORY = '/data/pairs/pair-1';
export const TRASH_DIRECTORY = '/storage/emulated/0/.pairfold/trash';
export const CHUNK_BYTES = 1_000_000;
export const START_TIME = new Date(2026, 2, 15, 9);
/** The local date during every test. */
export const TODAY = '2026-03-15';

const NO_CHANGES = { uploaded: 0, downloaded: 0, deleted: 0, moved: 0, changedDirectories: 0 };

beforeEach(() => {
  vi.useFakeTimers({
    now: START_TIME,
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
});
afterEach(() => {
  vi.useRealTimers();
});

/** Awaits `promise`, advancing the fake clock whenever only timers are pending. */
export async function runWithTimers(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  for (;;) {
    await new Promise((resolve) => setImmediate(resolve));
    if (isSettled) {
      return promise;
    }
    vi.advanceTimersToNextTimer();
  }
}

/** `vi.clearAllTimers` also resets the clock. */
export function clearTimers() {
  const now = Date.now();
  vi.clearAllTimers();
  vi.setSystemTime(now);
}

/** `count` files with distinct contents, named `prefix0.txt` and so on. */
export function generateFiles(count, prefix = 'file') {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${prefix}${index}.txt`, `${prefix} ${index}`]),
  );
}

/** The same operations on either side, by path relative to the pair's root. */
function createSide(files, getRoot, deletePath) {
  const resolvePath = (path) => `${getRoot()}/${path}`;
  return {
    writeFile: (path, content, modifiedAt?) =>
      files.writeFile(resolvePath(path), content, modifiedAt),
    writeFiles: (contents) => files.writeFiles(getRoot(), contents),
    createDirectory: (path) => files.createDirectory(resolvePath(path)),
    movePath: (source, target) => files.movePath(resolvePath(source), resolvePath(target)),
    deletePaths: (...paths) => paths.forEach((path) => deletePath(resolvePath(path))),
    readFiles: () => files.readTexts(getRoot()),
    readMd5s: () => files.readMd5s(getRoot()),
    listDirectories: () => files.listDirectories(getRoot()),
  };
}

/** One pair on the fakes. Every run uses a new engine, as a new process would. */
export function createPair(syncType = 'two_way_confirm', fakeOptions = {}) {
  const fileSystem = createMemoryFileSystem(fakeOptions);
  const drive = createFakeDriveStore({ fileSystem, chunkSize: CHUNK_BYTES, ...fakeOptions });
  fileSystem.files.createDirectory(LOCAL_ROOT);
  const pair = {
    id: 'pair-1',
    accountId: 'account-1',
    localUri: LOCAL_ROOT,
    remoteFolderId: drive.files.createDirectory(REMOTE_ROOT).id,
    syncType,
    filters: DEFAULT_FILTERS,
  };
  const dependencies = {
    fileSystem,
    driveStore: drive,
    trashDirectory: TRASH_DIRECTORY,
    installationId: 'installation-1',
    getStateDirectory: (pairId) => `/data/pairs/${pairId}`,
    hasStorageAccess: async () => true,
  };
  const createEngine = () => createSyncEngine(dependencies);
  let runCount = 0;

  function startRun(request = {}) {
    // Edits and runs are seconds apart, so that each edit has a new mtime.
    vi.advanceTimersByTime(5000);
    drive.calls.length = 0;
    runCount += 1;
    return createEngine().runSync({
      pair,
      runId: `run-${runCount}`,
      trigger: 'manual',
      ...request,
    });
  }

  async function runSync(request = {}) {
    const run = await runWithTimers(startRun(request));
    vi.advanceTimersByTime(5000);
    return run;
  }

  /** Kills a run right after the first call that `isLastCall` selects. False if none is selected. */
  async function runUntilKilled(isLastCall, request = {}) {
    let isKilled = false;
    const neverSettles = new Promise<void>(() => {});
    const wasKilled = await runWithTimers(
      new Promise((resolve) => {
        for (const { hooks } of [fileSystem, drive]) {
          hooks.beforeCall = () => (isKilled ? neverSettles : undefined);
          hooks.afterCall = (call) => {
            isKilled ||= isLastCall(call);
            return isKilled ? (resolve(true), neverSettles) : undefined;
          };
        }
        startRun(request).then(() => resolve(false));
      }),
    );
    clearTimers();
    for (const { hooks } of [fileSystem, drive]) {
      delete hooks.beforeCall;
      delete hooks.afterCall;
    }
    vi.advanceTimersByTime(5000);
    return wasKilled;
  }

  const readReport = () => createEngine().readReport(pair.id);

  return {
    fileSystem,
    drive,
    pair,
    dependencies,
    local: createSide(fileSystem.files, () => pair.localUri, fileSystem.files.removePath),
    remote: createSide(
      drive.files,
      () => REMOTE_ROOT,
      (path) => drive.files.trashPath(path),
    ),
    createEngine,
    runSync,
    runUntilKilled,
    readReport,
    readLog: (query?) => createEngine().readLog(pair.id, query),
    getRemoteFile: (path) => drive.files.getFile(`${REMOTE_ROOT}/${path}`),
    getLocalStat: (path) => fileSystem.files.getStat(`${pair.localUri}/${path}`),
    /** The drive calls of the latest run. */
    listCalls: (method) => drive.calls.filter((call) => call.method === method),

    /** Runs `action` once, before the first call to `method` of either fake. */
    beforeNextCall(method, action, isMatch = (call) => Boolean(call)) {
      const { hooks } = method in fileSystem ? fileSystem : drive;
      hooks.beforeCall = (call) => {
        if (call.method === method && isMatch(call)) {
          delete hooks.beforeCall;
          action();
        }
      };
    },

    async answerConflicts(choice) {
      const { conflicts } = await readReport();
      const conflictAnswers = conflicts.map((conflict) => ({ conflict, choice }));
      return runSync({ decisions: { conflictAnswers } });
    },

    async answerDeletions(choice) {
      const { heldDeletions: deletions } = await readReport();
      return runSync({ decisions: { deletionAnswer: { deletions, choice } } });
    },

    /** The sorted contents of the files in the local trash. */
    async readTrash() {
      const entries = await createEngine().trash.listEntries();
      return entries
        .map(({ id, originalPath }) => `${TRASH_DIRECTORY}/${id}/${originalPath.split('/').pop()}`)
        .map((path) => fileSystem.files.readText(path))
        .sort();
    },

    async expectIdleRun() {
      expect(await runSync()).toMatchObject(NO_CHANGES);
    },

    /** Asserts that both sides hold exactly `expectedFiles`, and that one more run does nothing. */
    async expectConverged(expectedFiles) {
      expect(fileSystem.files.readTexts(pair.localUri)).toEqual(expectedFiles);
      expect(drive.files.readTexts(REMOTE_ROOT)).toEqual(expectedFiles);
      expect(await runSync()).toMatchObject({ ...NO_CHANGES, result: 'success' });
    },
  };
}

/** A pair whose two sides and FileIndex hold `files`. */
export async function createSyncedPair(syncType, files, fakeOptions = {}) {
  const fixture = createPair(syncType, fakeOptions);
  fixture[syncType === 'download_only' ? 'remote' : 'local'].writeFiles(files);
  expect(await fixture.runSync()).toMatchObject({ result: 'success' });
  return fixture;
}
