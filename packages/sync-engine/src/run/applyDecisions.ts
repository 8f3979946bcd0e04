import { forEachInSlices } from '../scheduling/timeSlices';
import type { FileIndex } from '../state/fileIndex';
import type { SyncDecisions } from '../syncEngine';

/** Applies the answers that are changes to the FileIndex. A file without a row is new. */
export async function applyDecisions(
  fileIndex: FileIndex,
  { deletionAnswer, retransferPaths = [] }: SyncDecisions,
): Promise<void> {
  await forEachInSlices(retransferPaths, (path) => fileIndex.dropRow(path));

  await forEachInSlices(deletionAnswer?.deletions ?? [], ({ relativePath, side }) => {
    const row = fileIndex.getRow(relativePath);
    if (!row?.deletion) {
      return;
    }
    if (deletionAnswer?.choice === 'keep') {
      fileIndex.dropRow(relativePath);
    } else {
      fileIndex.putRow({ ...row, deletion: `approved_${side}` });
    }
  });

  // The review lists only files. The directories that were held with them are kept with them.
  await forEachInSlices(deletionAnswer?.choice === 'keep' ? fileIndex.rows.values() : [], (row) => {
    if (row.type === 'directory' && row.deletion) {
      fileIndex.dropRow(row.path);
    }
  });
}

/** A run that is stopped or fails takes its approvals with it. Only those of a killed run last. */
export function revokeApprovals(fileIndex: FileIndex): Promise<void> {
  return forEachInSlices(fileIndex.rows.values(), (row) => {
    if (row.deletion && row.deletion !== 'held') {
      fileIndex.putRow({ ...row, deletion: 'held' });
    }
  });
}
