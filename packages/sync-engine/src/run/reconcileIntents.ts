import type { DriveFile, FailureReason } from '@pairfold/domain';

import { hasLocalType } from '../execute/preconditions';
import type { RunContext } from '../runContext';
import { forEachConcurrently } from '../scheduling/workerPool';
import type { IndexRow } from '../state/fileIndex';
import type { DownloadIntent, Intent, MoveIntent, UploadIntent } from '../state/intentJournal';
import { getFailureReason, ignoreFileSystemError, isFatalError } from '../syncErrors';

const CONCURRENCY = 16;

/** The intents whose outcome could not be read. They stay open, and their paths count as failed. */
export type UnreconciledIntents = ReadonlyMap<Intent, FailureReason>;

/** Commits each open intent that took effect, so that our own write is never read as a change. */
export async function reconcileIntents(context: RunContext): Promise<UnreconciledIntents> {
  const unreconciledIntents = new Map<Intent, FailureReason>();
  await forEachConcurrently(context.state.intents.listIntents(), CONCURRENCY, (intent) =>
    reconcileIntent(context, intent).catch((error) => {
      if (isFatalError(error)) {
        throw error;
      }
      unreconciledIntents.set(intent, getFailureReason(error, intent.type === 'upload'));
    }),
  );
  return unreconciledIntents;
}

async function reconcileIntent(context: RunContext, intent: Intent): Promise<void> {
  const tookEffect = await commitIfEffective(context, intent);
  // An unfinished create or upload keeps its ID and upload URI for the next attempt.
  if (tookEffect || (intent.type !== 'upload' && intent.type !== 'create_directory')) {
    await context.state.intents.closeIntent(intent.path);
  }
}

async function commitIfEffective(context: RunContext, intent: Intent): Promise<boolean> {
  const { fileIndex } = context.state;
  // This read also updates the remote tree, which the feed may do only much later.
  const remote = await context.runRequest(({ signal }) =>
    context.fetchRemoteFile(intent.fileId, signal),
  );
  const commitRow = (row: IndexRow | null): boolean => {
    if (row) {
      fileIndex.putRow(row);
    }
    return row !== null;
  };

  switch (intent.type) {
    case 'upload':
      return commitRow(recoverUploadRow(intent, remote));
    case 'download':
      return commitRow(await recoverDownloadRow(context, intent));
    case 'create_directory':
      return commitRow(remote && intent.row);
    case 'move': {
      const hasMoved = await isMoveComplete(context, intent, remote);
      if (hasMoved) {
        await fileIndex.moveRow(intent.sourcePath, intent.row);
      }
      return hasMoved;
    }
    case 'delete': {
      const isDeleted =
        intent.side === 'remote'
          ? !remote || remote.trashed
          : !(await context.fileSystem.getStat(context.getAbsolutePath(intent.path)));
      if (isDeleted) {
        fileIndex.dropRow(intent.path);
      }
      return isDeleted;
    }
    case 'rename_copy':
      return true;
  }
}

function recoverUploadRow(
  { row, replacedMd5 }: UploadIntent,
  remote: DriveFile | null,
): IndexRow | null {
  if (!remote || row.md5 === null || remote.md5 === replacedMd5) {
    return null;
  }
  if (remote.md5 === row.md5) {
    return { ...row, remoteModifiedAt: remote.modifiedTime };
  }
  if (remote.modifiedTime === row.remoteModifiedAt && remote.size < row.size) {
    // A shorter file with the modified time that we sent is our own truncated write.
    return { ...row, md5: remote.md5, size: remote.size, localModifiedAt: null, isAssumed: true };
  }
  // A file with an ID that we generated is our create, edited since. An update leaves no such trace.
  return replacedMd5 === null ? { ...row, isAssumed: true } : null;
}

async function recoverDownloadRow(
  { fileSystem, getAbsolutePath }: RunContext,
  { path, row, replacedMd5, temporaryPath }: DownloadIntent,
): Promise<IndexRow | null> {
  if (await fileSystem.getStat(temporaryPath)) {
    return null;
  }
  const md5 = await fileSystem.computeMd5(getAbsolutePath(path)).catch(ignoreFileSystemError);
  if (md5 === null || md5 === replacedMd5) {
    return null;
  }
  // Other content is an edit made after the rename, unless another app removed the temporary file.
  return md5 === row.md5 ? row : { ...row, localModifiedAt: null, isAssumed: true };
}

async function isMoveComplete(
  context: RunContext,
  { side, sourcePath, path, row }: MoveIntent,
  remote: DriveFile | null,
): Promise<boolean> {
  if (side === 'remote') {
    return remote?.name === row.remoteName && remote.parentId === row.remoteParentId;
  }
  return (
    (await hasLocalType(context, path, row.type)) &&
    !(await hasLocalType(context, sourcePath, row.type))
  );
}
