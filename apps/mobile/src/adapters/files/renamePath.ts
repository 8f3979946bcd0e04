import { getBaseName, getParentPath, joinPath } from '@pairfold/domain';
import { v4 as createUuid } from 'uuid';

import NativePairfoldSystem from '../../../specs/NativePairfoldSystem';

/** At four bytes each, these and the random prefix fit in a name of 255 bytes. */
const MAX_SUFFIX_CODE_POINTS = 60;

function isCaseOnlyRename(sourcePath: string, targetPath: string): boolean {
  return sourcePath.normalize().toLowerCase() === targetPath.normalize().toLowerCase();
}

/** A kill can leave the item here, so this is not a temporary name, which the engine would delete. */
function generateIntermediatePath(targetPath: string): string {
  const suffix = [...getBaseName(targetPath)].slice(-MAX_SUFFIX_CODE_POINTS).join('');
  return joinPath(getParentPath(targetPath), `${createUuid().slice(0, 8)}-${suffix}`);
}

/**
 * Rejects with the native error. `RNFS.moveFile` is unsafe here: after any failed rename it copies
 * over the target and deletes the source.
 */
export async function renamePath(sourcePath: string, targetPath: string): Promise<void> {
  if (!isCaseOnlyRename(sourcePath, targetPath)) {
    return NativePairfoldSystem.renamePath(sourcePath, targetPath);
  }
  // On shared storage both paths name the same item, so one rename succeeds with no effect.
  const intermediatePath = generateIntermediatePath(targetPath);
  await NativePairfoldSystem.renamePath(sourcePath, intermediatePath);
  try {
    await NativePairfoldSystem.renamePath(intermediatePath, targetPath);
  } catch (error) {
    await NativePairfoldSystem.renamePath(intermediatePath, sourcePath);
    throw error;
  }
}
