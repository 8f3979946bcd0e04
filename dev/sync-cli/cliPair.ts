import { randomUUID } from 'node:crypto';

import {
  DEFAULT_FILTERS,
  joinPath,
  type FileSystem,
  type PairReport,
  type SyncRun,
} from '@pairfold/domain';
import { createSyncEngine, type SyncDecisions, type SyncPreview } from '@pairfold/sync-engine';

import { createNodeDriveClient } from '../node/nodeDriveClient';
import type { CliOptions } from './cliOptions';

/** A state directory holds one pair, of one account and one installation. */
const CLI_ID = 'sync-cli';

export interface CliPair {
  /** Performs one run, and a follow-up run when the options answer what it left open. */
  runSync(): Promise<SyncRun[]>;
  previewSync(): Promise<SyncPreview>;
}

function answerReport(
  { conflicts, heldDeletions }: PairReport,
  { conflictChoice, confirmDeletions }: CliOptions,
): SyncDecisions {
  const decisions: SyncDecisions = {};
  if (conflictChoice && conflicts.length > 0) {
    decisions.conflictAnswers = conflicts.map((conflict) => ({ conflict, choice: conflictChoice }));
  }
  if (confirmDeletions && heldDeletions.length > 0) {
    decisions.deletionAnswer = { deletions: heldDeletions, choice: 'delete' };
  }
  return decisions;
}

export function createCliPair(options: CliOptions, fileSystem: FileSystem): CliPair {
  const { localDirectory, remoteFolderId, syncType, stateDirectory } = options;
  const engine = createSyncEngine({
    fileSystem,
    driveStore: createNodeDriveClient(options.driveUrl, options.accessToken),
    trashDirectory: joinPath(stateDirectory, 'trash'),
    installationId: CLI_ID,
    getStateDirectory: () => stateDirectory,
    hasStorageAccess: () => Promise.resolve(true),
  });
  const pair = {
    id: CLI_ID,
    accountId: CLI_ID,
    localUri: localDirectory,
    remoteFolderId,
    syncType,
    filters: DEFAULT_FILTERS,
  };

  const performRun = (decisions?: SyncDecisions): Promise<SyncRun> =>
    engine.runSync({ pair, runId: randomUUID(), trigger: 'manual', decisions });

  return {
    async runSync() {
      const firstRun = await performRun();
      if (firstRun.result !== 'partial') {
        return [firstRun];
      }
      const decisions = answerReport(await engine.readReport(pair.id), options);
      return Object.keys(decisions).length > 0
        ? [firstRun, await performRun(decisions)]
        : [firstRun];
    },
    previewSync: () => engine.previewSync({ pair }),
  };
}
