import type { DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { ignoreFileSystemError, ignoreNotFound, RootUnavailableError } from '../syncErrors';

/** Without this check, a revoked permission or a removed SD card would look like a deletion. */
export async function checkLocalRoot({
  dependencies,
  fileSystem,
  pair,
}: RunContext): Promise<void> {
  if (!(await dependencies.hasStorageAccess())) {
    throw new RootUnavailableError('local_root_inaccessible', 'Storage access is not granted');
  }
  const stat = await fileSystem.getStat(pair.localUri).catch(ignoreFileSystemError);
  if (stat?.type !== 'directory') {
    const message = `Local root ${pair.localUri} is not a directory`;
    throw new RootUnavailableError('local_root_inaccessible', message);
  }
}

/** Resolves with the root. A trashed root counts as missing, although it accepts uploads. */
export async function checkRemoteRoot(context: RunContext): Promise<DriveFile> {
  const { remoteFolderId } = context.pair;
  const root = await context
    .runRequest(({ signal }) => context.driveStore.getMeta(remoteFolderId, { signal }))
    .catch(ignoreNotFound);
  if (root?.type !== 'directory' || root.trashed) {
    const message = `Remote root ${remoteFolderId} is missing, trashed or not a directory`;
    throw new RootUnavailableError('remote_root_missing', message);
  }
  return root;
}
