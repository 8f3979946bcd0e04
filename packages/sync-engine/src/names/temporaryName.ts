import type { FolderPair } from '@pairfold/domain';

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

/** Deterministic, so a later run finds the partial download of the same content and no other. */
export function getTemporaryName(
  pair: PairRoots,
  relativePath: string,
  md5: string | null,
): string {
  const pathHash = hashText(getPathKey(relativePath));
  return `${getTemporaryPrefix(pair)}${pathHash}-${(md5 ?? '').slice(0, MD5_PREFIX_LENGTH)}.tmp`;
}
