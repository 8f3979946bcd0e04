import { joinPath, type FileSystem, type SyncType } from '@pairfold/domain';

import { serializeVersioned } from './stateFiles';

/**
 * Set while the FileIndex may hold rows from a one-way type, under which removing a file did not
 * ask for a deletion. Only the existence of the file counts, so damage cannot clear the flag.
 */
export class OneWayFlag {
  private readonly path: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly stateDirectory: string,
  ) {
    this.path = joinPath(stateDirectory, 'one-way.json');
  }

  async isSet(): Promise<boolean> {
    return (await this.fileSystem.getStat(this.path)) !== null;
  }

  async recordSyncType(syncType: SyncType): Promise<void> {
    if ((syncType === 'upload_only' || syncType === 'download_only') && !(await this.isSet())) {
      await this.fileSystem.createDirectory(this.stateDirectory);
      await this.fileSystem.writeText(this.path, serializeVersioned({}));
    }
  }

  clearFlag(): Promise<void> {
    return this.fileSystem.deleteFile(this.path);
  }
}
