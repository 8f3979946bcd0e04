import pLimit from 'p-limit';

import {
  joinPath,
  MS_PER_DAY,
  RETENTION_DAYS,
  type FileSystem,
  type LogEntry,
} from '@pairfold/domain';

import { ignoreFileSystemError } from '../syncErrors';
import {
  listEntries,
  MAX_SEGMENT_ITEMS,
  parseLines,
  replaceText,
  serializeLine,
} from './stateFiles';

export interface LogQuery {
  limit?: number;
  runId?: string;
}

/** The LogEntries of one pair. Segment `n` holds the IDs from `n * MAX_SEGMENT_ITEMS`. */
export class SyncLog {
  private readonly directory: string;
  private readonly lock = pLimit(1);
  private readonly pendingEntries: Omit<LogEntry, 'id'>[] = [];
  private nextId: number | null = null;

  constructor(
    private readonly fileSystem: FileSystem,
    stateDirectory: string,
  ) {
    this.directory = joinPath(stateDirectory, 'log');
  }

  /** Entries that arrive during one append share the next. */
  addEntry(entry: Omit<LogEntry, 'id' | 'at'>): void {
    if (this.pendingEntries.push({ ...entry, at: new Date().toISOString() }) === 1) {
      void this.flushEntries();
    }
  }

  /** Entries that cannot be written are dropped, because the log must never fail a sync. */
  async flushEntries(): Promise<void> {
    await this.lock(() => this.writePendingEntries().catch(() => this.pendingEntries.splice(0)));
  }

  /** Newest first. */
  readEntries({ limit = Infinity, runId }: LogQuery = {}): Promise<LogEntry[]> {
    return this.lock(async () => {
      const entries: LogEntry[] = [];
      for (const index of (await this.listSegmentIndexes()).reverse()) {
        if (entries.length >= limit) {
          break;
        }
        const segment = (await this.readSegment(index)).reverse();
        entries.push(...segment.filter((entry) => runId === undefined || entry.runId === runId));
      }
      return entries.slice(0, limit);
    });
  }

  pruneEntries(): Promise<void> {
    const cutoff = new Date(Date.now() - RETENTION_DAYS * MS_PER_DAY).toISOString();
    return this.lock(async () => {
      for (const index of await this.listSegmentIndexes()) {
        const segment = await this.readSegment(index);
        const entries = segment.filter(({ at }) => at >= cutoff);
        if (entries.length === 0) {
          await this.fileSystem.deleteFile(this.getSegmentPath(index));
        } else if (entries.length < segment.length) {
          await replaceText(
            this.fileSystem,
            this.getSegmentPath(index),
            serializeLine({ entries }),
          );
        } else {
          return;
        }
      }
    });
  }

  private async writePendingEntries(): Promise<void> {
    while (this.pendingEntries.length > 0) {
      const firstId = this.nextId ?? (await this.findNextId());
      const entries = this.pendingEntries
        .splice(0, MAX_SEGMENT_ITEMS - (firstId % MAX_SEGMENT_ITEMS))
        .map((entry, offset) => ({ id: firstId + offset, ...entry }));
      const path = this.getSegmentPath(Math.floor(firstId / MAX_SEGMENT_ITEMS));
      // After a failed append, the next ID is read from the segment again.
      this.nextId = null;
      await this.fileSystem.appendText(path, serializeLine({ entries }));
      this.nextId = firstId + entries.length;
    }
  }

  private async findNextId(): Promise<number> {
    await this.fileSystem.createDirectory(this.directory);
    const lastIndex = (await this.listSegmentIndexes()).pop() ?? 0;
    const lastEntry = (await this.readSegment(lastIndex)).pop();
    return (lastEntry?.id ?? lastIndex * MAX_SEGMENT_ITEMS) + 1;
  }

  private async listSegmentIndexes(): Promise<number[]> {
    return (await listEntries(this.fileSystem, this.directory))
      .filter(({ name }) => /^\d+\.jsonl$/.test(name))
      .map(({ name }) => parseInt(name, 10))
      .sort((first, second) => first - second);
  }

  private async readSegment(index: number): Promise<LogEntry[]> {
    const path = this.getSegmentPath(index);
    const text = await this.fileSystem.readText(path).catch(ignoreFileSystemError);
    return parseLines<{ entries?: LogEntry[] }>(text ?? '').flatMap(({ entries }) => entries ?? []);
  }

  private getSegmentPath(index: number): string {
    return joinPath(this.directory, `${index}.jsonl`);
  }
}
