import { getParentPath } from '@pairfold/domain';

import { getTemporaryPath } from '../names/temporaryName';
import type { DownloadOperation } from '../plan/syncPlan';
import type { IndexRow } from '../state/fileIndex';
import { ignoreFileSystemError } from '../syncErrors';
import {
  checkTransferAllowed,
  commitRow,
  createRowAt,
  getRemoteParentId,
  type ExecutionContext,
} from './executionContext';
import { discardPartialFile, fetchContent } from './fetchContent';
import {
  checkLocalContent,
  checkLocalStat,
  checkLocalType,
  checkRemoteState,
} from './preconditions';

export async function downloadFile(
  context: ExecutionContext,
  operation: DownloadOperation,
): Promise<void> {
  const { path, local } = operation;
  const remote = { ...operation.remote, parentId: getRemoteParentId(context, path) };
  const temporaryPath = context.getAbsolutePath(
    getTemporaryPath(context.pair, path, remote.md5, 'target'),
  );
  const checkParent = (): Promise<void> =>
    checkLocalType(context, getParentPath(path), 'directory');

  let row: IndexRow;
  try {
    await fetchContent(context, {
      remote,
      temporaryPath,
      onProgress: (byteCount) => context.progress.reportOffset(operation, byteCount),
      async checkLocalSide() {
        await checkTransferAllowed(context);
        await checkLocalStat(context, path, local);
      },
    });
    row = await replaceTarget(context, { ...operation, remote }, temporaryPath);
  } catch (error) {
    // An open intent whose temporary file is gone would be read as a completed rename.
    await context.state.intents.closeIntent(path);
    await discardPartialFile(context, { remote, temporaryPath }, error);
    context.cancellation.assertActive();
    await checkParent();
    throw error;
  }
  await commitRow(context, row);
  await context.fileSystem.notifyMediaScanner(context.getAbsolutePath(path));
}

/** Renames the verified download over its target, and resolves with the row to commit. */
async function replaceTarget(
  context: ExecutionContext,
  { path, local, remote, savesReplacedFile }: DownloadOperation,
  temporaryPath: string,
): Promise<IndexRow> {
  const { fileSystem, pair } = context;
  const targetPath = context.getAbsolutePath(path);

  // The mtime is set and read back before the rename, when no other app can have edited the file.
  await fileSystem.setModifiedTime(temporaryPath, remote.modifiedTime).catch(ignoreFileSystemError);
  const localModifiedAt = (await fileSystem.getStat(temporaryPath))?.modifiedAt ?? null;
  const row = createRowAt(context, path, remote, { localModifiedAt, syncedAt: Date.now() });

  if (local) {
    await context.runRequest(({ signal }) => checkRemoteState(context, remote, signal));
  }
  if (local && savesReplacedFile) {
    await checkLocalContent(context, path, local);
    const details = { pairId: pair.id, originalPath: targetPath, size: local.size };
    await context.trash.copyToTrash({ ...details, reason: 'replaced' });
  }
  await context.state.intents.openIntent({
    type: 'download',
    path,
    fileId: remote.id,
    row,
    replacedMd5: local?.md5 ?? null,
    temporaryPath,
  });
  await checkLocalContent(context, path, local);
  await fileSystem.movePath(temporaryPath, targetPath);
  return row;
}
