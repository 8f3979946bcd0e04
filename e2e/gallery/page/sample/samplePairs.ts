import { getBaseName, type FolderPair, type SyncType } from '@pairfold/domain';

import type { SampleEnvironment } from './sampleEnvironment';
import type { SampleFiles } from './sampleFiles';

export interface SamplePairs {
  /** Creates both directories when they are missing. */
  addPair(localPath: string, remotePath: string, syncType: SyncType): Promise<FolderPair>;
  /** Adds Camera, Notes and Music. */
  addPairs(): Promise<void>;
  addLongNamedPair(): Promise<FolderPair>;
  getPair(localDirectoryName: string): FolderPair;
}

export function createSamplePairs(
  { services, fakes }: SampleEnvironment,
  files: SampleFiles,
): SamplePairs {
  const addPair: SamplePairs['addPair'] = async (localPath, remotePath, syncType) => {
    const localUri = files.getLocalPath(localPath);
    fakes.fileSystem.files.createDirectory(localUri);
    const remoteFolderId = fakes.driveStore.files.createDirectory(remotePath).id;
    const directoryChain = await services.drive.getDirectoryChain(remoteFolderId);
    return services.pairs.addPair({
      ...(await services.localDirectories.resolveSelection(localUri)),
      remoteFolderId,
      remotePath: remotePath.replace(/^\/?/, '/'),
      remoteAncestorIds: directoryChain.slice(0, -1).map(({ id }) => id),
      syncType,
    });
  };

  return {
    addPair,
    async addPairs() {
      await addPair('DCIM/Camera', '/Phone Camera', 'upload_only');
      await addPair('Documents/Notes', '/Notes', 'two_way_confirm');
      await addPair('Music', '/Media/Music', 'download_only');
    },
    addLongNamedPair() {
      const localPath = 'Documents/Universidad/Apuntes de arquitectura y urbanismo 2026-2027';
      files.writeLocalFile(`${localPath}/Memoria descriptiva del proyecto final (v12).pdf`, 4.2e6);
      files.writeLocalFile(`${localPath}/Planos/Sección longitudinal del edificio norte.png`, 2e6);
      return addPair(localPath, '/Copias de seguridad/Universidad/Apuntes', 'two_way_confirm');
    },
    getPair(localDirectoryName) {
      const { pairs } = services.stores.configuration.getState();
      const pair = pairs.find(({ localUri }) => getBaseName(localUri) === localDirectoryName);
      if (!pair) {
        throw new Error(`No pair has a local directory named ${localDirectoryName}`);
      }
      return pair;
    },
  };
}
