import { joinPath, LOCAL_TRASH_PATH, type DriveStore } from '@pairfold/domain';
import { createSyncEngine, type SyncEngine } from '@pairfold/sync-engine';
import { v4 as createUuid } from 'uuid';

import type { AppDependencies } from '../ports/appDependencies';
import type { SecureStore } from '../ports/secureStore';
import { createSharedTask } from './sharedTask';

const INSTALLATION_ID_KEY = 'installationId';

async function createInstallationId(secureStore: SecureStore): Promise<string> {
  const installationId = createUuid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/**
 * Call after a sign-in, which proves that the keystore works. An entry that is still unreadable
 * has lost its key, as after a device transfer, and would otherwise block every run for ever.
 */
export async function replaceUnreadableInstallationId(secureStore: SecureStore): Promise<void> {
  await secureStore.getItem(INSTALLATION_ID_KEY).catch(() => createInstallationId(secureStore));
}

/** A failed keystore read rejects: a new installation ID would discard every FileIndex. */
export function createEngineProvider(
  { appDirectory, fileSystem, secureStore, storageAccess }: AppDependencies,
  driveStore: DriveStore,
): () => Promise<SyncEngine> {
  return createSharedTask(async () => {
    const storedId = await secureStore.getItem(INSTALLATION_ID_KEY);
    return createSyncEngine({
      fileSystem,
      driveStore,
      installationId: storedId ?? (await createInstallationId(secureStore)),
      trashDirectory: joinPath(storageAccess.primaryStoragePath, LOCAL_TRASH_PATH),
      getStateDirectory: (pairId) => joinPath(appDirectory, `pairs/${pairId}`),
      hasStorageAccess: () => storageAccess.hasPermission(),
    });
  });
}
