import ignore from 'ignore';

import { getBaseName, joinPath } from '@pairfold/domain';

import type { SyncTarget } from '../syncEngine';
import { TEMPORARY_NAME_PATTERN } from './temporaryName';

const RESERVED_NAME_PATTERN = /^\.(pairfold$|thumbnails$|pending-|trashed-)/i;
const APP_DATA_PATTERN = /^(\/storage\/(emulated\/)?[^/]+\/)?Android\/(data|obb)$/i;

export type ExclusionTest = (relativePath: string, item: { type: string; size: number }) => boolean;

/**
 * True for an item that no pair syncs. `path` is absolute, or relative to a pair's root. The
 * directories above `path` are not tested.
 */
export function isAlwaysExcluded(path: string): boolean {
  const name = getBaseName(path);
  return (
    RESERVED_NAME_PATTERN.test(name) ||
    TEMPORARY_NAME_PATTERN.test(name) ||
    APP_DATA_PATTERN.test(path)
  );
}

/** Combines the fixed exclusions, the pair's filters and the local roots of overlapping pairs. */
export function createExclusionTest({ pair, excludedRoots = [] }: SyncTarget): ExclusionTest {
  const { patterns, maxFileSizeBytes, excludeHiddenFiles } = pair.filters;
  const matcher = patterns.length > 0 ? ignore({ allowRelativePaths: true }).add(patterns) : null;
  const excludedRootPaths = new Set(excludedRoots.map(({ localUri }) => localUri.toLowerCase()));

  return (relativePath, { type, size }) => {
    if (isAlwaysExcluded(relativePath)) {
      return true;
    }
    if (excludeHiddenFiles && getBaseName(relativePath).startsWith('.')) {
      return true;
    }
    if (type !== 'directory') {
      return size > (maxFileSizeBytes ?? Infinity) || matcher?.ignores(relativePath) === true;
    }
    const absolutePath = joinPath(pair.localUri, relativePath);
    return (
      isAlwaysExcluded(absolutePath) ||
      excludedRootPaths.has(absolutePath.toLowerCase()) ||
      matcher?.ignores(`${relativePath}/`) === true
    );
  };
}
