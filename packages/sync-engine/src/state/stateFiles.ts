import { joinPath, type DirectoryEntry, type FileSystem } from '@pairfold/domain';

const FORMAT_VERSION = 1;

/** Bounds the time for which one `JSON.parse` or `JSON.stringify` blocks the UI. */
export const MAX_SEGMENT_ITEMS = 1000;

export function serializeVersioned(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...value });
}

/** Returns null for text that is truncated, corrupt or of another format version. */
export function parseVersioned<Value>(text: string): Value | null {
  try {
    const value = JSON.parse(text) as (Value & { version?: unknown }) | null;
    return value?.version === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/** The line break comes first, which separates the line from a partial one that a kill left. */
export function serializeLine(value: object): string {
  return `\n${serializeVersioned(value)}`;
}

/** Omits the lines that cannot be parsed. */
export function parseLines<Value>(text: string): Value[] {
  return text
    .split('\n')
    .flatMap((line) => (line === '' ? [] : (parseVersioned<Value>(line) ?? [])));
}

/** After a kill or a full disk, `path` holds either its previous text or all of `text`. */
export async function replaceText(
  fileSystem: FileSystem,
  path: string,
  text: string,
): Promise<void> {
  await fileSystem.writeText(`${path}.tmp`, text);
  await fileSystem.movePath(`${path}.tmp`, path);
}

/** A missing directory has no entries. */
export async function listEntries(
  fileSystem: FileSystem,
  directory: string,
): Promise<DirectoryEntry[]> {
  return (await fileSystem.getStat(directory)) ? fileSystem.readDirectory(directory) : [];
}

export async function deleteRecursively(fileSystem: FileSystem, directory: string): Promise<void> {
  for (const { name, type } of await listEntries(fileSystem, directory)) {
    const path = joinPath(directory, name);
    await (type === 'directory'
      ? deleteRecursively(fileSystem, path)
      : fileSystem.deleteFile(path));
  }
  await fileSystem.deleteEmptyDirectory(directory);
}
