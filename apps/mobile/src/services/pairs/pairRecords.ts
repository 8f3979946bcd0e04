import type { FolderPair, PairStatus, SyncErrorCode } from '@pairfold/domain';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores } from '../../stores/appStores';

export function findPair(stores: AppStores, pairId: string): FolderPair | undefined {
  return stores.configuration.getState().pairs.find(({ id }) => id === pairId);
}

export function getPair(stores: AppStores, pairId: string): FolderPair {
  const pair = findPair(stores, pairId);
  if (!pair) {
    throw new Error(`No pair has id ${pairId}`);
  }
  return pair;
}

/** The enabled pairs of the signed-in account. */
export function listSyncablePairs(stores: AppStores): FolderPair[] {
  const { account } = stores.account.getState();
  return stores.configuration
    .getState()
    .pairs.filter((pair) => pair.syncType !== 'disabled' && pair.accountId === account?.id);
}

/** Unchanged pairs keep their object identity, so that their rows do not render again. */
export function patchPairs(
  stores: AppStores,
  getChanges: (pair: FolderPair) => Partial<FolderPair>,
): void {
  const { pairs } = stores.configuration.getState();
  const patchedPairs = pairs.map((pair) => {
    const patchedPair = { ...pair, ...getChanges(pair) };
    return shallow(pair, patchedPair) ? pair : patchedPair;
  });
  if (!shallow(pairs, patchedPairs)) {
    stores.configuration.setState({ pairs: patchedPairs });
  }
}

export function patchPair(stores: AppStores, pairId: string, changes: Partial<FolderPair>): void {
  patchPairs(stores, ({ id }) => (id === pairId ? changes : {}));
}

/** The status of a pair that has no job in the queue. */
export function getInactiveStatus(stores: AppStores, pair: FolderPair): PairStatus {
  if (pair.syncType === 'disabled') {
    return 'idle';
  }
  if (pair.lastError !== null) {
    return 'error';
  }
  const report = stores.reports.getState().reportsByPairId[pair.id];
  const hasOpenDecisions = report && report.conflicts.length + report.heldDeletions.length > 0;
  return hasOpenDecisions ? 'conflict_pending' : 'idle';
}

/** `pair.lastError`, with `account_mismatch` set or cleared for the signed-in account. */
export function getCurrentError(stores: AppStores, pair: FolderPair): SyncErrorCode | null {
  const { account } = stores.account.getState();
  if (account === null) {
    return pair.lastError;
  }
  if (account.id !== pair.accountId) {
    return 'account_mismatch';
  }
  return pair.lastError === 'account_mismatch' ? null : pair.lastError;
}
