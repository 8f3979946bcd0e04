import type { Conflict } from '@pairfold/domain';

/** Identifies a conflict by its two versions, so that a further edit makes it a new conflict. */
export function getConflictKey({ relativePath, local, remote }: Conflict): string {
  return JSON.stringify([relativePath, local?.md5, remote?.md5]);
}
