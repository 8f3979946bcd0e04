import {
  getBaseName,
  getParentPath,
  joinPath,
  MS_PER_DAY,
  RETENTION_DAYS,
  type EpochMs,
  type FileSystem,
  type IsoDateTime,
  type TrashEntry,
} from '@pairfold/domain';

import { findFreeName } from '../names/localName';
import { getNameKey } from '../names/pathKey';
import { forEachInSlices } from '../scheduling/timeSlices';
import { forEachConcurrently } from '../scheduling/workerPool';
import type { LocalTrash } from '../syncEngine';
import { ignoreFileSystemError } from '../syncErrors';
import { deleteRecursively, listEntries, parseVersioned, serializeVersioned } from './stateFiles';

const CONCURRENCY = 8;
/** Both names are always excluded from syncing, so no trashed file can have either. */
const METADATA_NAME = '.pairfold';
const PARTIAL_COPY_NAME = '.pairfold-copy.tmp';

/** The name keys in each directory that has been listed, by its path. */
type DirectoryListings = Map<string, Set<string>>;

export type TrashDetails = Omit<TrashEntry, 'id' | 'trashedAt'>;

/** Each entry is a directory named by its ID, holding the file and its metadata. */
export class TrashDirectory implements LocalTrash {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {}

  /** Moves `sourcePath` immediately after `checkSource` resolves. Resolves with its new path. */
  moveToTrash(
    sourcePath: string,
    details: TrashDetails,
    checkSource?: () => Promise<void>,
  ): Promise<string> {
    return this.addEntry(details, async (contentPath) => {
      await checkSource?.();
      await this.fileSystem.movePath(sourcePath, contentPath);
    });
  }

  /** Adds a copy, and leaves the file at `details.originalPath`. */
  async copyToTrash(details: TrashDetails): Promise<void> {
    await this.addEntry(details, async (contentPath) => {
      const partialPath = joinPath(getParentPath(contentPath), PARTIAL_COPY_NAME);
      await this.fileSystem.copyFile(details.originalPath, partialPath);
      await this.fileSystem.movePath(partialPath, contentPath);
    });
  }

  listEntries = async (): Promise<TrashEntry[]> => {
    const entries: TrashEntry[] = [];
    await forEachConcurrently(await this.listEntryIds(), CONCURRENCY, async (id) => {
      const entry = await this.readEntry(id);
      if (entry && (await this.fileSystem.getStat(this.getContentPath(entry)))) {
        entries.push(entry);
      }
    });
    return entries.sort((first, second) => getEntryTime(second.id) - getEntryTime(first.id));
  };

  restoreEntry = (entry: TrashEntry): Promise<string> => this.moveFromTrash(entry, new Map());

  restoreEntries = async (entries: TrashEntry[]): Promise<void> => {
    const listings: DirectoryListings = new Map();
    const errors: unknown[] = [];
    for (const entry of entries) {
      try {
        if (await this.fileSystem.getStat(this.getContentPath(entry))) {
          await this.moveFromTrash(entry, listings);
        }
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };

  deleteAllEntries = (trashedUntil: IsoDateTime): Promise<void> =>
    this.deleteEntriesUntil(Date.parse(trashedUntil));

  pruneEntries = (): Promise<void> =>
    this.deleteEntriesUntil(Date.now() - RETENTION_DAYS * MS_PER_DAY);

  /** The metadata is written first, so a kill cannot leave a file that is not listed. */
  private async addEntry(
    details: TrashDetails,
    storeContent: (contentPath: string) => Promise<void>,
  ): Promise<string> {
    const id = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const contentPath = this.getContentPath({ id, ...details });
    try {
      await this.fileSystem.createDirectory(joinPath(this.directory, id));
      await this.fileSystem.appendText(joinPath(this.directory, '.nomedia'), '');
      await this.fileSystem.writeText(this.getMetadataPath(id), serializeVersioned(details));
      await storeContent(contentPath);
      return contentPath;
    } catch (error) {
      if (!(await this.fileSystem.getStat(contentPath))) {
        await this.deleteEntries([id]).catch(ignoreFileSystemError);
      }
      throw error;
    }
  }

  private async readEntry(id: string): Promise<TrashEntry | null> {
    const path = this.getMetadataPath(id);
    const text = await this.fileSystem.readText(path).catch(ignoreFileSystemError);
    const details = parseVersioned<TrashDetails>(text ?? '');
    if (typeof details?.originalPath !== 'string') {
      return null;
    }
    const { pairId, originalPath, reason, size } = details;
    const trashedAt = new Date(getEntryTime(id)).toISOString();
    return { id, pairId, originalPath, reason, size, trashedAt };
  }

  /** Creates `directory`. Where a file occupies part of it, returns the directory of that file. */
  private async prepareDirectory(directory: string): Promise<string> {
    for (let path = directory; path !== getParentPath(path); path = getParentPath(path)) {
      if ((await this.fileSystem.getStat(path))?.type === 'file') {
        return getParentPath(path);
      }
    }
    await this.fileSystem.createDirectory(directory);
    return directory;
  }

  private async moveFromTrash(entry: TrashEntry, listings: DirectoryListings): Promise<string> {
    const directory = await this.prepareDirectory(getParentPath(entry.originalPath));
    const takenKeys = listings.get(directory) ?? (await this.listNameKeys(directory));
    listings.set(directory, takenKeys);
    const name = getBaseName(entry.originalPath);
    const isTaken = (candidate: string): boolean => takenKeys.has(getNameKey(candidate));

    let restoredPath: string;
    // The listing can be older than a file that another app has written.
    do {
      const freeName = isTaken(name)
        ? findFreeName({ name, type: 'file' }, 'restored', isTaken)
        : name;
      takenKeys.add(getNameKey(freeName));
      restoredPath = joinPath(directory, freeName);
    } while (await this.fileSystem.getStat(restoredPath));

    await this.fileSystem.movePath(this.getContentPath(entry), restoredPath);
    await this.fileSystem.notifyMediaScanner(restoredPath);
    await this.deleteEntries([entry.id]);
    return restoredPath;
  }

  private async listNameKeys(directory: string): Promise<Set<string>> {
    const keys = new Set<string>();
    const siblings = await this.fileSystem.readDirectory(directory);
    await forEachInSlices(siblings, ({ name }) => keys.add(getNameKey(name)));
    return keys;
  }

  private async listEntryIds(): Promise<string[]> {
    return (await listEntries(this.fileSystem, this.directory))
      .filter(({ name, type }) => type === 'directory' && /^\d+-/.test(name))
      .map(({ name }) => name);
  }

  private async deleteEntriesUntil(cutoff: EpochMs): Promise<void> {
    const ids = await this.listEntryIds();
    await this.deleteEntries(ids.filter((id) => getEntryTime(id) <= cutoff));
  }

  private deleteEntries(ids: string[]): Promise<void> {
    return forEachConcurrently(ids, CONCURRENCY, (id) =>
      deleteRecursively(this.fileSystem, joinPath(this.directory, id)),
    );
  }

  private getMetadataPath(id: string): string {
    return joinPath(this.directory, `${id}/${METADATA_NAME}`);
  }

  private getContentPath({ id, originalPath }: Pick<TrashEntry, 'id' | 'originalPath'>): string {
    return joinPath(this.directory, `${id}/${getBaseName(originalPath)}`);
  }
}

/** An ID starts with the time of trashing, so an entry with damaged metadata is still pruned. */
function getEntryTime(id: string): number {
  return parseInt(id, 10);
}
