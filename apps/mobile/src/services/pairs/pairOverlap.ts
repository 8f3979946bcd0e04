import { containsPath } from '@pairfold/domain';

import type { PairLocations } from '../appServices';
import { foldName } from '../directories/directoryNames';

/** Equal for two pairs exactly when they are duplicates. */
export function getLocationKey(locations: PairLocations): string {
  return JSON.stringify([foldName(locations.localUri), locations.remoteFolderId]);
}

export function hasLocalOverlap(first: PairLocations, second: PairLocations): boolean {
  const [firstKey, secondKey] = [foldName(first.localUri), foldName(second.localUri)];
  return containsPath(firstKey, secondKey) || containsPath(secondKey, firstKey);
}

export function hasRemoteOverlap(first: PairLocations, second: PairLocations): boolean {
  return (
    first.remoteFolderId === second.remoteFolderId ||
    first.remoteAncestorIds.includes(second.remoteFolderId) ||
    second.remoteAncestorIds.includes(first.remoteFolderId)
  );
}
