import type { Conflict, ConflictChoice } from '@pairfold/domain';
import type { ConflictAnswer } from '@pairfold/sync-engine';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores, ConflictPrompt } from '../../stores/appStores';
import { getConflictKey } from './conflictKey';

/** The conflicts of one pair that the dialog asks in a row. */
interface ConflictBatch {
  pairId: string;
  conflicts: Conflict[];
  answers: ConflictAnswer[];
}

/** Drives the Conflict dialog, one pair after another. */
export interface ConflictPrompter {
  /** Call when a run starts. A follow-up run does not ask the skipped conflicts again. */
  prepareRun(pairId: string, isFollowUp: boolean): void;
  /** Call when a run reports. Asks each conflict once, or applies the run's `applyToAll` choice. */
  promptNewConflicts(pairId: string): void;
  promptAllConflicts: (pairId: string) => void;
  recordChoice: (choice: ConflictChoice, applyToAll: boolean) => void;
  /** Discards the pair's batch with the answers given so far. */
  cancelPrompts(pairId: string): void;
}

function getNextPrompt({ pairId, conflicts, answers }: ConflictBatch): ConflictPrompt | null {
  const conflictIndex = answers.length;
  const conflict = conflicts[conflictIndex];
  return conflict ? { pairId, conflict, conflictIndex, conflictCount: conflicts.length } : null;
}

export function createConflictPrompter(
  stores: AppStores,
  queueFollowUp: (pairId: string, answers: ConflictAnswer[]) => void,
): ConflictPrompter {
  /** The first batch is the one on screen. */
  const batchesByPairId = new Map<string, ConflictBatch>();
  const askedConflictsByPairId = new Map<string, Conflict[]>();
  const runChoicesByPairId = new Map<string, ConflictChoice>();

  function publishPrompt(): void {
    const [batch] = batchesByPairId.values();
    const conflictPrompt = batch ? getNextPrompt(batch) : null;
    if (!shallow(conflictPrompt, stores.prompts.getState().conflictPrompt)) {
      stores.prompts.setState({ conflictPrompt });
    }
  }

  function submitAnswers(pairId: string, answers: ConflictAnswer[]): void {
    if (answers.some(({ choice }) => choice !== 'skip')) {
      queueFollowUp(pairId, answers);
    }
  }

  function prepareRun(pairId: string, isFollowUp: boolean): void {
    runChoicesByPairId.delete(pairId);
    if (!isFollowUp) {
      askedConflictsByPairId.set(pairId, [...(batchesByPairId.get(pairId)?.conflicts ?? [])]);
    }
  }

  function promptNewConflicts(pairId: string): void {
    const askedConflicts = askedConflictsByPairId.get(pairId) ?? [];
    const askedKeys = new Set(askedConflicts.map(getConflictKey));
    const askedPaths = new Set(askedConflicts.map(({ relativePath }) => relativePath));
    const conflicts = stores.reports.getState().reportsByPairId[pairId]?.conflicts ?? [];
    const newConflicts = conflicts.filter((conflict) => !askedKeys.has(getConflictKey(conflict)));
    askedConflictsByPairId.set(pairId, [...askedConflicts, ...newConflicts]);

    const runChoice = runChoicesByPairId.get(pairId);
    const runAnswers: ConflictAnswer[] = [];
    const batch = batchesByPairId.get(pairId) ?? { pairId, conflicts: [], answers: [] };
    for (const conflict of newConflicts) {
      // A file that was edited after its answer is asked again.
      if (runChoice && !askedPaths.has(conflict.relativePath)) {
        runAnswers.push({ conflict, choice: runChoice });
      } else {
        batch.conflicts.push(conflict);
        batchesByPairId.set(pairId, batch);
      }
    }
    publishPrompt();
    submitAnswers(pairId, runAnswers);
  }

  return {
    prepareRun,
    promptNewConflicts,

    promptAllConflicts(pairId) {
      prepareRun(pairId, false);
      promptNewConflicts(pairId);
    },

    recordChoice(choice, applyToAll) {
      const [batch] = batchesByPairId.values();
      if (!batch) {
        return;
      }
      const { pairId, conflicts, answers } = batch;
      const endIndex = applyToAll ? conflicts.length : answers.length + 1;
      for (const conflict of conflicts.slice(answers.length, endIndex)) {
        answers.push({ conflict, choice });
      }
      if (applyToAll) {
        runChoicesByPairId.set(pairId, choice);
      }
      if (endIndex === conflicts.length) {
        batchesByPairId.delete(pairId);
        submitAnswers(pairId, answers);
      }
      publishPrompt();
    },

    cancelPrompts(pairId) {
      batchesByPairId.delete(pairId);
      askedConflictsByPairId.delete(pairId);
      publishPrompt();
    },
  };
}
