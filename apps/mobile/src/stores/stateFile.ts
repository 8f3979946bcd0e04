import { getBaseName, getParentPath, type FileSystem } from '@pairfold/domain';

/** One logical file, stored so that a kill, a full disk or a damaged copy loses nothing. */
interface StateFile {
  /**
   * Resolves with the newest copy for which `parseText` does not return null, or with null when
   * there is none. Rejects when a copy exists and cannot be read, because its content is unknown.
   */
  readValue<Value>(parseText: (text: string) => Value | null): Promise<Value | null>;
  /** Calls must not overlap. A rejection leaves the stored text unchanged. */
  writeText(text: string): Promise<void>;
}

/**
 * With `keepsCopies`, two more files accompany `path`. `.mirror` has the same content. `.previous`
 * is the file as this process found it, for a fault that damages every recently written file.
 */
export function createStateFile(
  fileSystem: FileSystem,
  path: string,
  keepsCopies: boolean,
): StateFile {
  const temporaryPath = `${path}.tmp`;
  const mirrorPath = `${path}.mirror`;
  const previousPath = `${path}.previous`;
  /** The name that the file now at `path` gets when it is first replaced. */
  let archivePath: string | null = null;
  let storedText: string | null = null;

  async function writeMirror(text: string): Promise<void> {
    try {
      await fileSystem.writeText(temporaryPath, text);
      await fileSystem.movePath(temporaryPath, mirrorPath);
    } catch {
      // The save has succeeded. Clearing storedText makes the next write repeat both files.
      storedText = null;
    }
  }

  return {
    async readValue(parseText) {
      const directoryPath = getParentPath(path);
      await fileSystem.createDirectory(directoryPath);
      // getStat cannot tell a missing file from an inaccessible one; a listing can.
      const entries = await fileSystem.readDirectory(directoryPath);
      const existingPaths = [path, mirrorPath, previousPath].filter((copyPath) =>
        entries.some(({ name }) => name === getBaseName(copyPath)),
      );
      for (const copyPath of existingPaths) {
        const text = await fileSystem.readText(copyPath);
        const value = parseText(text);
        if (copyPath === path) {
          storedText = text;
          archivePath = value === null ? `${path}.corrupt` : previousPath;
        }
        if (value !== null) {
          return value;
        }
      }
      return null;
    },

    async writeText(text) {
      if (text === storedText) {
        return;
      }
      await fileSystem.writeText(temporaryPath, text);
      if (keepsCopies && archivePath !== null) {
        await fileSystem.movePath(path, archivePath);
        archivePath = null;
        storedText = null;
      }
      await fileSystem.movePath(temporaryPath, path);
      storedText = text;
      if (keepsCopies) {
        await writeMirror(text);
      }
    },
  };
}
