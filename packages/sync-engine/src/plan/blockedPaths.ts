import { getPathKey, listAncestorPaths } from '../names/pathKey';
import type { Operation } from './syncPlan';

/** The paths on which an operation, or its intent, acts. */
export interface OperationPaths {
  path: string;
  sourcePath?: string;
}

/** The paths of operations that did not run, on which other operations may depend. */
export class BlockedPaths {
  private readonly blockedKeys = new Set<string>();
  private readonly ancestorKeys = new Set<string>();

  addOperation(operation: OperationPaths): void {
    for (const key of listKeys(operation)) {
      this.blockedKeys.add(key);
      listAncestorPaths(key).forEach((ancestorKey) => this.ancestorKeys.add(ancestorKey));
    }
  }

  /** True for an operation at or below a blocked path, and for a deletion above one. */
  isBlocked(operation: Operation): boolean {
    return (
      this.blockedKeys.size > 0 &&
      listKeys(operation).some(
        (key) =>
          [key, ...listAncestorPaths(key)].some((candidate) => this.blockedKeys.has(candidate)) ||
          (operation.type === 'delete' && this.ancestorKeys.has(key)),
      )
    );
  }
}

function listKeys({ path, sourcePath }: OperationPaths): string[] {
  return (sourcePath === undefined ? [path] : [sourcePath, path]).map(getPathKey);
}
