import { getPathKey } from '../names/pathKey';
import { getTemporaryPath } from '../names/temporaryName';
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
  for (const { path } of plan.unreconciledIntents.keys()) {
    unusedIntents.delete(getPathKey(path));
  }
  if (unusedIntents.size === 0 && plan.temporaryPaths.length === 0) {
    return;
  }

  const resumablePaths = new Set<string>();
  await forEachInSlices(listOperations(plan), (operation) => {
    const { type, path } = operation;
    const remote = 'remote' in operation ? operation.remote : null;
    if (remote && isLargeTransfer(remote.size) && (type === 'download' || operation.resolution)) {
      const destination = type === 'download' ? 'target' : 'trash';
      resumablePaths.add(getTemporaryPath(context.pair, path, remote.md5, destination));
    }
    if (type === 'upload' || type === 'create_remote_directory') {
      unusedIntents.delete(getPathKey(path));
    }
  });
  await forEachInSlices(plan.conflicts, ({ relativePath, remote }) => {
    if (remote && isLargeTransfer(remote.size)) {
      resumablePaths.add(getTemporaryPath(context.pair, relativePath, remote.md5, 'target'));
      resumablePaths.add(getTemporaryPath(context.pair, relativePath, remote.md5, 'trash'));
    }
    unusedIntents.delete(getPathKey(relativePath));
  });

  await Promise.all([...unusedIntents.values()].map((path) => intents.closeIntent(path)));
  for (const path of plan.temporaryPaths) {
    if (!resumablePaths.has(path)) {
      await context.fileSystem
        .deleteFile(context.getAbsolutePath(path))
        .catch(ignoreFileSystemError);
    }
  }
}
