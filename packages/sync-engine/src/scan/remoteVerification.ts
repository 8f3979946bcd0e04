import { ForbiddenError, type DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { isFatalError } from '../syncErrors';

const CONCURRENCY = 16;

/**
 * Reads an item by its ID, which does not lag as the feed and listings do. Resolves with null, and
 * removes the item from the remote tree, when it is deleted or no longer accessible.
 */
export async function verifyRemoteItem(
  context: RunContext,
  fileId: string,
): Promise<DriveFile | null> {
  try {
    return await context.runRequest(({ signal }) => context.fetchRemoteFile(fileId, signal));
  } catch (error) {
    if (!(error instanceof ForbiddenError) || isFatalError(error)) {
      throw error;
    }
    context.state.remoteTree.removeFile(fileId);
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
  const unverifiedIds: string[] = [];
  await forEachInSlices(files, (file) => {
    const stored = remoteTree.files.get(file.id);
    if (stored?.trashed && !file.trashed && file.version === stored.version) {
      unverifiedIds.push(file.id);
    } else {
      remoteTree.putFile(file, options);
    }
  });
  await forEachConcurrently(unverifiedIds, CONCURRENCY, (id) => verifyRemoteItem(context, id));
}
