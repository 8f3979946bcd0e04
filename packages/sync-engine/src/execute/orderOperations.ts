import { appendValue } from '../multimap';
import { getPathKey, listAncestorPaths } from '../names/pathKey';
import { getSubject, type MoveOperation, type Operation } from '../plan/syncPlan';
import { visitEach, type Sliced } from '../scheduling/timeSlices';
import {
  isLargeTransfer,
  MAX_LARGE_TRANSFERS,
  MAX_SMALL_TRANSFERS,
} from '../scheduling/transferLimiter';

/** Operations that are independent of each other. A batch starts when the previous one has ended. */
export interface Batch {
  operations: Operation[];
  concurrency: number;
}

const PHASES = [
  'row_drops',
  'directories',
  'file_moves',
  'row_updates',
  'small_transfers',
  'large_transfers',
  'file_deletions',
  'directory_deletions',
] as const;

type Phase = (typeof PHASES)[number];

/** Returns the phase of `operation`, and its rank within the phase. Lower ranks start first. */
function getPosition(operation: Operation): [Phase, number] {
  const { isDirectory, size } = getSubject(operation);
  const depth = operation.path.split('/').length;
  switch (operation.type) {
    case 'drop_row':
      return ['row_drops', 0];
    case 'rename_copy':
      // After the parent directory, and before the directory that takes the vacated path.
      return ['directories', depth - 0.5];
    case 'move':
      return ['file_moves', 0];
    case 'upload':
    case 'download':
      // Ranking by magnitude starts small files first without sorting the whole plan.
      return [
        isLargeTransfer(size) ? 'large_transfers' : 'small_transfers',
        size.toString(2).length,
      ];
    case 'delete':
      return isDirectory ? ['directory_deletions', -depth] : ['file_deletions', 0];
    default:
      return isDirectory ? ['directories', depth] : ['row_updates', 0];
  }
}

/** Orders structural moves first, one at a time, and then everything else by phase. */
export function* orderOperations(operations: Operation[]): Sliced<Batch[]> {
  const leadingOperations = yield* orderStructuralMoves(operations);
  const batches = [...leadingOperations].map((operation) => ({
    operations: [operation],
    concurrency: 1,
  }));

  const ranksByPhase = new Map(PHASES.map((phase) => [phase, new Map<number, Operation[]>()]));
  yield* visitEach(operations, (operation) => {
    const [phase, rank] = getPosition(operation);
    const ranks = ranksByPhase.get(phase);
    if (ranks && !leadingOperations.has(operation)) {
      appendValue(ranks, rank, operation);
    }
  });

  for (const [phase, ranks] of ranksByPhase) {
    const groups = [...ranks].sort(([first], [second]) => first - second).map(([, group]) => group);
    const concurrency = phase === 'large_transfers' ? MAX_LARGE_TRANSFERS : MAX_SMALL_TRANSFERS;
    // A directory depends on the previous level, while a transfer depends on no other transfer.
    const isMerged = phase.endsWith('_transfers') && groups.length > 1;
    for (const group of isMerged ? [([] as Operation[]).concat(...groups)] : groups) {
      batches.push({ operations: group, concurrency });
    }
  }
  return batches;
}

/**
 * A move is structural when it moves a directory, vacates the path of a new one, or has a target
 * whose row `keep_both` then drops. Returns those moves in the order planned, each after the
 * operations on the ancestors of its target.
 */
function* orderStructuralMoves(operations: Operation[]): Sliced<Set<Operation>> {
  const moves: MoveOperation[] = [];
  const directoryOperations = new Map<string, Operation[]>();
  yield* visitEach(operations, (operation) => {
    const { isDirectory } = getSubject(operation);
    if (operation.type === 'move') {
      moves.push(operation);
    } else if (isDirectory || operation.type === 'drop_row') {
      appendValue(directoryOperations, getPathKey(operation.path), operation);
    }
  });

  const orderedOperations = new Set<Operation>();
  yield* visitEach(moves, (move) => {
    const hasDependent = [move.sourcePath, move.path].some((path) =>
      directoryOperations.has(getPathKey(path)),
    );
    if (move.row.type === 'file' && !hasDependent) {
      return;
    }
    listAncestorPaths(getPathKey(move.path))
      .flatMap((key) => directoryOperations.get(key) ?? [])
      .forEach((operation) => orderedOperations.add(operation));
    orderedOperations.add(move);
  });
  return orderedOperations;
}
