import {
  assertBackupSize,
  assertTreeLimits,
  BACKUP_DIRECTORY_NAME,
  DEFAULT_CHUNK_BYTES,
  formatBackupName,
  type DriveFile,
  type DriveStore,
  type ListOptions,
} from '@pairfold/domain';

import { DriveFiles } from './drive-model/driveFiles';
import { DriveModel } from './drive-model/driveModel';
import {
  FakeConnection,
  type DriveCall,
  type FailureOptions,
  type FakeConnectionOptions,
  type FakeDriveFaults,
} from './fake-drive/fakeConnection';
import { createFakeTransfers, resolveRepeatedCreate } from './fake-drive/fakeTransfers';
import type { CallHooks } from './fakes/callHooks';
import type { MemoryFileSystem } from './fakes/memoryFileSystem';

export interface FakeDriveStoreOptions extends FakeConnectionOptions {
  fileSystem: MemoryFileSystem;
  /** Pass one model to several stores to simulate several devices on one drive. */
  model?: DriveModel;
  /** Of uploads and downloads, in bytes. Any positive integer. */
  chunkSize?: number;
}

export interface FakeDriveStore extends DriveStore {
  model: DriveModel;
  files: DriveFiles;
  faults: FakeDriveFaults;
  hooks: CallHooks<DriveCall>;
  /** Every call that has reached the drive. */
  calls: DriveCall[];
  /** Rejects the next matching calls with `error`, before they have any effect. */
  failNext(error: Error, options?: FailureOptions): void;
  expireToken(accessToken: string): void;
}

/** An in-memory `DriveStore` that can fail, go slow and go offline. */
export function createFakeDriveStore(options: FakeDriveStoreOptions): FakeDriveStore {
  const { fileSystem, model = new DriveModel(), chunkSize = DEFAULT_CHUNK_BYTES } = options;
  const connection = new FakeConnection(options);
  const files = new DriveFiles(model);

  function runCall<Result>(
    call: DriveCall,
    { signal, runRequest }: ListOptions = {},
    applyEffect: () => Result,
  ): Promise<Result> {
    const sendRequest = (): Promise<Result> => connection.runCall(call, signal, applyEffect);
    return runRequest ? runRequest(sendRequest) : sendRequest();
  }

  const listChildren = (parentId: string): DriveFile[] =>
    model.listFiles(parentId).filter((file) => !file.trashed);

  function listDescendants(rootId: string): DriveFile[] {
    let descendants: DriveFile[] = [];
    let level = listChildren(rootId);
    for (let depth = 1; level.length > 0; depth += 1) {
      const directories = level.filter((file) => file.type === 'directory');
      descendants = descendants.concat(level);
      assertTreeLimits(rootId, descendants.length, directories.length > 0 ? depth : 0);
      level = directories.flatMap((directory) => listChildren(directory.id));
    }
    return descendants;
  }

  return {
    model,
    files,
    faults: connection.faults,
    hooks: connection.hooks,
    calls: connection.calls,
    failNext: (error, failureOptions) => connection.failNext(error, failureOptions),
    expireToken: (accessToken) => void connection.expiredTokens.add(accessToken),
    ...createFakeTransfers({ model, connection, fileSystem, chunkSize }),

    list: (fileId, listOptions) =>
      runCall({ method: 'list', fileId }, listOptions, () =>
        listChildren(model.getFile(fileId).id),
      ),
    listTree: (fileId, listOptions) =>
      runCall({ method: 'listTree', fileId }, listOptions, () =>
        listDescendants(model.getFile(fileId).id),
      ),
    listChanges: (cursor, listOptions) =>
      runCall({ method: 'listChanges' }, listOptions, () =>
        cursor === null
          ? { changes: [], cursor: model.changes.getStartCursor() }
          : model.changes.listChanges(cursor),
      ),
    getMeta: (fileId, requestOptions) =>
      runCall({ method: 'getMeta', fileId }, requestOptions, () => model.getFile(fileId)),
    generateIds: (count, requestOptions) =>
      runCall({ method: 'generateIds' }, requestOptions, () =>
        Array.from({ length: count }, () => model.generateId()),
      ),
    createFolder: (parentId, name, { generatedId, signal } = {}) =>
      runCall({ method: 'createFolder', fileId: generatedId, name }, { signal }, () =>
        model.createItem({ id: generatedId, parentId, name, type: 'directory' }),
      ).catch((error) => resolveRepeatedCreate(model, error)),
    moveFile: (fileId, { name, sourceParentId, targetParentId }, requestOptions) =>
      runCall({ method: 'moveFile', fileId, name }, requestOptions, () =>
        model.updateItem(fileId, {
          name,
          parentId: sourceParentId === targetParentId ? undefined : targetParentId,
        }),
      ),
    trash: (fileId, requestOptions) =>
      runCall({ method: 'trash', fileId }, requestOptions, () =>
        model.updateItem(fileId, { trashed: true }),
      ),
    listBackups: () =>
      runCall({ method: 'listBackups' }, {}, () =>
        listChildren(model.rootId)
          .filter((file) => file.name === BACKUP_DIRECTORY_NAME)
          .flatMap((directory) => listChildren(directory.id))
          .filter((file) => file.type === 'file')
          .reverse()
          .sort((first, second) => second.modifiedTime - first.modifiedTime),
      ),
    readBackup: (fileId) =>
      runCall({ method: 'readBackup', fileId }, {}, () => {
        assertBackupSize(model.getFile(fileId));
        return model.getContent(fileId).toText();
      }),
    writeBackup: (json) =>
      runCall({ method: 'writeBackup' }, {}, () =>
        files.createItem(`${BACKUP_DIRECTORY_NAME}/${formatBackupName(new Date())}`, 'file', json),
      ),
    getQuota: () => runCall({ method: 'getQuota' }, {}, () => model.getQuota()),
  };
}
