import type { ConflictChoice } from '@pairfold/domain';
import type { SyncDecisions } from '@pairfold/sync-engine';

import type { AppStores } from '../../stores/appStores';
import type { DecisionService } from '../appServices';
import type { SyncQueue } from '../queue/syncQueue';
import type { ConflictPrompter } from './conflictPrompter';

export function createDecisionService(
  stores: AppStores,
  queue: SyncQueue,
  prompter: ConflictPrompter,
): DecisionService {
  async function runFollowUp(pairId: string, decisions: SyncDecisions): Promise<void> {
    await queue.enqueuePair(pairId, { trigger: 'manual', decisions });
  }

  function answerConflict(choice: ConflictChoice, applyToAll: boolean): void {
    const batch = prompter.recordChoice(choice, applyToAll);
    if (batch?.answers.some((answer) => answer.choice !== 'skip')) {
      void runFollowUp(batch.pairId, { conflictAnswers: batch.answers });
    }
  }

  return {
    promptConflicts(pairId) {
      prompter.resetAskedConflicts(pairId);
      prompter.promptNewConflicts(pairId);
    },
    answerConflict,
    dismissConflicts: () => answerConflict('skip', true),
    async answerDeletions(pairId, choice) {
      const deletions = stores.reports.getState().reportsByPairId[pairId]?.heldDeletions ?? [];
      if (deletions.length > 0) {
        await runFollowUp(pairId, { deletionAnswer: { deletions, choice } });
      }
    },
    retransferMissingFiles: (pairId, retransferPaths) => runFollowUp(pairId, { retransferPaths }),
  };
}
