import {
  joinPath,
  type DriveFile,
  type DriveStore,
  type FileSystem,
  type ListOptions,
} from '@pairfold/domain';

import { createExclusionTest, type ExclusionTest } from './names/exclusions';
import { Cancellation } from './scheduling/cancellation';
import { retryTransient, type Attempt } from './scheduling/retryTransient';
import type { TransferLimiter } from './scheduling/transferLimiter';
import { OneWayFlag } from './state/oneWayFlag';
import { PairState } from './state/pairState';
import type { TrashDirectory } from './state/trashDirectory';
import type { SyncEngineDependencies, SyncTarget } from './syncEngine';
import { ignoreNotFound } from './syncErrors';

/** What all runs of one engine share. */
export interface EngineResources {
  dependencies: SyncEngineDependencies;
  limiter: TransferLimiter;
  trash: TrashDirectory;
}

/** What the stages of one run or preview share. */
export interface RunContext extends EngineResources {
  fileSystem: FileSystem;
  driveStore: DriveStore;
  pair: SyncTarget['pair'];
  state: PairState;
  oneWayFlag: OneWayFlag;
  cancellation: Cancellation;
  isExcluded: ExclusionTest;
  excludedRemoteIds: ReadonlySet<string>;
  getAbsolutePath: (relativePath: string) => string;
  /** Runs drive calls with retries, rate-limit pacing and cancellation. */
  runRequest: <Result>(request: (attempt: Attempt) => Promise<Result>) => Promise<Result>;
  /** Like `runRequest`, for a paged call: only a failed page is repeated. */
  runListing: <Result>(listing: (options: ListOptions) => Promise<Result>) => Promise<Result>;
  /** Reads an item's live state into the remote tree. Null when it does not exist. No retry. */
  fetchRemoteFile: (fileId: string, signal?: AbortSignal) => Promise<DriveFile | null>;
}

export function createRunContext(resources: EngineResources, target: SyncTarget): RunContext {
  const { dependencies, limiter } = resources;
  const { fileSystem, driveStore } = dependencies;
  const { pair, excludedRoots = [] } = target;
  const state = new PairState(dependencies, pair);
  const cancellation = new Cancellation();

  const runRequest: RunContext['runRequest'] = (request) =>
    cancellation.runAbortable((signal) => retryTransient(request, { signal, limiter }));

  async function fetchRemoteFile(fileId: string, signal?: AbortSignal): Promise<DriveFile | null> {
    const { remoteTree } = state;
    const file = await driveStore.getMeta(fileId, { signal }).catch(ignoreNotFound);
    if (!file) {
      remoteTree.removeFile(fileId);
      return null;
    }
    const parent = remoteTree.files.get(file.parentId ?? '');
    if (file.trashed && !remoteTree.files.get(fileId)?.trashed && parent?.trashed === false) {
      // `trashed` may be inherited. Only a directory known to be trashed is listed when it returns.
      await fetchRemoteFile(parent.id, signal);
    }
    remoteTree.putFile(file);
    return file;
  }

  return {
    ...resources,
    fileSystem,
    driveStore,
    pair,
    state,
    oneWayFlag: new OneWayFlag(fileSystem, dependencies.getStateDirectory(pair.id)),
    cancellation,
    isExcluded: createExclusionTest(target),
    excludedRemoteIds: new Set(excludedRoots.map(({ remoteFolderId }) => remoteFolderId)),
    getAbsolutePath: (relativePath) => joinPath(pair.localUri, relativePath),
    runRequest,
    runListing: (listing) => cancellation.runAbortable((signal) => listing({ signal, runRequest })),
    fetchRemoteFile,
  };
}
