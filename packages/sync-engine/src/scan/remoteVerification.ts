import { ForbiddenError, type DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { isFatalError } from '../syncErrors';

const CONCURRENCY = 16;

/**
 * Reads an item by its ID, which does not lag as the feed and listings do. Resolves with null, and
 * removes the item from the remote tree, when it is deleted. A refused read also resolves with null,
 * and counts as lost access unless `handleRefusal` is given.
 */
export async function verifyRemoteItem(
  context: RunContext,
  fileId: string,
  handleRefusal = (): void => context.state.remoteTree.removeFile(fileId),
): Promise<DriveFile | null> {
  try {
    return await context.runRequest(({ signal }) => context.fetchRemoteFile(fileId, signal));
  } catch (error) {
    if (!(error instanceof ForbiddenError) || isFatalError(error)) {
      throw error;
    }
    handleRefusal();
    return null;
  }
}

/** Stores the files of the feed or a listing. A restore without a newer version may be stale. */
export async function storeReportedFiles(
  context: RunContext,
  files: DriveFile[],
  options?: { isListed: boolean },
): Promise<void> {
  const { remoteTree } = context.state;
  const unverifiedFiles: DriveFile[] = [];
  await forEachInSlices(files, (file) => {
    const stored = remoteTree.files.get(file.id);
    if (stored?.trashed && !file.trashed && file.version === stored.version) {
      unverifiedFiles.push(file);
    } else {
      remoteTree.putFile(file, options);
    }
  });
  await forEachConcurrently(unverifiedFiles, CONCURRENCY, (file) =>
    // The file is not reported again, so the report stands when it cannot be verified.
    verifyRemoteItem(context, file.id, () => remoteTree.putFile(file, options)),
  );
}
