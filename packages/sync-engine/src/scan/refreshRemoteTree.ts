import {
  MS_PER_DAY,
  type DriveChange,
  type DriveChangeList,
  type DriveFile,
  type EpochMs,
} from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import { MAX_ANCESTOR_COUNT } from '../state/remoteTree';
import { ignoreNotFound } from '../syncErrors';
import { checkRemoteRoot } from './checkRoots';
import { listUnlistedDirectories } from './listUnlistedDirectories';
import { storeReportedFiles, verifyRemoteItem } from './remoteVerification';

const CONCURRENCY = 16;
const RELIST_INTERVAL_MS = 7 * MS_PER_DAY;

interface FeedUpdate extends DriveChangeList {
  /** Null when the whole tree has to be listed now. */
  listedAt: EpochMs | null;
}

/** Brings the stored remote tree up to date, and resolves with the remote root. */
export async function refreshRemoteTree(
  context: RunContext,
  { forcesRelist }: { forcesRelist: boolean },
): Promise<DriveFile> {
  const { remoteTree } = context.state;
  const [root, { changes, cursor, listedAt }] = await Promise.all([
    checkRemoteRoot(context),
    readFeed(context, forcesRelist),
  ]);
  remoteTree.rootId = root.id;
  if (changes.some(({ fileId, file }) => fileId === root.id && (!file || file.trashed))) {
    // The two requests ran in parallel, so the feed can be the newer one.
    await checkRemoteRoot(context);
  }

  await applyChanges(context, changes);
  await applyRemovals(context, changes);
  if (listedAt === null) {
    remoteTree.markUnlisted(root.id);
  }
  // The journal keeps this order, so a stored cursor is never ahead of the stored tree.
  remoteTree.putFeedPosition({ cursor, listedAt: listedAt ?? Date.now() });
  await listUnlistedDirectories(context);
  return root;
}

async function readFeed(context: RunContext, forcesRelist: boolean): Promise<FeedUpdate> {
  const listChanges = (cursor: string | null): Promise<DriveChangeList> =>
    context.runListing((options) => context.driveStore.listChanges(cursor, options));

  const position = context.state.remoteTree.getFeedPosition();
  const changeList = position && (await listChanges(position.cursor).catch(ignoreNotFound));
  if (!position || !changeList) {
    // The cursor is read before the listing, so that no change falls between the two.
    return { ...(await listChanges(null)), listedAt: null };
  }
  const isRelistDue = forcesRelist || Math.abs(Date.now() - position.listedAt) > RELIST_INTERVAL_MS;
  return { ...changeList, listedAt: isRelistDue ? null : position.listedAt };
}

/** The feed covers the whole drive. Only known items, and items below known ones, are stored. */
async function applyChanges(context: RunContext, changes: DriveChange[]): Promise<void> {
  const { remoteTree } = context.state;
  const parentIds = new Map<string, string | null | undefined>();
  await forEachInSlices(changes, ({ fileId, file }) => parentIds.set(fileId, file?.parentId));

  function isRelevant(fileId: string): boolean {
    let currentId: string | null | undefined = fileId;
    for (let count = 0; currentId && count < MAX_ANCESTOR_COUNT; count += 1) {
      if (currentId === remoteTree.rootId || remoteTree.files.has(currentId)) {
        return true;
      }
      currentId = parentIds.get(currentId);
    }
    return false;
  }

  const relevantFiles: DriveFile[] = [];
  const parentsOfTrashedItems = new Set<string>();
  await forEachInSlices(changes, ({ fileId, file }) => {
    if (file && isRelevant(fileId)) {
      if (file.trashed && file.parentId !== null && !remoteTree.files.has(fileId)) {
        parentsOfTrashedItems.add(file.parentId);
      }
      relevantFiles.push(file);
    }
  });
  await storeReportedFiles(context, relevantFiles);

  // An item that first appears as trashed may have inherited that from a directory which has been
  // restored since, and the feed may report only that directory.
  await forEachInSlices(parentsOfTrashedItems, (parentId) => {
    if (remoteTree.hasAncestor(parentId, (ancestorId) => parentIds.has(ancestorId))) {
      remoteTree.markUnlisted(parentId);
    }
  });
}

/** A removal entry also reports lost access, which can have returned since. */
function applyRemovals(context: RunContext, changes: DriveChange[]): Promise<void> {
  const { remoteTree } = context.state;
  const removals = changes.filter(({ fileId, file }) => !file && remoteTree.files.has(fileId));
  return forEachConcurrently(removals, CONCURRENCY, async ({ fileId }) => {
    if (remoteTree.isInsideRoot(fileId)) {
      await verifyRemoteItem(context, fileId);
    } else {
      remoteTree.removeFile(fileId);
    }
  });
}
