import type { Conflict, ConflictChoice, DriveFile, SyncSide, UnsyncedItem } from '@pairfold/domain';

import type { LocalItem } from '../scan/localTree';
import type { IndexRow } from '../state/fileIndex';

interface OperationBase {
  /** Relative, in the local spelling, as it is once the plan's directory moves have run. */
  path: string;
  /** Set on the operation that settles a conflict. */
  resolution?: Exclude<ConflictChoice, 'skip'>;
}

export interface PutRowOperation extends OperationBase {
  type: 'put_row';
  row: IndexRow;
}

export interface DropRowOperation extends OperationBase {
  type: 'drop_row';
}

export interface CreateLocalDirectoryOperation extends OperationBase {
  type: 'create_local_directory';
  remote: DriveFile;
}

export interface CreateRemoteDirectoryOperation extends OperationBase {
  type: 'create_remote_directory';
  remoteName: string;
}

/** Moves an item on `side` from `sourcePath` to `path`, where the other side already has it. */
export interface MoveOperation extends OperationBase {
  type: 'move';
  side: SyncSide;
  sourcePath: string;
  remote: DriveFile;
  /** The row after the move. */
  row: IndexRow;
}

/** Renames the version on `side` from `sourcePath` to `path`, so that both versions are kept. */
export interface RenameCopyOperation extends OperationBase {
  type: 'rename_copy';
  side: SyncSide;
  sourcePath: string;
  /** The new name as `side` spells it. */
  copyName: string;
  local: LocalItem;
  remote: DriveFile;
}

export interface UploadOperation extends OperationBase {
  type: 'upload';
  local: LocalItem;
  /** The file to replace, or null to create one named `remoteName`. */
  remote: DriveFile | null;
  remoteName: string;
  /** The replaced content goes to the local trash first. */
  savesReplacedFile: boolean;
}

export interface DownloadOperation extends OperationBase {
  type: 'download';
  remote: DriveFile;
  /** The file to replace. */
  local: LocalItem | null;
  savesReplacedFile: boolean;
}

export type DeleteOperation = OperationBase & { type: 'delete'; row: IndexRow } & (
    { side: 'local'; local: LocalItem } | { side: 'remote'; remote: DriveFile }
  );

export type TransferOperation = UploadOperation | DownloadOperation;

export type Operation =
  | PutRowOperation
  | DropRowOperation
  | CreateLocalDirectoryOperation
  | CreateRemoteDirectoryOperation
  | MoveOperation
  | RenameCopyOperation
  | TransferOperation
  | DeleteOperation;

export interface SyncPlan {
  operations: Operation[];
  /** The second half of each swap between file and directory. They run after the deletions. */
  replacements: Operation[];
  conflicts: Conflict[];
  unsyncedItems: UnsyncedItem[];
  /** False when the state of an indexed item could not be read. */
  isScanComplete: boolean;
}

export function* listOperations({ operations, replacements }: SyncPlan): Generator<Operation> {
  yield* operations;
  yield* replacements;
}

export function isTransfer(operation: Operation): operation is TransferOperation {
  return operation.type === 'upload' || operation.type === 'download';
}

/** The type and size of the item that `operation` acts on. */
export function getSubject(operation: Operation): { isDirectory: boolean; size: number } {
  const describeItem = (item: { type: string; size: number }): ReturnType<typeof getSubject> =>
    item.type === 'directory'
      ? { isDirectory: true, size: 0 }
      : { isDirectory: false, size: item.size };

  switch (operation.type) {
    case 'upload':
      return describeItem(operation.local);
    case 'download':
      return describeItem(operation.remote);
    case 'rename_copy':
      return describeItem(operation[operation.side]);
    case 'put_row':
    case 'move':
    case 'delete':
      return describeItem(operation.row);
    default:
      return { isDirectory: operation.type !== 'drop_row', size: 0 };
  }
}
