import { joinPath, type FileSystem } from '@pairfold/domain';

import type { SyncEngineDependencies, SyncTarget } from '../syncEngine';
import { FileIndex } from './fileIndex';
import { IntentJournal } from './intentJournal';
import { RemoteTree } from './remoteTree';
import { SnapshotDirectory } from './snapshotDirectory';
import { TableStore } from './tableStore';

const INDEX_DIRECTORY_NAME = 'index';

/** The FileIndex, remote tree and intents of one pair. They share a journal, and so one order. */
export class PairState {
  readonly store: TableStore;
  readonly fileIndex: FileIndex;
  readonly remoteTree: RemoteTree;
  readonly intents: IntentJournal;

  private loading: Promise<void> | null = null;

  constructor(dependencies: SyncEngineDependencies, pair: SyncTarget['pair']) {
    const { fileSystem, installationId } = dependencies;
    const { accountId, localUri, remoteFolderId } = pair;
    const directory = joinPath(dependencies.getStateDirectory(pair.id), INDEX_DIRECTORY_NAME);
    const binding = { installationId, accountId, localUri, remoteFolderId };
    this.store = new TableStore(fileSystem, directory, binding);
    this.fileIndex = new FileIndex(this.store);
    this.remoteTree = new RemoteTree(this.store, remoteFolderId);
    this.intents = new IntentJournal(this.store);
  }

  /** Only the first call reads the stored files. */
  loadState(): Promise<void> {
    this.loading ??= this.store.openStore().then(() => this.fileIndex.indexFileIds());
    return this.loading;
  }
}

export function deleteStoredIndex(fileSystem: FileSystem, stateDirectory: string): Promise<void> {
  const directory = joinPath(stateDirectory, INDEX_DIRECTORY_NAME);
  return new SnapshotDirectory(fileSystem, directory).deleteSnapshot();
}
