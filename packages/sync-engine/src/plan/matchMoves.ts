import type { SyncSide } from '@pairfold/domain';

import { appendValue } from '../multimap';
import { getNameKey } from '../names/pathKey';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import { getOtherSide, listAncestors, type PathNode } from './pathNode';

/** A file that more directories than this share says nothing about which of them has moved. */
const MAX_DIRECTORIES_PER_FINGERPRINT = 8;

export interface MoveMatch {
  source: PathNode;
  target: PathNode;
}

/** The paths that an item may have left, and those that it may have reached, on one side. */
export interface MoveCandidates {
  sources: PathNode[];
  targets: PathNode[];
}

/**
 * True for an indexed path that is vacated on `movedSide` and still occupied on the other. A file
 * in place of a directory, or the reverse, is a different item, so that path counts as vacated.
 */
export function isMoveSource(node: PathNode, movedSide: SyncSide): boolean {
  const { row } = node;
  return (
    row !== null &&
    node[movedSide]?.type !== row.type &&
    node[getOtherSide(movedSide)]?.type === row.type
  );
}

/** True for an unindexed path that is occupied on `movedSide` and free on the other. */
export function isMoveTarget(node: PathNode, movedSide: SyncSide): boolean {
  return !node.row && node[movedSide] !== null && !node[getOtherSide(movedSide)];
}

/** Moves on the drive are found by file ID. */
export function* matchByFileId({ sources, targets }: MoveCandidates): Sliced<MoveMatch[]> {
  const sourcesById = new Map<string | null | undefined, PathNode>();
  yield* visitEach(sources, (source) => sourcesById.set(source.row?.remoteFileId, source));
  const matches: MoveMatch[] = [];
  yield* visitEach(targets, (target) => {
    const source = sourcesById.get(target.remote?.id);
    if (source) {
      matches.push({ source, target });
    }
  });
  return matches;
}

/** Local file moves are found by size and MD5. Among equal files, an equal name decides. */
export function* matchLocalFiles({ sources, targets }: MoveCandidates): Sliced<MoveMatch[]> {
  const matches: MoveMatch[] = [];
  const matchedNodes = new Set<PathNode>();
  for (const comparesNames of [true, false]) {
    const getKey = (node: PathNode): string =>
      `${getContentKey(node)}/${comparesNames ? getNameKey(node.name) : ''}`;
    const isAvailable = (node: PathNode): boolean =>
      getContentKey(node) !== null && !matchedNodes.has(node);

    const sourcesByKey = new Map<string, PathNode[]>();
    yield* visitEach(sources, (source) => {
      if (isAvailable(source)) {
        appendValue(sourcesByKey, getKey(source), source);
      }
    });
    yield* visitEach(targets, (target) => {
      const source = isAvailable(target) && sourcesByKey.get(getKey(target))?.pop();
      if (source) {
        matches.push({ source, target });
        matchedNodes.add(source).add(target);
      }
    });
  }
  return matches;
}

/**
 * A new local directory is a vacated one that has moved when it holds at least half of that one's
 * files, at the same subpaths and with the same content.
 */
export function* matchLocalDirectories({ sources, targets }: MoveCandidates): Sliced<MoveMatch[]> {
  const fileCounts = new Map<PathNode, number>();
  const sourcesByFingerprint = new Map<string, PathNode[]>();
  yield* visitEach(sources, (file) => {
    for (const [directory, fingerprint] of listFingerprints(file, isMoveSource)) {
      incrementCount(fileCounts, directory);
      appendValue(sourcesByFingerprint, fingerprint, directory);
    }
  });

  const sharedCountsByTarget = new Map<PathNode, Map<PathNode, number>>();
  yield* visitEach(targets, (file) => {
    for (const [directory, fingerprint] of listFingerprints(file, isMoveTarget)) {
      const sharedCounts = sharedCountsByTarget.get(directory) ?? new Map<PathNode, number>();
      sharedCountsByTarget.set(directory, sharedCounts);
      const matchingSources = sourcesByFingerprint.get(fingerprint) ?? [];
      if (matchingSources.length <= MAX_DIRECTORIES_PER_FINGERPRINT) {
        matchingSources.forEach((source) => incrementCount(sharedCounts, source));
      }
    }
  });

  const matches: MoveMatch[] = [];
  yield* visitEach(targets, (target) => {
    [...(sharedCountsByTarget.get(target) ?? [])]
      .filter(([source, sharedCount]) => sharedCount * 2 >= (fileCounts.get(source) ?? 0))
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .forEach(([source]) => matches.push({ source, target }));
  });
  return matches;
}

/** Null for a directory, and for a local file that was not hashed. */
function getContentKey({ local, row }: PathNode): string | null {
  const file = row ?? local;
  return file?.md5 ? `${file.size}:${file.md5}` : null;
}

/** Pairs each candidate directory above `file` with the content and subpath of `file` in it. */
function listFingerprints(file: PathNode, isCandidate: typeof isMoveSource): [PathNode, string][] {
  const contentKey = getContentKey(file);
  const fingerprints: [PathNode, string][] = [];
  let subpath = getNameKey(file.name);
  for (const directory of contentKey === null ? [] : listAncestors(file)) {
    if (!isCandidate(directory, 'local')) {
      break;
    }
    fingerprints.push([directory, `${contentKey}/${subpath}`]);
    subpath = `${getNameKey(directory.name)}/${subpath}`;
  }
  return fingerprints;
}

function incrementCount(counts: Map<PathNode, number>, node: PathNode): void {
  counts.set(node, (counts.get(node) ?? 0) + 1);
}
