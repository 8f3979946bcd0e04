import { getBaseName, type DriveFile } from '@pairfold/domain';

import { findFreeName, isNameTooLong, toStorableName } from '../names/localName';
import { getNameKey } from '../names/pathKey';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import type { FileIndex, IndexRow } from '../state/fileIndex';
import { getOrCreateChild, hasNoContent, type PathNode } from './pathNode';

const ID_SUFFIX_LENGTH = 6;

/**
 * Attaches `files`, the children of one drive directory, to `parent`, each under a local name
 * that Android can store and that no sibling has. The result does not depend on their order.
 */
export function* assignLocalNames(
  parent: PathNode,
  files: DriveFile[],
  fileIndex: Pick<FileIndex, 'getRowByFileId'>,
): Sliced {
  const isTaken = (name: string): boolean =>
    Boolean(parent.children?.get(getNameKey(name))?.remote);

  function attachFile(file: DriveFile, name: string, key = getNameKey(name)): boolean {
    const node = getOrCreateChild(parent, key, name);
    node.remote ??= file;
    return node.remote === file;
  }

  function getRowInDirectory(file: DriveFile): IndexRow | undefined {
    const row = fileIndex.getRowByFileId(file.id);
    return row?.remoteParentId === file.parentId ? row : undefined;
  }

  /** Lower wins the plain name: the file indexed under it, then the closest to the local item. */
  function getRank(file: DriveFile, key: string): number {
    const row = getRowInDirectory(file);
    if (row && getNameKey(getBaseName(row.path)) === key) {
      return 0;
    }
    const local = parent.children?.get(key)?.local;
    if (local && local.type !== file.type) {
      return 4;
    }
    if (file.type === 'directory') {
      // A directory has no MD5, but a local one with its suffix shows that it had no plain name.
      const suffixedKey = getNameKey(addIdSuffix(file, () => false));
      return parent.children?.get(suffixedKey)?.local ? 3 : 2;
    }
    return local?.md5 === file.md5 ? 1 : 2;
  }

  // An indexed file keeps its local name for as long as it keeps its name on the drive.
  const unnamedFiles: DriveFile[] = [];
  yield* visitEach(files, (file) => {
    if (hasNoContent(file)) {
      // No name key contains a slash, so such an item never displaces a file of the same name.
      attachFile(file, toStorableName(file.name), `/${file.id}`);
      return;
    }
    const row = getRowInDirectory(file);
    if (row?.remoteName !== file.name || !attachFile(file, getBaseName(row.path))) {
      unnamedFiles.push(file);
    }
  });

  const plainNameOwners = new Map<string, DriveFile>();
  yield* visitEach(unnamedFiles, (file) => {
    const key = getNameKey(file.name);
    const rival = plainNameOwners.get(key);
    const rankDifference = rival ? getRank(file, key) - getRank(rival, key) : 0;
    if (!rival || rankDifference < 0 || (rankDifference === 0 && file.id < rival.id)) {
      plainNameOwners.set(key, file);
    }
  });

  const suffixedFiles: DriveFile[] = [];
  yield* visitEach(unnamedFiles, (file) => {
    const isOwner = plainNameOwners.get(getNameKey(file.name)) === file;
    if (!isOwner || isNameTooLong(file.name) || !attachFile(file, toStorableName(file.name))) {
      suffixedFiles.push(file);
    }
  });

  yield* visitEach(suffixedFiles, (file) => {
    attachFile(file, addIdSuffix(file, isTaken));
  });
}

function addIdSuffix(file: DriveFile, isTaken: (name: string) => boolean): string {
  return toStorableName(findFreeName(file, file.id.slice(-ID_SUFFIX_LENGTH), isTaken));
}
