import type { SyncDecisions } from '@pairfold/sync-engine';

import type { DecisionService } from '../appServices';
import type { SyncQueue } from '../queue/syncQueue';
import type { ConflictPrompter } from './conflictPrompter';

export function createDecisionService(
  queue: SyncQueue,
  prompter: ConflictPrompter,
): DecisionService {
  async function runFollowUp(pairId: string, decisions: SyncDecisions): Promise<void> {
    await queue.enqueuePair(pairId, { trigger: 'manual', decisions });
  }

  return {
    promptConflicts: prompter.promptAllConflicts,
    answerConflict: prompter.recordChoice,
    dismissConflicts: () => prompter.recordChoice('skip', true),
    answerDeletions: (pairId, deletions, choice) =>
      runFollowUp(pairId, { deletionAnswer: { deletions, choice } }),
    retransferMissingFiles: (pairId, retransferPaths) => runFollowUp(pairId, { retransferPaths }),
  };
}
