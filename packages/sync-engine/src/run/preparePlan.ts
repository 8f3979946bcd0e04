import { isTwoWay, type DriveFile } from '@pairfold/domain';

import { getPathKey } from '../names/pathKey';
import { applyDeletionGuard, type GuardedPlan } from '../plan/applyDeletionGuard';
import { omitUnchangedDirectories } from '../plan/omitUnchangedDirectories';
import { planSync } from '../plan/planSync';
import type { RunContext } from '../runContext';
import { checkLocalRoot } from '../scan/checkRoots';
import { hashChangedFiles } from '../scan/hashChangedFiles';
import { refreshRemoteTree } from '../scan/refreshRemoteTree';
import { scanLocalTree } from '../scan/scanLocalTree';
import { forEachInSlices, runInSlices } from '../scheduling/timeSlices';
import type { ConflictAnswer } from '../syncEngine';
import { reconcileIntents, type UnreconciledIntents } from './reconcileIntents';

export interface PreparedPlan extends GuardedPlan {
  /** The partial downloads that the scan found. */
  temporaryPaths: string[];
  unreconciledIntents: UnreconciledIntents;
  isLeavingOneWay: boolean;
}

/** Every stage before execution. Changes no file on either side, so a preview uses it too. */
export async function preparePlan(
  context: RunContext,
  answers: ConflictAnswer[] = [],
): Promise<PreparedPlan> {
  const { state, pair, cancellation } = context;
  await checkLocalRoot(context);
  const isLeavingOneWay = isTwoWay(pair.syncType) && (await context.oneWayFlag.isSet());

  async function readRemoteSide(): Promise<[DriveFile, UnreconciledIntents]> {
    await state.loadState();
    const root = await refreshRemoteTree(context, { forcesRelist: isLeavingOneWay });
    return [root, await reconcileIntents(context)];
  }

  // A failure on one side stops the other, and both have ended before the state is closed.
  const sides = [scanLocalTree(context), readRemoteSide()] as const;
  await Promise.all(sides.map((side) => side.catch((error) => cancellation.stopRun(error))));
  cancellation.assertActive();
  const [localTree, [remoteRoot, unreconciledIntents]] = await Promise.all(sides);

  const conflictAnswers = new Map<string, ConflictAnswer>();
  await forEachInSlices(answers, (answer) => {
    conflictAnswers.set(getPathKey(answer.conflict.relativePath), answer);
  });
  const trees = await runInSlices(
    omitUnchangedDirectories({
      localItems: localTree.items,
      remoteRoot,
      remoteTree: state.remoteTree,
      fileIndex: state.fileIndex,
      isExcluded: context.isExcluded,
      excludedRemoteIds: context.excludedRemoteIds,
    }),
  );
  await hashChangedFiles(context, trees);
  const plan = await runInSlices(
    planSync({ ...trees, syncType: pair.syncType, conflictAnswers, isLeavingOneWay }),
  );
  const guardedPlan = await runInSlices(applyDeletionGuard(plan, state.fileIndex.rows.values()));
  const { temporaryPaths } = localTree;
  return { ...guardedPlan, temporaryPaths, unreconciledIntents, isLeavingOneWay };
}
