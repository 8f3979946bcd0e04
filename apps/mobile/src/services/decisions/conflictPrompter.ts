import type { Conflict, ConflictChoice } from '@pairfold/domain';
import type { ConflictAnswer } from '@pairfold/sync-engine';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores, ConflictPrompt } from '../../stores/appStores';
import { getConflictKey } from './conflictKey';

/** The conflicts of one pair that the dialog asks in a row. */
export interface ConflictBatch {
  pairId: string;
  conflicts: Conflict[];
  answers: ConflictAnswer[];
}

/** Drives the Conflict dialog, one pair after another. */
export interface ConflictPrompter {
  /** Asks the reported conflicts that have not been asked since `resetAskedConflicts`. */
  promptNewConflicts(pairId: string): void;
  resetAskedConflicts(pairId: string): void;
  /** Returns the batch once `choice` has completed it. */
  recordChoice(choice: ConflictChoice, applyToAll: boolean): ConflictBatch | null;
  /** Discards the pair's batch with the answers given so far. */
  cancelPrompts(pairId: string): void;
}

function getNextPrompt({ pairId, conflicts, answers }: ConflictBatch): ConflictPrompt | null {
  const conflictIndex = answers.length;
  const conflict = conflicts[conflictIndex];
  return conflict ? { pairId, conflict, conflictIndex, conflictCount: conflicts.length } : null;
}

export function createConflictPrompter(stores: AppStores): ConflictPrompter {
  /** The first batch is the one on screen. */
  const batchesByPairId = new Map<string, ConflictBatch>();
  const askedKeysByPairId = new Map<string, Set<string>>();

  function publishPrompt(): void {
    const [batch] = batchesByPairId.values();
    const conflictPrompt = batch ? getNextPrompt(batch) : null;
    if (!shallow(conflictPrompt, stores.prompts.getState().conflictPrompt)) {
      stores.prompts.setState({ conflictPrompt });
    }
  }

  return {
    promptNewConflicts(pairId) {
      const askedKeys = askedKeysByPairId.get(pairId) ?? new Set();
      const conflicts = stores.reports.getState().reportsByPairId[pairId]?.conflicts ?? [];
      const newConflicts = conflicts.filter((conflict) => !askedKeys.has(getConflictKey(conflict)));
      if (newConflicts.length === 0) {
        return;
      }
      askedKeysByPairId.set(pairId, new Set([...askedKeys, ...newConflicts.map(getConflictKey)]));
      const batch = batchesByPairId.get(pairId) ?? { pairId, conflicts: [], answers: [] };
      batchesByPairId.set(pairId, { ...batch, conflicts: [...batch.conflicts, ...newConflicts] });
      publishPrompt();
    },

    resetAskedConflicts(pairId) {
      const openConflicts = batchesByPairId.get(pairId)?.conflicts;
      askedKeysByPairId.set(pairId, new Set(openConflicts?.map(getConflictKey)));
    },

    recordChoice(choice, applyToAll) {
      const [batch] = batchesByPairId.values();
      if (!batch) {
        return null;
      }
      const { pairId, conflicts, answers } = batch;
      const endIndex = applyToAll ? conflicts.length : answers.length + 1;
      for (const conflict of conflicts.slice(answers.length, endIndex)) {
        answers.push({ conflict, choice });
      }
      const isComplete = endIndex === conflicts.length;
      if (isComplete) {
        batchesByPairId.delete(pairId);
      }
      publishPrompt();
      return isComplete ? batch : null;
    },

    cancelPrompts(pairId) {
      batchesByPairId.delete(pairId);
      askedKeysByPairId.delete(pairId);
      publishPrompt();
    },
  };
}
