import pLimit from 'p-limit';

import { EMPTY_PAIR_REPORT, joinPath, type FileSystem, type PairReport } from '@pairfold/domain';

import { runInSlices, type Sliced } from '../scheduling/timeSlices';
import { SnapshotDirectory } from './snapshotDirectory';

const LIST_NAMES = ['conflicts', 'heldDeletions', 'unsyncedItems'] as const;

type ListName = (typeof LIST_NAMES)[number];
type ReportHeader = Omit<PairReport, ListName>;
type ReportEntry = [listName: ListName, item: PairReport[ListName][number]];

/** Has its own lock, so that the report can be read while the pair is syncing. */
export class ReportStore {
  private readonly snapshots: SnapshotDirectory<ReportHeader, ReportEntry>;
  private readonly lock = pLimit(1);

  constructor(fileSystem: FileSystem, stateDirectory: string) {
    this.snapshots = new SnapshotDirectory(fileSystem, joinPath(stateDirectory, 'report'));
  }

  /** A missing or damaged report is empty: the next run derives all of it again. */
  readReport(): Promise<PairReport> {
    return this.lock(async () => {
      const lists: Pick<PairReport, ListName> = {
        conflicts: [],
        heldDeletions: [],
        unsyncedItems: [],
      };
      const { header } = await this.snapshots.readSnapshot(([listName, item]) => {
        const list: ReportEntry[1][] = lists[listName];
        list.push(item);
      });
      return { fileCount: header.fileCount, totalBytes: header.totalBytes, ...lists };
    }).catch(() => EMPTY_PAIR_REPORT);
  }

  /** Writes nothing when `report` equals `storedReport`. */
  async replaceReport(storedReport: PairReport, report: PairReport): Promise<void> {
    if (!(await runInSlices(isSameReport(storedReport, report)))) {
      const header = { fileCount: report.fileCount, totalBytes: report.totalBytes };
      await this.lock(() => this.snapshots.writeSnapshot(header, listReportEntries(report)));
    }
  }

  deleteReport(): Promise<void> {
    return this.lock(() => this.snapshots.deleteSnapshot());
  }
}

function* listReportEntries(report: PairReport): Generator<ReportEntry, void> {
  for (const listName of LIST_NAMES) {
    for (const item of report[listName]) {
      yield [listName, item];
    }
  }
}

function* isSameReport(first: PairReport, second: PairReport): Sliced<boolean> {
  const secondEntries = listReportEntries(second);
  for (const entry of listReportEntries(first)) {
    if (JSON.stringify(entry) !== JSON.stringify(secondEntries.next().value)) {
      return false;
    }
    yield;
  }
  return (
    secondEntries.next().done === true &&
    first.fileCount === second.fileCount &&
    first.totalBytes === second.totalBytes
  );
}
