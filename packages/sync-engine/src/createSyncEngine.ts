import { previewSync } from './run/previewSync';
import { runSync } from './run/runSync';
import { TransferLimiter } from './scheduling/transferLimiter';
import { OneWayFlag } from './state/oneWayFlag';
import { deleteStoredIndex } from './state/pairState';
import { createPairStores, type PairStores } from './state/pairStores';
import { deleteRecursively } from './state/stateFiles';
import { TrashDirectory } from './state/trashDirectory';
import type { SyncEngine, SyncEngineDependencies } from './syncEngine';

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { fileSystem } = dependencies;
  const trash = new TrashDirectory(fileSystem, dependencies.trashDirectory);
  const resources = { dependencies, trash, limiter: new TransferLimiter() };
  const storesByPairId = new Map<string, PairStores>();

  function getStores(pairId: string): PairStores {
    const stores =
      storesByPairId.get(pairId) ??
      createPairStores(fileSystem, dependencies.getStateDirectory(pairId));
    storesByPairId.set(pairId, stores);
    return stores;
  }

  function editState(
    pairId: string,
    edit: (stateDirectory: string) => Promise<void>,
  ): Promise<void> {
    return getStores(pairId).indexLock(() => edit(dependencies.getStateDirectory(pairId)));
  }

  return {
    trash,
    runSync: (request) => runSync(resources, getStores(request.pair.id), request),
    previewSync: (target) => previewSync(resources, getStores(target.pair.id), target),
    readReport: (pairId) => getStores(pairId).report.readReport(),
    readLog: (pairId, query) => getStores(pairId).log.readEntries(query),
    pruneLog: (pairId) => getStores(pairId).log.pruneEntries(),
    recordSyncType: (pairId, syncType) =>
      editState(pairId, (stateDirectory) =>
        new OneWayFlag(fileSystem, stateDirectory).recordSyncType(syncType),
      ),
    discardIndex: (pairId) =>
      editState(pairId, async (stateDirectory) => {
        await deleteStoredIndex(fileSystem, stateDirectory);
        await getStores(pairId).report.deleteReport();
      }),
    deletePairState: (pairId) =>
      editState(pairId, async (stateDirectory) => {
        // The index goes first: without the one-way flag, it could cause a deletion.
        await deleteStoredIndex(fileSystem, stateDirectory);
        await deleteRecursively(fileSystem, stateDirectory);
        storesByPairId.delete(pairId);
      }),
  };
}
