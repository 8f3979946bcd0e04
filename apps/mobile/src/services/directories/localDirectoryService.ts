import { joinPath, type DirectoryEntry } from '@pairfold/domain';
import { isAlwaysExcluded } from '@pairfold/sync-engine';

import type { LocalDirectoryService } from '../appServices';
import type { ServiceContext } from '../serviceContext';
import { assertDirectoryName, isNameTaken, sortByName } from './directoryNames';
import { resolveLocalSelection } from './localSelection';

export function createLocalDirectoryService({
  fileSystem,
  storageAccess,
  i18n,
}: ServiceContext): LocalDirectoryService {
  /** Stands in for a listing of `/`. Each entry's name is its whole path below `/`. */
  async function readSystemDirectories(): Promise<DirectoryEntry[]> {
    const results = await Promise.allSettled(
      storageAccess.systemDirectoryPaths.map(async (path) => {
        await fileSystem.readDirectory(path);
        const stat = await fileSystem.getStat(path);
        return stat ? [{ ...stat, name: path.slice(1) }] : [];
      }),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  return {
    async listDirectory(path) {
      const entries = await (path === '/'
        ? readSystemDirectories()
        : fileSystem.readDirectory(path));
      const syncableEntries = entries
        .map((entry) => ({ ...entry, path: joinPath(path, entry.name) }))
        .filter((entry) => !isAlwaysExcluded(entry.path));
      const directories = syncableEntries.filter(({ type }) => type === 'directory');
      return {
        directories: sortByName(directories, i18n.language),
        fileCount: syncableEntries.filter(({ type }) => type === 'file').length,
      };
    },

    async createDirectory(parentPath, name) {
      assertDirectoryName(name);
      if (isNameTaken(await fileSystem.readDirectory(parentPath), name)) {
        return null;
      }
      const path = joinPath(parentPath, name);
      await fileSystem.createDirectory(path);
      return path;
    },

    resolveSelection: (path) => resolveLocalSelection(storageAccess, path),
  };
}
