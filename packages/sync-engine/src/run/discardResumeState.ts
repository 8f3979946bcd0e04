import { getBaseName } from '@pairfold/domain';

import { getPathKey } from '../names/pathKey';
import { getTemporaryName } from '../names/temporaryName';
import { listOperations } from '../plan/syncPlan';
import type { RunContext } from '../runContext';
import { forEachInSlices } from '../scheduling/timeSlices';
import { isLargeTransfer } from '../scheduling/transferLimiter';
import { ignoreFileSystemError } from '../syncErrors';
import type { PreparedPlan } from './preparePlan';

/**
 * Discards the unfinished uploads and partial downloads that `plan` does not continue. Those of a
 * pending conflict stay, because the user's answer may continue them.
 */
export async function discardResumeState(context: RunContext, plan: PreparedPlan): Promise<void> {
  const { intents } = context.state;
  const unusedIntents = new Map(intents.listIntents().map(({ path }) => [getPathKey(path), path]));
  if (unusedIntents.size === 0 && plan.temporaryPaths.length === 0) {
    return;
  }

  const resumableNames = new Set<string>();
  function keepPartialDownload(
    path: string,
    remote: { size: number; md5: string | null } | null,
  ): void {
    if (remote && isLargeTransfer(remote.size)) {
      resumableNames.add(getTemporaryName(context.pair, path, remote.md5));
    }
  }
  await forEachInSlices(listOperations(plan), (operation) => {
    keepPartialDownload(operation.path, 'remote' in operation ? operation.remote : null);
    if (operation.type === 'upload' || operation.type === 'create_remote_directory') {
      unusedIntents.delete(getPathKey(operation.path));
    }
  });
  await forEachInSlices(plan.conflicts, ({ relativePath, remote }) => {
    keepPartialDownload(relativePath, remote);
    unusedIntents.delete(getPathKey(relativePath));
  });

  await Promise.all([...unusedIntents.values()].map((path) => intents.closeIntent(path)));
  for (const path of plan.temporaryPaths) {
    if (!resumableNames.has(getBaseName(path))) {
      await context.fileSystem
        .deleteFile(context.getAbsolutePath(path))
        .catch(ignoreFileSystemError);
    }
  }
}
