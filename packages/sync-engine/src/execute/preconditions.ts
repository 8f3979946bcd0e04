import type { DriveFile, FileStat } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import type { LocalItem } from '../scan/localTree';
import { isSameRemoteState } from '../state/remoteTree';
import { PreconditionError } from '../syncErrors';

/** Throws unless `path` has the type of `expected`, and a file its size and mtime. Null is absent. */
export async function checkLocalStat(
  context: RunContext,
  path: string,
  expected: FileStat | null,
): Promise<void> {
  const actual = await context.fileSystem.getStat(context.getAbsolutePath(path));
  const isSame =
    actual?.type === expected?.type &&
    (actual?.type !== 'file' ||
      (actual.size === expected?.size && actual.modifiedAt === expected.modifiedAt));
  if (!isSame) {
    throw new PreconditionError(`Local ${path} has changed to ${JSON.stringify(actual)}`);
  }
}

export async function hasLocalType(
  context: RunContext,
  path: string,
  type: FileStat['type'],
): Promise<boolean> {
  return (await context.fileSystem.getStat(context.getAbsolutePath(path)))?.type === type;
}

export async function checkLocalType(
  context: RunContext,
  path: string,
  type: FileStat['type'],
): Promise<void> {
  if (!(await hasLocalType(context, path, type))) {
    throw new PreconditionError(`Local ${path} is no longer a ${type}`);
  }
}

/** Throws `PreconditionError`, and not the read error, for a file that has changed or vanished. */
export async function hashLocalFile(
  context: RunContext,
  path: string,
  expected: LocalItem,
): Promise<string> {
  try {
    return await context.fileSystem.computeMd5(context.getAbsolutePath(path));
  } catch (error) {
    await checkLocalStat(context, path, expected);
    throw error;
  }
}

/** The last check before a local file is replaced or deleted. An edit can preserve the stat. */
export async function checkLocalContent(
  context: RunContext,
  path: string,
  expected: LocalItem | null,
): Promise<void> {
  if (expected && (await hashLocalFile(context, path, expected)) !== expected.md5) {
    rejectLocalContent(context, path);
  }
  // Hashing takes time, so the stat comes last.
  await checkLocalStat(context, path, expected);
}

/** Returns `path` to planning, where it is hashed whatever its stat. */
export function rejectLocalContent({ state }: RunContext, path: string): never {
  const row = state.fileIndex.getRow(path);
  if (row) {
    state.fileIndex.putRow({ ...row, localModifiedAt: null });
  }
  throw new PreconditionError(`The content of local ${path} has changed`);
}

export function assertRemoteState(actual: DriveFile | null, expected: DriveFile): void {
  if (!actual || !isSameRemoteState(actual, expected)) {
    throw new PreconditionError(`Drive item ${expected.id} is now ${JSON.stringify(actual)}`);
  }
}

/** Throws unless the item still has the content, name and parent of `expected`. */
export async function checkRemoteState(
  context: RunContext,
  expected: DriveFile,
  signal?: AbortSignal,
): Promise<void> {
  assertRemoteState(await context.fetchRemoteFile(expected.id, signal), expected);
}
