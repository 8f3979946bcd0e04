import { getBaseName, getParentPath, type DriveFile } from '@pairfold/domain';

import { getPathKey } from '../names/pathKey';
import type { MoveOperation, RenameCopyOperation } from '../plan/syncPlan';
import { isSameRemoteState } from '../state/remoteTree';
import { PreconditionError } from '../syncErrors';
import { getRemoteParentId, recordWrittenFile, type ExecutionContext } from './executionContext';
import {
  assertRemoteState,
  checkLocalStat,
  checkLocalType,
  checkRemoteState,
  hasLocalType,
} from './preconditions';

export async function moveItem(context: ExecutionContext, operation: MoveOperation): Promise<void> {
  const { side, sourcePath, path, remote } = operation;
  const { fileIndex, intents } = context.state;
  const parentId = getRemoteParentId(context, path);
  const row = { ...operation.row, remoteParentId: parentId };
  await intents.openIntent({ type: 'move', path, fileId: remote.id, row, side, sourcePath });

  if (side === 'local') {
    await context.runRequest(({ signal }) => checkRemoteState(context, remote, signal));
    await checkLocalType(context, sourcePath, row.type);
    await moveLocalPath(context, sourcePath, path);
  } else {
    if (parentId !== remote.parentId) {
      await context.rootMembership.checkInsideRoot(parentId);
    }
    await moveRemoteFile(context, remote, { path, name: row.remoteName, parentId }, async () => {
      await checkLocalType(context, path, row.type);
      if (!isCaseRename(sourcePath, path) && (await hasLocalType(context, sourcePath, row.type))) {
        throw new PreconditionError(`Local ${sourcePath} exists again`);
      }
    });
  }
  await fileIndex.moveRow(sourcePath, row);
  await intents.closeIntent(path);
}

/** Renames one version of a conflict. The copy has no row, so it is a new item from here on. */
export async function renameCopy(
  context: ExecutionContext,
  operation: RenameCopyOperation,
): Promise<void> {
  const { side, sourcePath, path, copyName, local } = operation;
  const parentId = getRemoteParentId(context, path);
  const remote = { ...operation.remote, parentId };
  const checkLocalSide = (): Promise<void> => checkLocalStat(context, sourcePath, local);

  if (side === 'local') {
    await context.runRequest(({ signal }) => checkRemoteState(context, remote, signal));
    await checkLocalSide();
    await moveLocalPath(context, sourcePath, path);
  } else {
    await context.state.intents.openIntent({ type: 'rename_copy', path, fileId: remote.id });
    await moveRemoteFile(context, remote, { path, name: copyName, parentId }, checkLocalSide);
    await context.state.intents.closeIntent(path);
  }
}

async function moveLocalPath(
  context: ExecutionContext,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const { fileSystem, getAbsolutePath } = context;
  await checkTargetFree(context, sourcePath, targetPath);
  await fileSystem.movePath(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
  await fileSystem.notifyMediaScanner(getAbsolutePath(sourcePath));
  await fileSystem.notifyMediaScanner(getAbsolutePath(targetPath));
}

function isCaseRename(sourcePath: string, targetPath: string): boolean {
  return getPathKey(sourcePath) === getPathKey(targetPath);
}

async function checkTargetFree(
  context: ExecutionContext,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  if (!isCaseRename(sourcePath, targetPath)) {
    return checkLocalStat(context, targetPath, null);
  }
  // Case-insensitive storage finds the item under both spellings, so only a listing can tell.
  const directory = context.getAbsolutePath(getParentPath(targetPath));
  const entries = await context.fileSystem.readDirectory(directory);
  if (entries.some(({ name }) => name === getBaseName(targetPath))) {
    throw new PreconditionError(`Local ${targetPath} exists, expected it to be free`);
  }
}

async function moveRemoteFile(
  context: ExecutionContext,
  remote: DriveFile,
  { path, name, parentId }: { path: string; name: string; parentId: string },
  checkLocalSide: () => Promise<void>,
): Promise<void> {
  const movedFile = await context.runRequest(async ({ signal }) => {
    await checkLocalSide();
    const current = await context.fetchRemoteFile(remote.id, signal);
    if (current && isSameRemoteState(current, { ...remote, name, parentId })) {
      // An earlier attempt took effect, and its response was lost.
      return current;
    }
    assertRemoteState(current, remote);
    const move = { name, sourceParentId: remote.parentId ?? parentId, targetParentId: parentId };
    return context.driveStore.moveFile(remote.id, move, { signal });
  });
  if (movedFile.trashed && remote.parentId !== null && remote.parentId !== parentId) {
    // The target directory was trashed after its check, and the item can hold unsynced content.
    const move = { name: remote.name, sourceParentId: parentId, targetParentId: remote.parentId };
    await context.runRequest(({ signal }) =>
      context.driveStore.moveFile(remote.id, move, { signal }),
    );
  }
  await recordWrittenFile(context, path, movedFile);
}
