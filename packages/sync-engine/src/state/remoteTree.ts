import { MAX_DIRECTORY_DEPTH, type DriveFile, type EpochMs } from '@pairfold/domain';

import type { Table, TableStore } from './tableStore';

/** Entries of different ages can form a cycle, so every walk towards the root is bounded. */
export const MAX_ANCESTOR_COUNT = 2 * MAX_DIRECTORY_DEPTH;

const FEED_KEY = 'position';
const FILE_TYPES: DriveFile['type'][] = ['file', 'directory', 'document', 'shortcut'];

export interface FeedPosition {
  cursor: string;
  /** When the whole tree was last listed. */
  listedAt: EpochMs;
}

/**
 * The last known state of the drive below the remote root. Items that were trashed or moved out
 * stay until the next full listing, so that an older feed entry cannot bring them back.
 */
export class RemoteTree {
  /** By file ID. */
  readonly files: ReadonlyMap<string, DriveFile>;

  private readonly fileTable: Table<DriveFile>;
  private readonly unlistedTable: Table<true>;
  private readonly feedTable: Table<FeedPosition>;

  /** @param rootId May be an alias until `refreshRemoteTree` has resolved it. */
  constructor(
    store: TableStore,
    public rootId: string,
  ) {
    this.fileTable = store.defineTable('files', isValidFile);
    this.unlistedTable = store.defineTable('unlisted', (value: true) => value === true);
    this.feedTable = store.defineTable('feed', ({ cursor }) => typeof cursor === 'string');
    this.files = this.fileTable.entries;
  }

  getFeedPosition(): FeedPosition | undefined {
    return this.feedTable.entries.get(FEED_KEY);
  }

  putFeedPosition(position: FeedPosition): void {
    const stored = this.getFeedPosition();
    if (stored?.cursor !== position.cursor || stored.listedAt !== position.listedAt) {
      this.feedTable.putValue(FEED_KEY, position);
    }
  }

  /**
   * Stores `file` unless a newer version is stored. The feed does not report the contents of a
   * directory that enters the root, so such a directory is marked as unlisted.
   */
  putFile(file: DriveFile, { isListed = false } = {}): void {
    const stored = this.files.get(file.id);
    if (file.id === this.rootId || (stored && !isReplacedBy(stored, file))) {
      return;
    }
    if (file.type === 'directory' && !isListed && !this.isInsideRoot(file.id)) {
      this.markUnlisted(file.id);
    }
    this.fileTable.putValue(file.id, file);
  }

  removeFile(fileId: string): void {
    this.fileTable.deleteValue(fileId);
  }

  /** True when the item is the root or below it, and neither it nor an ancestor is trashed. */
  isInsideRoot(fileId: string | null): boolean {
    return this.hasAncestor(fileId, (ancestorId) => ancestorId === this.rootId);
  }

  markUnlisted(directoryId: string): void {
    this.unlistedTable.putValue(directoryId, true);
  }

  markListed(directoryId: string): void {
    this.unlistedTable.deleteValue(directoryId);
  }

  /** The unlisted directories inside the root that have no unlisted ancestor. */
  getOutermostUnlistedIds(): string[] {
    const { entries } = this.unlistedTable;
    // A directory outside the root is marked again when it enters the root.
    [...entries.keys()].filter((id) => !this.isInsideRoot(id)).forEach((id) => this.markListed(id));
    return [...entries.keys()].filter(
      (id) =>
        !this.hasAncestor(this.files.get(id)?.parentId ?? null, (other) => entries.has(other)),
    );
  }

  /** Tests `fileId` and the directories above it, up to the first trashed or unknown one. */
  hasAncestor(fileId: string | null, isMatch: (ancestorId: string) => boolean): boolean {
    let currentId = fileId;
    for (let count = 0; currentId !== null && count < MAX_ANCESTOR_COUNT; count += 1) {
      if (isMatch(currentId)) {
        return true;
      }
      const file = this.files.get(currentId);
      currentId = file && !file.trashed ? file.parentId : null;
    }
    return false;
  }
}

function isValidFile({ id, type, name, version }: DriveFile, key: string): boolean {
  return (
    id === key &&
    FILE_TYPES.includes(type) &&
    typeof name === 'string' &&
    typeof version === 'number'
  );
}

/** An inherited `trashed` can change without a new version, so equal versions compare by value. */
function isReplacedBy(stored: DriveFile, file: DriveFile): boolean {
  if (file.version !== stored.version) {
    return file.version > stored.version;
  }
  return !isSameRemoteState(stored, file);
}

export function isSameRemoteState(first: DriveFile, second: DriveFile): boolean {
  return (
    first.md5 === second.md5 &&
    first.name === second.name &&
    first.parentId === second.parentId &&
    first.trashed === second.trashed
  );
}
