import { containsPath, getParentPath, type HeldDeletion } from '@pairfold/domain';

import { groupItems, sumField, type ItemGroup } from '../../components/listAggregation';
import { sortByName } from '../../services/directories/directoryNames';

/** A held file, or a directory that stands for all held files below it. */
export interface DeletionEntry {
  relativePath: string;
  /** The path below the listed directory. */
  name: string;
  isDirectory: boolean;
  fileCount: number;
  size: number;
}

/** Returns the deepest path that contains every deletion, which for one deletion is its own. */
function findCommonPath(deletions: ItemGroup<HeldDeletion>): string {
  let commonPath = deletions[0].relativePath;
  for (const { relativePath } of deletions) {
    while (!containsPath(commonPath, relativePath)) {
      commonPath = getParentPath(commonPath);
    }
  }
  return commonPath;
}

/**
 * Lists the contents of `directoryPath`, directories first. A chain of directories with one child
 * each is a single entry, such as `Archive/2025`.
 */
export function listDeletionEntries(
  deletions: HeldDeletion[],
  directoryPath: string,
  language: string,
): DeletionEntry[] {
  const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
  const entries = groupItems(
    deletions.filter(({ relativePath }) => relativePath.startsWith(prefix)),
    ({ relativePath }) => relativePath.slice(prefix.length).split('/', 1)[0],
  ).map(([, childDeletions]) => {
    const relativePath = findCommonPath(childDeletions);
    return {
      relativePath,
      name: relativePath.slice(prefix.length),
      isDirectory: childDeletions.length > 1,
      fileCount: childDeletions.length,
      size: sumField(childDeletions, 'size'),
    };
  });
  return sortByName(entries, language).sort(
    (first, second) => Number(second.isDirectory) - Number(first.isDirectory),
  );
}
