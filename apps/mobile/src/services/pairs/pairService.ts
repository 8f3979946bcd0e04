import { DEFAULT_FILTERS, isSyncTypeAllowed, type FolderPair } from '@pairfold/domain';
import { v4 as createUuid } from 'uuid';

import type { LocationCheck, PairDraft, PairLocations, PairService } from '../appServices';
import type { ConflictPrompter } from '../decisions/conflictPrompter';
import { resolveLocalSelection } from '../directories/localSelection';
import type { SyncQueue } from '../queue/syncQueue';
import type { ServiceContext } from '../serviceContext';
import type { PairCleanup } from './pairCleanup';
import { getLocationKey, hasLocalOverlap, hasRemoteOverlap } from './pairOverlap';
import { getCurrentError, getPair } from './pairRecords';
import { prepareSyncTarget } from './syncTarget';

type PairChanges = Parameters<PairService['updatePair']>[1];

interface PairServices {
  queue: SyncQueue;
  cleanup: PairCleanup;
  prompter: ConflictPrompter;
}

export function createPairService(
  context: ServiceContext,
  { queue, cleanup, prompter }: PairServices,
): PairService {
  const { stores, persisted, storageAccess, getEngine } = context;

  function getAccountId(): string {
    const { account } = stores.account.getState();
    if (!account) {
      throw new Error('A remote directory cannot be selected while signed out');
    }
    return account.id;
  }

  function checkLocations(locations: PairLocations, editedPairId?: string): LocationCheck {
    const otherPairs = stores.configuration
      .getState()
      .pairs.filter(({ id }) => id !== editedPairId);
    return {
      isDuplicate: otherPairs.some((pair) => getLocationKey(pair) === getLocationKey(locations)),
      localOverlaps: otherPairs.filter((pair) => hasLocalOverlap(pair, locations)),
      remoteOverlaps: otherPairs.filter((pair) => hasRemoteOverlap(pair, locations)),
    };
  }

  function validatePair(pair: FolderPair): FolderPair {
    const { id, localUri, localStorage, remoteFolderId, syncType } = pair;
    if (!isSyncTypeAllowed(syncType, localStorage)) {
      throw new Error(`syncType ${syncType} is not allowed for localStorage ${localStorage}`);
    }
    if (checkLocations(pair, id).isDuplicate) {
      throw new Error(`Duplicate pair: localUri ${localUri}, remoteFolderId ${remoteFolderId}`);
    }
    return pair;
  }

  async function addPair(draft: PairDraft): Promise<FolderPair> {
    const pair: FolderPair = {
      id: createUuid(),
      accountId: getAccountId(),
      ...(await resolveLocalSelection(storageAccess, draft.localUri)),
      remoteFolderId: draft.remoteFolderId,
      remotePath: draft.remotePath,
      remoteAncestorIds: draft.remoteAncestorIds,
      syncType: draft.syncType,
      filters: DEFAULT_FILTERS,
      status: 'idle',
      lastSyncAt: null,
      lastError: null,
      createdAt: new Date().toISOString(),
    };
    // Saves run in turn, so validating inside one also rejects a duplicate from a double tap.
    await persisted.configuration.saveChange(({ pairs }) => ({
      pairs: [...pairs, validatePair(pair)],
    }));
    return pair;
  }

  async function saveChanges(pairId: string, changes: PairChanges): Promise<void> {
    const pair = getPair(stores, pairId);
    const editedPair = validatePair({
      ...pair,
      ...changes,
      ...(await resolveLocalSelection(storageAccess, changes.localUri ?? pair.localUri)),
    });
    if (changes.remoteFolderId !== undefined) {
      // The same directory can have left the drive's trash, or have moved to this account.
      editedPair.accountId = getAccountId();
      editedPair.lastError = null;
    }
    const hasNewLocation =
      getLocationKey(editedPair) !== getLocationKey(pair) ||
      editedPair.accountId !== pair.accountId;
    if (hasNewLocation) {
      editedPair.lastSyncAt = null;
      editedPair.lastError = null;
    }
    if (editedPair.syncType !== pair.syncType) {
      // Before the save: recording a type that is then not saved only prevents deletions.
      await (await getEngine()).recordSyncType(pairId, editedPair.syncType);
    }
    await persisted.configuration.saveChange(({ pairs }) => ({
      pairs: pairs.map((candidate) => (candidate.id === pairId ? editedPair : candidate)),
    }));
    prompter.cancelPrompts(pairId);
    if (hasNewLocation) {
      await cleanup.discardIndex(pairId);
    } else if (editedPair.syncType !== pair.syncType) {
      await cleanup.applySyncType(pairId);
    }
  }

  return {
    checkLocations,
    addPair,
    updatePair: (pairId, changes) =>
      queue.runWhileStopped([pairId], () => saveChanges(pairId, changes)),
    removePair: (pairId) =>
      queue.runWhileStopped([pairId], async () => {
        await persisted.configuration.saveChange(({ pairs }) => ({
          pairs: pairs.filter(({ id }) => id !== pairId),
        }));
        await cleanup.deletePairData(pairId);
      }),
    async previewSync(pairId, signal) {
      const pair = getPair(stores, pairId);
      if (getCurrentError(stores, pair) === 'account_mismatch') {
        return { errorCode: 'account_mismatch' };
      }
      const engine = await getEngine();
      return engine.previewSync(await prepareSyncTarget(context, pairId, signal));
    },
    readLog: async (pairId, options) => (await getEngine()).readLog(pairId, options),
  };
}
