import { ForbiddenError, type DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { isFatalError } from '../syncErrors';

/**
 * Reads a stored item that the feed or a listing shows as absent: both lag, and a read by ID does
 * not. Resolves with null, and removes the item, when it is deleted or no longer accessible.
 */
export async function verifyAbsentItem(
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
