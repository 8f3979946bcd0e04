import assert from 'node:assert/strict';

import { LOCAL_ROOT, TRASH_DIRECTORY } from '../pairFixture';
import { TEMPORARY_FILE_PATTERN } from './actors';
import { DRIVE_WRITES } from './runWithEvents';

/** How the engine, and the fake's listing, tell apart drive items that have the same name. */
const DUPLICATE_SUFFIX_PATTERN = / \(\d{6}\)( \(\d{1,2}\))?|#id-\d+/g;

/** No loss: each of `requiredMd5s` is in one of `locations`. */
export function assertContentKept(requiredMd5s, locations, versions) {
  const keptMd5s = new Set(locations.flat());
  const lost = requiredMd5s.filter((md5) => !keptMd5s.has(md5)).map((md5) => versions.get(md5));
  assert.deepEqual(lost, [], `No loss: lost ${lost}`);
}

/** Convergence: both sides hold the same items. */
export function assertSidesEqual(localItems, remoteItems) {
  const normalizeItems = (items) =>
    items.map((item) => item.replace(DUPLICATE_SUFFIX_PATTERN, '').toLowerCase()).sort();
  assert.deepEqual(normalizeItems(localItems), normalizeItems(remoteItems));
}

/** Convergence: the run after a successful one does nothing. */
export function assertRunIdle(run) {
  assert.ok(isRunIdle(run), 'Convergence: the next run was not idle');
}

export function isRunIdle({ result, uploaded, downloaded, deleted, moved, changedDirectories }) {
  return result === 'success' && uploaded + downloaded + deleted + moved + changedDirectories === 0;
}

/** Crash safety: every path holds a version that was once written in full. */
export function assertVersionsComplete(md5s, completeMd5s) {
  assert.ok(
    md5s.every((md5) => completeMd5s.has(md5)),
    'Crash safety: a file is incomplete',
  );
}

/** Crash safety: among the drive items that a device created and nobody changed, no two are equal. */
export function assertNoDuplicate(driveFiles, createdIds) {
  const keys = driveFiles
    .filter(({ id, version }) => createdIds.has(id) && version === 1)
    .map(({ parentId, name, md5 }) => `${parentId}/${name}:${md5}`);
  assert.equal(new Set(keys).size, keys.length, `Crash safety: duplicate among ${keys}`);
}

/** One-way types never delete, and never transfer or write in the other direction. */
export function assertDirectionRespected(syncType, calls) {
  const isLocalWrite = ({ method, path = '' }) =>
    path.startsWith(LOCAL_ROOT) &&
    /^(create|delete|move|write|set)/.test(method) &&
    !(method === 'deleteFile' && TEMPORARY_FILE_PATTERN.test(path));
  const isLocalDeletion = (call) =>
    isLocalWrite(call) &&
    (call.method.startsWith('delete') || call.targetPath?.startsWith(TRASH_DIRECTORY));
  const isForbidden = {
    upload_only: (call) => isLocalWrite(call) || ['download', 'trash'].includes(call.method),
    download_only: (call) => isLocalDeletion(call) || DRIVE_WRITES.includes(call.method),
  }[syncType];
  const forbiddenCall = isForbidden && calls.find(isForbidden);
  assert.ok(!forbiddenCall, `${syncType} made the call ${JSON.stringify(forbiddenCall)}`);
}

/** Absence needs proof: until somebody removes an item, no fault makes a run delete one. */
export function assertNothingDeleted(calls) {
  const deletion = calls.find(
    ({ method, path = '', targetPath }) =>
      method === 'trash' ||
      (method === 'movePath' &&
        targetPath.startsWith(TRASH_DIRECTORY) &&
        !TEMPORARY_FILE_PATTERN.test(path)),
  );
  assert.ok(!deletion, `Absence needs proof: ${JSON.stringify(deletion)}`);
}
