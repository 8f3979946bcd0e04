import { TransientError } from '@pairfold/domain';

import type { RunContext } from '../runContext';
import type { IndexRow } from '../state/fileIndex';

const MAX_IDS_PER_REQUEST = 1000;

/** Pre-generated file IDs, which make a repeated create harmless. Requested in bulk, on demand. */
export class FileIdPool {
  private pendingRefill: Promise<void> | null = null;
  private ids: string[] = [];

  /** @param remainingCount The number of creates that the plan holds. */
  constructor(
    private readonly context: RunContext,
    private remainingCount: number,
  ) {}

  /** An interrupted create keeps its ID, because its request may still reach the drive. */
  async getIdForCreate(
    { path, parentId, name }: { path: string; parentId: string; name: string },
    type: IndexRow['type'],
  ): Promise<string> {
    const intent = this.context.state.intents.getIntent(path);
    const isCreate =
      intent?.type === 'create_directory' ||
      (intent?.type === 'upload' && intent.replacedMd5 === null);
    const isSameCreate =
      isCreate &&
      intent.row.type === type &&
      intent.row.remoteParentId === parentId &&
      intent.row.remoteName === name;
    return isSameCreate ? intent.fileId : this.takeId();
  }

  private async takeId(): Promise<string> {
    let id = this.ids.shift();
    while (id === undefined) {
      this.pendingRefill ??= this.refillPool().finally(() => {
        this.pendingRefill = null;
      });
      await this.pendingRefill;
      id = this.ids.shift();
    }
    this.remainingCount -= 1;
    return id;
  }

  private async refillPool(): Promise<void> {
    const count = Math.min(Math.max(this.remainingCount, 1), MAX_IDS_PER_REQUEST);
    const { runRequest, driveStore } = this.context;
    this.ids = await runRequest(({ signal }) => driveStore.generateIds(count, { signal }));
    if (this.ids.length === 0) {
      throw new TransientError(`generateIds returned no ID, expected ${count}`);
    }
  }
}
