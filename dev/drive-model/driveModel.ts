import {
  DRIVE_ROOT_ALIAS,
  ForbiddenError,
  NotFoundError,
  QuotaExceededError,
  type DriveFile,
  type DriveQuota,
} from '@pairfold/domain';

import { FileContent } from '../fakes/fileContent';
import { ChangeFeed } from './changeFeed';
import {
  IdInUseError,
  type DriveItem,
  type DriveState,
  type ItemUpdate,
  type NewItem,
} from './driveItem';
import { ItemTable } from './itemTable';
import { UploadSessions, type UploadSession, type UploadTarget } from './uploadSessions';

const DEFAULT_LIMIT_BYTES = 100e9;

export interface DriveModelOptions {
  /** Distinguishes the IDs of different accounts. */
  idPrefix?: string;
  state?: DriveState;
  /** Called whenever the result of `getState` changes. */
  onChange?: () => void;
}

/** One account's drive. Synchronous; the fake store and the local server are its two front ends. */
export class DriveModel {
  readonly rootId: string;
  readonly changes: ChangeFeed;
  readonly uploads = new UploadSessions(() => this.generateId());
  /** Null is unlimited. Trashed files count towards it. */
  limitBytes: number | null = DEFAULT_LIMIT_BYTES;
  /** Whether trashing, restoring or deleting a directory adds a feed entry for each descendant. */
  reportsDescendantChanges = false;
  reversesListings = false;

  private readonly table: ItemTable;
  private listedTable: ItemTable;
  private idCount: number;

  constructor(private readonly options: DriveModelOptions = {}) {
    const { state, idPrefix = 'id' } = options;
    this.rootId = `${idPrefix}-root`;
    this.changes = new ChangeFeed(state?.changes);
    this.idCount = state?.idCount ?? 0;
    this.table = new ItemTable(
      state?.items ?? [this.buildItem(this.rootId, null, { name: 'My Drive', type: 'directory' })],
    );
    this.listedTable = this.table;
  }

  /** IDs sort in the order in which they were generated. */
  generateId(): string {
    this.idCount += 1;
    this.options.onChange?.();
    return `${this.options.idPrefix ?? 'id'}-${String(this.idCount).padStart(8, '0')}`;
  }

  getFile(fileId: string): DriveFile {
    return { ...this.getItem(fileId).file };
  }

  getContent(fileId: string): FileContent {
    return this.getItem(fileId, 'file').content;
  }

  getQuota(): DriveQuota {
    return { usedBytes: this.table.usedBytes, limitBytes: this.limitBytes };
  }

  getState(): DriveState {
    return { items: this.table.listItems(), changes: this.changes.entries, idCount: this.idCount };
  }

  /** The current children that are not trashed. Never lags. */
  getChildren(parentId: string): DriveFile[] {
    return this.table
      .listChildren(this.resolveAlias(parentId))
      .flatMap(({ file }) => (file.trashed ? [] : [{ ...file }]));
  }

  findChild(parentId: string, name: string): DriveFile | undefined {
    const child = this.table.listChildrenByName(parentId, name).find(({ file }) => !file.trashed);
    return child && { ...child.file };
  }

  /** What a listing shows below `parentId`, or on the whole drive for null. Includes the trash. */
  listFiles(parentId: string | null): DriveFile[] {
    const items =
      parentId === null
        ? this.listedTable.listItems().filter(({ file }) => file.id !== this.rootId)
        : this.listedTable.listChildren(this.resolveAlias(parentId));
    const files = items.map(({ file }) => ({ ...file }));
    return this.reversesListings ? files.reverse() : files;
  }

  /** Later listings omit every change that follows this call. */
  pauseListings(): void {
    this.listedTable = new ItemTable(this.listedTable.listItems());
  }

  /** Like the real drive, allows duplicate names, any character, and a trashed parent. */
  createItem(newItem: NewItem): DriveFile {
    const parent = this.validateNewItem(newItem);
    this.assertFreeSpace(newItem.content?.size ?? 0);
    return this.commitItem(this.buildItem(newItem.id ?? this.generateId(), parent, newItem));
  }

  updateItem(fileId: string, update: ItemUpdate): DriveFile {
    const previous = this.getItem(fileId, update.content && 'file');
    const parent = this.validateParent(previous.file, update.parentId);
    const { content = previous.content, trashed = previous.explicitlyTrashed } = update;
    this.assertFreeSpace(content.size - previous.content.size);
    const { file } = this.buildItem(previous.file.id, parent, {
      name: update.name ?? previous.file.name,
      type: previous.file.type,
      content,
      modifiedTime:
        update.modifiedTime ?? (update.content ? undefined : previous.file.modifiedTime),
    });
    const updatedFile = this.commitItem({
      file: { ...file, version: previous.file.version + 1, trashed: trashed || parent.trashed },
      content,
      explicitlyTrashed: trashed,
    });
    this.propagateTrashed(updatedFile);
    return updatedFile;
  }

  /** Deletes the item and its descendants permanently. */
  deleteItem(fileId: string, isReported = true): void {
    const item = this.getItem(fileId);
    for (const child of this.table.listChildren(fileId)) {
      this.deleteItem(child.file.id, this.reportsDescendantChanges);
    }
    this.table.deleteItem(item);
    if (isReported) {
      this.changes.entries.push({ fileId, file: null });
    }
    this.options.onChange?.();
  }

  /** Opens a resumable upload, after the checks that its completion repeats. */
  startUpload(target: UploadTarget, totalBytes: number | null): UploadSession {
    let replacedBytes = 0;
    if (target.existingFileId) {
      replacedBytes = this.getContent(target.existingFileId).size;
    } else {
      this.validateNewItem({ ...target, id: target.generatedId });
    }
    this.assertFreeSpace((totalBytes ?? 0) - replacedBytes);
    return this.uploads.createSession(target, totalBytes);
  }

  commitUpload(target: UploadTarget, content: FileContent): DriveFile {
    const { parentId, name, generatedId, existingFileId, modifiedTime } = target;
    return existingFileId
      ? this.updateItem(existingFileId, { content, modifiedTime })
      : this.createItem({ id: generatedId, parentId, name, content, modifiedTime });
  }

  resolveAlias(fileId: string): string {
    return fileId === DRIVE_ROOT_ALIAS ? this.rootId : fileId;
  }

  private getItem(fileId: string, expectedType?: DriveFile['type']): DriveItem {
    const item = this.table.findItem(this.resolveAlias(fileId));
    if (!item) {
      throw new NotFoundError(`File not found: ${fileId}`);
    }
    if (expectedType && item.file.type !== expectedType) {
      throw new ForbiddenError(`Item ${fileId} is a ${item.file.type}, expected a ${expectedType}`);
    }
    return item;
  }

  /** Returns the parent of `newItem`. */
  private validateNewItem({ id, parentId }: NewItem): DriveFile {
    if (id && this.table.findItem(id)) {
      throw new IdInUseError(id);
    }
    return this.getItem(parentId, 'directory').file;
  }

  /** Returns the directory `parentId`, which must not lie inside `file`. */
  private validateParent(file: DriveFile, parentId = file.parentId): DriveFile {
    if (parentId === null) {
      throw new ForbiddenError('The root directory cannot be changed');
    }
    const parent = this.getItem(parentId, 'directory').file;
    for (let id: string | null = parent.id; id !== null; id = this.getItem(id).file.parentId) {
      if (id === file.id) {
        throw new ForbiddenError(`Directory ${parentId} lies inside item ${file.id}`);
      }
    }
    return parent;
  }

  private assertFreeSpace(addedBytes: number): void {
    if (addedBytes > 0 && this.table.usedBytes + addedBytes > (this.limitBytes ?? Infinity)) {
      throw new QuotaExceededError(`${addedBytes} more bytes exceed the limit ${this.limitBytes}`);
    }
  }

  private buildItem(
    id: string,
    parent: DriveFile | null,
    { name, type = 'file', content = FileContent.EMPTY, modifiedTime }: Omit<NewItem, 'parentId'>,
  ): DriveItem {
    const file: DriveFile = {
      id,
      name,
      parentId: parent?.id ?? null,
      type,
      size: content.size,
      md5: type === 'file' ? content.md5 : null,
      modifiedTime: modifiedTime ?? Date.now(),
      version: 1,
      trashed: parent?.trashed ?? false,
    };
    return { file, content, explicitlyTrashed: false };
  }

  private commitItem(item: DriveItem): DriveFile {
    this.table.putItem(item);
    this.changes.entries.push({ fileId: item.file.id, file: item.file });
    this.options.onChange?.();
    return { ...item.file };
  }

  private propagateTrashed(parent: DriveFile): void {
    for (const child of this.table.listChildren(parent.id)) {
      const trashed = child.explicitlyTrashed || parent.trashed;
      if (trashed === child.file.trashed) {
        continue;
      }
      const file = { ...child.file, trashed };
      if (this.reportsDescendantChanges) {
        this.commitItem({ ...child, file: { ...file, version: file.version + 1 } });
      } else {
        this.table.putItem({ ...child, file });
      }
      this.propagateTrashed(file);
    }
  }
}
