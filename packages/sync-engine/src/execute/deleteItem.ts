import { FileSystemError, type DriveFile } from '@pairfold/domain';

import type { DeleteOperation } from '../plan/syncPlan';
import type { LocalItem } from '../scan/localTree';
import { PreconditionError } from '../syncErrors';
import { checkTransferAllowed, type ExecutionContext } from './executionContext';
import { saveRemoteVersion } from './fetchContent';
import {
  assertRemoteState,
  checkLocalContent,
  checkLocalType,
  hasLocalType,
} from './preconditions';

export async function deleteItem(
  context: ExecutionContext,
  operation: DeleteOperation,
): Promise<void> {
  const { path, side, row } = operation;
  const { fileIndex, intents } = context.state;
  const fileId = operation.side === 'remote' ? operation.remote.id : row.remoteFileId;
  if (fileId === null) {
    throw new PreconditionError(`The row for ${path} has no remoteFileId`);
  }
  await intents.openIntent({ type: 'delete', path, fileId, side });

  if (operation.side === 'remote') {
    await trashRemoteItem(context, operation, operation.remote);
  } else if (await context.rootMembership.isInsideRoot(fileId)) {
    // Listings and the feed lag, so only a live read proves that the drive no longer has the item.
    throw new PreconditionError(`Drive item ${fileId} for ${path} is still inside the root`);
  } else if (row.type === 'directory') {
    await deleteLocalDirectory(context, path);
  } else {
    await trashLocalFile(context, path, operation.local);
  }
  fileIndex.dropRow(path);
  await intents.closeIntent(path);
}

async function trashLocalFile(
  context: ExecutionContext,
  path: string,
  local: LocalItem,
): Promise<void> {
  const originalPath = context.getAbsolutePath(path);
  await context.trash.moveToTrash(
    originalPath,
    { pairId: context.pair.id, originalPath, reason: 'deleted', size: local.size },
    () => checkLocalContent(context, path, local),
  );
  await context.fileSystem.notifyMediaScanner(originalPath);
}

async function deleteLocalDirectory(context: ExecutionContext, path: string): Promise<void> {
  await checkLocalType(context, path, 'directory');
  try {
    await context.fileSystem.deleteEmptyDirectory(context.getAbsolutePath(path));
  } catch (error) {
    const hasEntries = error instanceof FileSystemError && error.code === 'not_empty';
    throw hasEntries ? new PreconditionError(error.message) : error;
  }
}

async function trashRemoteItem(
  context: ExecutionContext,
  { path, row, resolution }: DeleteOperation,
  remote: DriveFile,
): Promise<void> {
  // The feed may not yet have reported that a directory above the item has left the root.
  await context.rootMembership.checkInsideRoot(remote.parentId ?? remote.id);
  if (resolution) {
    // The edit that lost to the deletion has never been on this device.
    await checkTransferAllowed(context);
    await saveRemoteVersion(context, path, remote);
  }
  await context.runRequest(async ({ signal }) => {
    if (await hasLocalType(context, path, row.type)) {
      throw new PreconditionError(`Local ${path} exists again`);
    }
    const current = await context.fetchRemoteFile(remote.id, signal);
    if (!current || current.trashed) {
      return;
    }
    assertRemoteState(current, remote);
    if (remote.type === 'directory') {
      await checkRemoteDirectoryEmpty(context, remote.id, signal);
    }
    context.state.remoteTree.putFile(await context.driveStore.trash(remote.id, { signal }));
  });
}

/** Trashing a directory also trashes its contents, including any that the feed has not reported. */
async function checkRemoteDirectoryEmpty(
  context: ExecutionContext,
  directoryId: string,
  signal?: AbortSignal,
): Promise<void> {
  for (const { id } of await context.driveStore.list(directoryId, { signal })) {
    // A lagging listing still shows the children that this run has trashed or moved.
    const child = await context.fetchRemoteFile(id, signal);
    if (child?.parentId === directoryId && !child.trashed) {
      context.state.remoteTree.markUnlisted(directoryId);
      throw new PreconditionError(`Drive directory ${directoryId} still holds ${child.id}`);
    }
  }
}
