import { getParentPath, joinPath, type FolderPair } from '@pairfold/domain';

import { getPathKey } from './pathKey';

type PairRoots = Pick<FolderPair, 'localUri' | 'remoteFolderId'>;

const MD5_PREFIX_LENGTH = 12;

export const TEMPORARY_NAME_PATTERN = /^\.pairfold-[0-9a-z-]+\.tmp$/;

/** 32-bit FNV-1a, in base 36. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** Differs between pairs, so that overlapping pairs leave each other's partial files alone. */
export function getTemporaryPrefix(pair: PairRoots): string {
  return `.pairfold-${hashText(pair.localUri + pair.remoteFolderId)}-`;
}

/**
 * The relative path of the partial download of `relativePath`. Deterministic, so a later run finds
 * the partial file of the same content and no other. A download for the local trash goes into the
 * root, because the file's own directory may not exist locally.
 */
export function getTemporaryPath(
  pair: PairRoots,
  relativePath: string,
  md5: string | null,
  destination: 'target' | 'trash',
): string {
  const contentId = `${hashText(getPathKey(relativePath))}-${md5?.slice(0, MD5_PREFIX_LENGTH)}`;
  const directory = destination === 'target' ? getParentPath(relativePath) : '';
  return joinPath(directory, `${getTemporaryPrefix(pair)}${contentId}.tmp`);
}
