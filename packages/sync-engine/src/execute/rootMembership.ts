import type { DriveFile } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import { MAX_ANCESTOR_COUNT } from '../state/remoteTree';
import { PreconditionError } from '../syncErrors';

/** Tells from live reads whether an item is below the remote root. Reads each item once. */
export class RootMembership {
  /** Null for an item that is trashed, missing or without a parent. */
  private readonly parentIds = new Map<string, Promise<string | null>>();

  constructor(private readonly context: RunContext) {}

  /** Records a directory that has just been created, which saves reading it. */
  addDirectory(directory: DriveFile): void {
    this.parentIds.set(directory.id, Promise.resolve(getLiveParentId(directory)));
  }

  /** False when the item, or a directory above it, is trashed, missing or outside the root. */
  async isInsideRoot(fileId: string): Promise<boolean> {
    let currentId: string | null = fileId;
    for (let count = 0; count < MAX_ANCESTOR_COUNT; count += 1) {
      if (currentId === null || currentId === this.context.state.remoteTree.rootId) {
        return currentId !== null;
      }
      currentId = await this.fetchParentId(currentId);
    }
    throw new PreconditionError(`The directories above ${fileId} moved while they were read`);
  }

  /** The drive accepts writes into a trashed directory, where they would look like deletions. */
  async checkInsideRoot(directoryId: string): Promise<void> {
    if (!(await this.isInsideRoot(directoryId))) {
      throw new PreconditionError(`Drive directory ${directoryId} is no longer inside the root`);
    }
  }

  private fetchParentId(fileId: string): Promise<string | null> {
    let request = this.parentIds.get(fileId);
    if (!request) {
      request = this.context
        .runRequest(({ signal }) => this.context.fetchRemoteFile(fileId, signal))
        .then(getLiveParentId);
      this.parentIds.set(fileId, request);
      request.catch(() => this.parentIds.delete(fileId));
    }
    return request;
  }
}

function getLiveParentId(file: DriveFile | null): string | null {
  return file && !file.trashed ? file.parentId : null;
}
