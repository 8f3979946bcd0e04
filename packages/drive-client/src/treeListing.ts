import { assertTreeLimits, type DriveFile, type ListOptions } from '@pairfold/domain';
import pLimit from 'p-limit';

import type { DriveApi } from './driveApi';
import { assertDirectoryExists, buildChildrenQuery, searchPages } from './listing';

const PARENTS_PER_QUERY = 50;
const CONCURRENT_QUERY_COUNT = 16;

function splitIntoGroups(ids: string[], groupSize: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / groupSize) }, (_, groupIndex) =>
    ids.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize),
  );
}

/** Lists every descendant of `rootId`, with concurrent queries that each cover many parents. */
export async function listTree(
  api: DriveApi,
  rootId: string,
  options: ListOptions = {},
): Promise<DriveFile[]> {
  const filesById = new Map<string, DriveFile>();
  const limitConcurrency = pLimit(CONCURRENT_QUERY_COUNT);
  let isSettled = false;

  async function listGroup(parentIds: string[], childDepth: number): Promise<void> {
    const emptyParentIds = new Set<string | null>(parentIds);
    const directoryIds: string[] = [];

    function addFiles(files: DriveFile[]): void {
      for (const file of files) {
        if (file.type === 'directory' && !filesById.has(file.id)) {
          directoryIds.push(file.id);
        }
        filesById.set(file.id, file);
        emptyParentIds.delete(file.parentId);
      }
      assertTreeLimits(rootId, filesById.size, directoryIds.length > 0 ? childDepth : 0);
    }

    await limitConcurrency(() =>
      searchPages(api, buildChildrenQuery(parentIds), options, addFiles),
    );
    if (isSettled) {
      return;
    }

    // A grouped query can silently omit parents, so only a query of its own proves one empty.
    const unconfirmedIds =
      parentIds.length > 1 ? parentIds.filter((id) => emptyParentIds.has(id)) : [];
    await Promise.all([
      ...splitIntoGroups(directoryIds, PARENTS_PER_QUERY).map((ids) =>
        listGroup(ids, childDepth + 1),
      ),
      ...unconfirmedIds.map((id) => listGroup([id], childDepth)),
    ]);
  }

  try {
    await listGroup([rootId], 1);
  } finally {
    // After one query has failed, the others must not go on to list the rest of the tree.
    isSettled = true;
    limitConcurrency.clearQueue();
  }
  if (filesById.size === 0) {
    await assertDirectoryExists(api, rootId, options);
  }
  return [...filesById.values()];
}
