import {
  BACKUP_FORMAT_VERSION,
  countUtf8Bytes,
  LimitExceededError,
  MAX_BACKUP_BYTES,
  type BackupPair,
  type ConfigBackup,
  type FolderPair,
} from '@pairfold/domain';
import { retryTransient } from '@pairfold/sync-engine';

import type { ConfigBackupService } from '../appServices';
import type { PairCleanup } from '../pairs/pairCleanup';
import { findPair } from '../pairs/pairRecords';
import type { ServiceContext } from '../serviceContext';
import { applySettings, type SettingsConsumers } from '../settingsService';
import { inspectBackupText } from './backupInspection';
import { recordRestoredRoots } from './restoredRoots';

function toBackupPair(pair: FolderPair): BackupPair {
  return {
    id: pair.id,
    accountId: pair.accountId,
    localUri: pair.localUri,
    localStorage: pair.localStorage,
    remoteFolderId: pair.remoteFolderId,
    remotePath: pair.remotePath,
    remoteAncestorIds: pair.remoteAncestorIds,
    syncType: pair.syncType,
    filters: pair.filters,
    createdAt: pair.createdAt,
  };
}

function toFolderPair(pair: BackupPair): FolderPair {
  return { ...pair, status: 'idle', lastSyncAt: null, lastError: null };
}

export function createConfigBackupService(
  context: ServiceContext,
  consumers: SettingsConsumers,
  cleanup: PairCleanup,
): ConfigBackupService {
  const { stores, persisted, driveStore, storageAccess } = context;

  async function replaceConfiguration(backup: ConfigBackup): Promise<void> {
    const previousPairs = stores.configuration.getState().pairs;
    await persisted.configuration.saveChange(({ settings }) => ({
      settings: { ...backup.settings, lastAutoRunAt: settings.lastAutoRunAt },
      pairs: backup.pairs.map(toFolderPair),
    }));
    const unindexedPairs: BackupPair[] = [];
    for (const pair of backup.pairs) {
      if (await cleanup.discardIndex(pair.id)) {
        unindexedPairs.push(pair);
      }
    }
    recordRestoredRoots(context, unindexedPairs);
    for (const { id } of previousPairs) {
      if (!findPair(stores, id)) {
        await cleanup.deletePairData(id);
      }
    }
    await persisted.flushWrites();
  }

  return {
    async createBackup() {
      const { settings, pairs } = stores.configuration.getState();
      const backup: ConfigBackup = {
        version: BACKUP_FORMAT_VERSION,
        createdAt: new Date().toISOString(),
        settings,
        pairs: pairs.map(toBackupPair),
      };
      const json = JSON.stringify(backup, null, 2);
      const byteCount = countUtf8Bytes(json);
      if (byteCount > MAX_BACKUP_BYTES) {
        throw new LimitExceededError(
          'backup_size',
          `Backup has ${byteCount} bytes, expected at most ${MAX_BACKUP_BYTES}`,
        );
      }
      await retryTransient(() => driveStore.writeBackup(json));
      stores.configuration.setState(({ preferences }) => ({
        preferences: { ...preferences, lastBackupAt: backup.createdAt },
      }));
    },

    listBackups: () => retryTransient(() => driveStore.listBackups()),

    async inspectBackup(fileId) {
      try {
        const text = await retryTransient(() => driveStore.readBackup(fileId));
        return await inspectBackupText(storageAccess, text);
      } catch (error) {
        if (error instanceof LimitExceededError) {
          return { isReadable: false, cause: 'oversized' };
        }
        throw error;
      }
    },

    async restoreBackup(backup) {
      const pairIds = stores.configuration.getState().pairs.map(({ id }) => id);
      await consumers.queue.runWhileStopped(pairIds, () => replaceConfiguration(backup));
      await applySettings(context, consumers);
    },
  };
}
