import { NotFoundError, type DriveChange, type DriveChangeList } from '@pairfold/domain';

/** The drive's change log. A cursor is a generation number and an index into the log. */
export class ChangeFeed {
  private generation = 1;
  private visibleLimit = Infinity;

  constructor(readonly entries: DriveChange[] = []) {}

  getStartCursor(): string {
    return this.formatCursor(this.countVisibleEntries());
  }

  /** Reads up to `maxCount` entries, of which the last one for each item is returned. */
  listChanges(cursor: string, maxCount = Infinity): DriveChangeList {
    const [generation, start = NaN] = cursor.split('-').map(Number);
    if (generation !== this.generation || !(start <= this.entries.length)) {
      throw new NotFoundError(`Change cursor ${cursor} is not valid`);
    }
    const end = Math.min(start + maxCount, this.countVisibleEntries());
    const changes = new Map<string, DriveChange>();
    for (const { fileId, file } of this.entries.slice(start, end)) {
      changes.delete(fileId);
      changes.set(fileId, { fileId, file: file && { ...file } });
    }
    return { changes: [...changes.values()], cursor: this.formatCursor(end) };
  }

  /** Withholds every later entry until `releaseChanges` or `resumeChanges`. */
  pauseChanges(): void {
    this.visibleLimit = this.countVisibleEntries();
  }

  /** Publishes the next `count` withheld entries, each with the state that it recorded. */
  releaseChanges(count: number): void {
    this.visibleLimit += count;
  }

  resumeChanges(): void {
    this.visibleLimit = Infinity;
  }

  /** Rejects every cursor that has been issued so far. */
  invalidateCursors(): void {
    this.generation += 1;
  }

  private countVisibleEntries(): number {
    return Math.min(this.entries.length, this.visibleLimit);
  }

  private formatCursor(index: number): string {
    return `${this.generation}-${index}`;
  }
}
