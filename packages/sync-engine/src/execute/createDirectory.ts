import { getParentPath } from '@pairfold/domain';

import type {
  CreateLocalDirectoryOperation,
  CreateRemoteDirectoryOperation,
} from '../plan/syncPlan';
import { DIRECTORY_TIMES, type IndexRow } from '../state/fileIndex';
import {
  commitRow,
  createRowAt,
  getRemoteParentId,
  recordWrittenFile,
  type ExecutionContext,
} from './executionContext';
import { checkLocalStat, checkLocalType } from './preconditions';

export async function createLocalDirectory(
  context: ExecutionContext,
  { path, remote }: CreateLocalDirectoryOperation,
): Promise<void> {
  await checkLocalStat(context, path, null);
  // `createDirectory` would also create a root that has vanished, and the root would look emptied.
  await checkLocalType(context, getParentPath(path), 'directory');
  await context.fileSystem.createDirectory(context.getAbsolutePath(path));
  await commitRow(context, createRowAt(context, path, remote, DIRECTORY_TIMES));
}

export async function createRemoteDirectory(
  context: ExecutionContext,
  { path, remoteName: name }: CreateRemoteDirectoryOperation,
): Promise<void> {
  const { intents } = context.state;
  const parentId = getRemoteParentId(context, path);
  await context.rootMembership.checkInsideRoot(parentId);

  const generatedId = await context.fileIds.getIdForCreate({ path, parentId, name }, 'directory');
  const row: IndexRow = {
    path,
    type: 'directory',
    size: 0,
    md5: null,
    remoteFileId: generatedId,
    remoteParentId: parentId,
    remoteName: name,
    remoteModifiedAt: 0,
    ...DIRECTORY_TIMES,
  };
  await intents.openIntent({ type: 'create_directory', path, fileId: generatedId, row });

  const directory = await context.runRequest(async ({ signal }) => {
    await checkLocalType(context, path, 'directory');
    return context.driveStore.createFolder(parentId, name, { generatedId, signal });
  });
  await recordWrittenFile(context, path, directory);
  context.rootMembership.addDirectory(directory);
  await commitRow(context, { ...row, remoteModifiedAt: directory.modifiedTime });
}
