import pLimit from 'p-limit';

import type { FileSystem } from '@pairfold/domain';

import { SnapshotDirectory, type Manifest } from './snapshotDirectory';
import { MAX_SEGMENT_ITEMS, parseLines, serializeLine } from './stateFiles';

/** A null value deletes the key. */
type TableRecord = [tableName: string, key: string, value: unknown];

interface JournalBatch {
  sequence: number;
  records: TableRecord[];
}

interface StoreHeader {
  binding: Record<string, string>;
  /** The journal had this many batches when the store was last closed. Fewer means truncation. */
  batchCount: number;
}

/** Changes are visible at once, and durable after `TableStore.flushJournal`. */
export interface Table<Value> {
  readonly entries: ReadonlyMap<string, Value>;
  putValue(key: string, value: Value): void;
  deleteValue(key: string): void;
}

interface TableContents {
  entries: Map<string, unknown>;
  isValid(value: unknown, key: string): boolean;
}

/** In-memory tables, persisted as a snapshot plus a journal of the changes since. */
export class TableStore {
  private readonly snapshots: SnapshotDirectory<StoreHeader, TableRecord>;
  private readonly tables = new Map<string, TableContents>();
  private readonly writeQueue = pLimit(1);
  private readonly pendingRecords: TableRecord[] = [];
  private manifest: Manifest<StoreHeader> | null = null;
  /** A failed append may have been written, so its batch is repeated unchanged. */
  private unconfirmedRecords: TableRecord[] | null = null;
  private journal = { batchCount: 0, recordCount: 0 };

  /** @param binding Identifies the owner of the data. Data with another binding is discarded. */
  constructor(
    private readonly fileSystem: FileSystem,
    directory: string,
    private readonly binding: Record<string, string>,
  ) {
    this.snapshots = new SnapshotDirectory(fileSystem, directory);
  }

  /** Call before `openStore`. A stored value that fails `isValid` makes the store unreadable. */
  defineTable<Value>(name: string, isValid: (value: Value, key: string) => boolean): Table<Value> {
    const entries = new Map<string, Value>();
    this.tables.set(name, { entries, isValid });
    return {
      entries,
      putValue: (key, value) => {
        entries.set(key, value);
        this.pendingRecords.push([name, key, value]);
      },
      deleteValue: (key) => {
        if (entries.delete(key)) {
          this.pendingRecords.push([name, key, null]);
        }
      },
    };
  }

  /** Loads the tables. They start empty when the data is missing, damaged or has another binding. */
  async openStore(): Promise<void> {
    try {
      this.manifest = await this.loadTables();
    } catch {
      this.tables.forEach(({ entries }) => entries.clear());
      await this.snapshots.deleteSnapshot();
      await this.compactJournal();
    }
  }

  /** Concurrent callers share one append: the first in the queue writes every pending record. */
  flushJournal(): Promise<void> {
    return this.writeQueue(async () => {
      while (this.manifest && (this.unconfirmedRecords || this.pendingRecords.length > 0)) {
        const records = this.unconfirmedRecords ?? this.pendingRecords.splice(0, MAX_SEGMENT_ITEMS);
        this.unconfirmedRecords = records;
        const line = serializeLine({ sequence: this.journal.batchCount, records });
        await this.fileSystem.appendText(this.getJournalPath(this.manifest), line);
        this.unconfirmedRecords = null;
        this.countBatch(records);
      }
    });
  }

  /** Flushes, and compacts a long journal. Writes nothing when nothing has changed. */
  async closeStore(): Promise<void> {
    await this.flushJournal();
    const { batchCount, recordCount } = this.journal;
    if (!this.manifest || this.manifest.header.batchCount === batchCount) {
      return;
    }
    const header = { binding: this.binding, batchCount };
    await this.snapshots.writeManifest({ ...this.manifest, header });
    const snapshotCapacity = this.manifest.segmentCount * MAX_SEGMENT_ITEMS;
    if (recordCount > Math.max(MAX_SEGMENT_ITEMS, snapshotCapacity / 2)) {
      await this.compactJournal();
    }
  }

  private async loadTables(): Promise<Manifest<StoreHeader>> {
    const manifest = await this.snapshots.readSnapshot((record) => this.applyRecord(record));
    const { binding, batchCount } = manifest.header;
    if (JSON.stringify(binding) !== JSON.stringify(this.binding)) {
      throw new Error(`The stored binding is ${JSON.stringify(binding)}`);
    }
    await this.replayJournal(manifest);
    if (!(this.journal.batchCount >= batchCount)) {
      throw new Error(`The journal has ${this.journal.batchCount} batches, expected ${batchCount}`);
    }
    return manifest;
  }

  private async replayJournal(manifest: Manifest<StoreHeader>): Promise<void> {
    const path = this.getJournalPath(manifest);
    if (!(await this.fileSystem.getStat(path))) {
      return;
    }
    for (const batch of parseLines<JournalBatch>(await this.fileSystem.readText(path))) {
      if (batch.sequence > this.journal.batchCount) {
        throw new Error(`${path} lacks batch ${this.journal.batchCount}`);
      }
      if (batch.sequence === this.journal.batchCount) {
        batch.records.forEach((record) => this.applyRecord(record));
        this.countBatch(batch.records);
      }
    }
    if (this.getJournalPath(manifest) !== path) {
      await this.replayJournal(manifest);
    }
  }

  private applyRecord([tableName, key, value]: TableRecord): void {
    const table = this.tables.get(tableName);
    if (!table || (value !== null && !table.isValid(value, key))) {
      throw new Error(`The record for key ${key} in table ${tableName} is invalid`);
    }
    if (value === null) {
      table.entries.delete(key);
    } else {
      table.entries.set(key, value);
    }
  }

  private countBatch(records: TableRecord[]): void {
    this.journal.batchCount += 1;
    this.journal.recordCount += records.length;
  }

  /** The journal segment that holds the next batch. */
  private getJournalPath({ generation }: Manifest<StoreHeader>): string {
    const index = Math.floor(this.journal.recordCount / MAX_SEGMENT_ITEMS);
    return this.snapshots.getGenerationPath(generation, `journal-${index}.jsonl`);
  }

  private async compactJournal(): Promise<void> {
    const header = { binding: this.binding, batchCount: 0 };
    this.manifest = await this.snapshots.writeSnapshot(header, this.listRecords());
    this.journal = { batchCount: 0, recordCount: 0 };
  }

  private *listRecords(): Generator<TableRecord> {
    for (const [tableName, { entries }] of this.tables) {
      for (const [key, value] of entries) {
        yield [tableName, key, value];
      }
    }
  }
}
