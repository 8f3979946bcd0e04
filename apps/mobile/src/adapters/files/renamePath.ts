import { getParentPath, joinPath } from '@pairfold/domain';
import { v4 as createUuid } from 'uuid';

import NativePairfoldSystem from '../../../specs/NativePairfoldSystem';

function isCaseOnlyRename(sourcePath: string, targetPath: string): boolean {
  return sourcePath.normalize().toLowerCase() === targetPath.normalize().toLowerCase();
}

/**
 * Rejects with the native error. `RNFS.moveFile` is unsafe here: after any failed rename it copies
 * over the target and deletes the source.
 */
export async function renamePath(sourcePath: string, targetPath: string): Promise<void> {
  if (!isCaseOnlyRename(sourcePath, targetPath)) {
    return NativePairfoldSystem.renamePath(sourcePath, targetPath);
  }
  // On shared storage both paths name the same item, so one rename succeeds with no effect. The
  // engine deletes its own temporary files, so this name is an ordinary one that syncs after a kill.
  const intermediatePath = joinPath(getParentPath(sourcePath), `renamed-${createUuid()}`);
  await NativePairfoldSystem.renamePath(sourcePath, intermediatePath);
  try {
    await NativePairfoldSystem.renamePath(intermediatePath, targetPath);
  } catch (error) {
    await NativePairfoldSystem.renamePath(intermediatePath, sourcePath);
    throw error;
  }
}
