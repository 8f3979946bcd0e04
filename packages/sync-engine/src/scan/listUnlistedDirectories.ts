import { TransientError } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { ignoreNotFound } from '../syncErrors';
import { checkRemoteRoot } from './checkRoots';
import { storeReportedFiles, verifyRemoteItem } from './remoteVerification';

const CONCURRENCY = 16;

/** Lists every directory whose contents the remote tree does not know, which can be the root. */
export async function listUnlistedDirectories(context: RunContext): Promise<void> {
  const { remoteTree } = context.state;
  const directoryIds = remoteTree.getOutermostUnlistedIds();
  if (directoryIds.length === 0) {
    return;
  }

  const listedIds = new Set(directoryIds);
  await forEachConcurrently(directoryIds, CONCURRENCY, async (directoryId) => {
    const files = await context
      .runListing((options) => context.driveStore.listTree(directoryId, options))
      .catch(ignoreNotFound);
    if (!files) {
      return confirmRemoval(context, directoryId);
    }
    await forEachInSlices(files, ({ id }) => listedIds.add(id));
    await storeReportedFiles(context, files, { isListed: true });
  });
  await verifyOmittedFiles(context, listedIds);
  await forEachInSlices(listedIds, (id) => remoteTree.markListed(id));

  // Verification can find directories that the listing omitted.
  await listUnlistedDirectories(context);
}

/** A listing that failed for any cause but the removal of its directory must not count as empty. */
async function confirmRemoval(context: RunContext, directoryId: string): Promise<void> {
  await checkRemoteRoot(context);
  if (await context.runRequest(({ signal }) => context.fetchRemoteFile(directoryId, signal))) {
    throw new TransientError(`Drive directory ${directoryId} changed while it was listed`);
  }
}

async function verifyOmittedFiles(context: RunContext, listedIds: Set<string>): Promise<void> {
  const { remoteTree } = context.state;
  const isFullListing = listedIds.has(remoteTree.rootId);
  const omittedIds: string[] = [];
  await forEachInSlices(remoteTree.files.values(), ({ id, parentId }) => {
    if (listedIds.has(id)) {
      return;
    }
    if (isFullListing && !remoteTree.isInsideRoot(id)) {
      remoteTree.removeFile(id);
    } else if (parentId !== null && listedIds.has(parentId)) {
      omittedIds.push(id);
    }
  });

  await forEachConcurrently(omittedIds, CONCURRENCY, async (id) => {
    const file = await verifyRemoteItem(context, id);
    if (file?.type === 'directory') {
      remoteTree.markUnlisted(id);
    }
  });
}
