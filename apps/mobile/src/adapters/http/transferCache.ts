import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { joinPath } from '@pairfold/domain';

import { deviceFileSystem } from '../files/deviceFileSystem';

const FILE_NAME_PREFIX = 'transfer-';

export interface TransferCache {
  /** Calls `task` with an unused path, and deletes the file there when `task` settles. */
  runWithFile<Result>(task: (path: string) => Promise<Result>): Promise<Result>;
}

async function deleteStaleFiles(): Promise<void> {
  const entries = await deviceFileSystem.readDirectory(CachesDirectoryPath);
  for (const { name } of entries.filter((entry) => entry.name.startsWith(FILE_NAME_PREFIX))) {
    await deviceFileSystem.deleteFile(joinPath(CachesDirectoryPath, name));
  }
}

/** Also deletes the files of a killed process, so a process creates only one cache. */
export function createTransferCache(): TransferCache {
  // A file that cannot be deleted must not fail a transfer. The next process tries again.
  const ignoreError = (): void => undefined;
  const staleFileDeletion = deleteStaleFiles().catch(ignoreError);
  let fileCount = 0;

  return {
    async runWithFile(task) {
      await staleFileDeletion;
      fileCount += 1;
      const path = joinPath(CachesDirectoryPath, `${FILE_NAME_PREFIX}${Date.now()}-${fileCount}`);
      try {
        return await task(path);
      } finally {
        await deviceFileSystem.deleteFile(path).catch(ignoreError);
      }
    },
  };
}
