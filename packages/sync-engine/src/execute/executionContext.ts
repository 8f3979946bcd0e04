import { CancelledError, getParentPath, type DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { createRow, type IndexRow, type LocalTimes } from '../state/fileIndex';
import { PreconditionError } from '../syncErrors';
import type { FileIdPool } from './fileIdPool';
import type { ProgressTracker } from './progressTracker';
import type { RootMembership } from './rootMembership';

/** What the operations of one plan share. */
export interface ExecutionContext extends RunContext {
  fileIds: FileIdPool;
  rootMembership: RootMembership;
  progress: ProgressTracker;
  canTransfer?: () => Promise<boolean>;
}

/** Called before each file and each chunk. */
export async function checkTransferAllowed(context: ExecutionContext): Promise<void> {
  if (context.canTransfer && !(await context.canTransfer())) {
    context.cancellation.stopRun(new CancelledError('canTransfer returned false'));
  }
  context.cancellation.assertActive();
}

/** The ID of the drive directory that holds `path`. Directories are indexed before their contents. */
export function getRemoteParentId({ state }: RunContext, path: string): string {
  const parentPath = getParentPath(path);
  if (parentPath === '') {
    return state.remoteTree.rootId;
  }
  const row = state.fileIndex.getRow(parentPath);
  if (row?.type !== 'directory' || row.remoteFileId === null) {
    throw new PreconditionError(`Directory ${parentPath} is not indexed`);
  }
  return row.remoteFileId;
}

/** Like `createRow`, for a planned `remote`, which an earlier operation may have moved to `path`. */
export function createRowAt(
  context: RunContext,
  path: string,
  remote: DriveFile,
  localTimes: LocalTimes,
): IndexRow {
  return createRow(path, { ...remote, parentId: getRemoteParentId(context, path) }, localTimes);
}

/** Stores the result of our own write, because the feed lags. */
export async function recordWrittenFile(
  { state, runRequest, fetchRemoteFile }: RunContext,
  path: string,
  file: DriveFile,
): Promise<void> {
  if (file.trashed) {
    // Its directory was trashed during the run. With a row, the local item would be deleted next.
    await state.intents.closeIntent(path);
    await runRequest(({ signal }) => fetchRemoteFile(file.id, signal));
    throw new PreconditionError(`Drive item ${file.id} for ${path} was written into the trash`);
  }
  state.remoteTree.putFile(file, { isListed: true });
}

/** Stores `row` and closes the intent for its path, durably. */
export function commitRow({ state }: RunContext, row: IndexRow): Promise<void> {
  state.fileIndex.putRow(row);
  return state.intents.closeIntent(row.path);
}
