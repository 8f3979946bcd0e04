import {
  FileSystemError,
  ForbiddenError,
  QuotaExceededError,
  type DriveFile,
} from '@pairfold/domain';

import type { UploadOperation } from '../plan/syncPlan';
import type { Attempt } from '../scheduling/retryTransient';
import { isLargeTransfer } from '../scheduling/transferLimiter';
import type { UploadIntent } from '../state/intentJournal';
import { ChecksumMismatchError, isFatalError, PreconditionError } from '../syncErrors';
import {
  checkTransferAllowed,
  commitRow,
  getRemoteParentId,
  recordWrittenFile,
  type ExecutionContext,
} from './executionContext';
import {
  assertRemoteState,
  checkLocalContent,
  checkLocalStat,
  hashLocalFile,
  rejectLocalContent,
} from './preconditions';
import { prepareUpload } from './prepareUpload';

export async function uploadFile(
  context: ExecutionContext,
  operation: UploadOperation,
): Promise<void> {
  const parentId = getRemoteParentId(context, operation.path);
  await checkTransferAllowed(context);
  if (!operation.remote) {
    await context.rootMembership.checkInsideRoot(parentId);
  }

  const intent = await prepareUpload(context, operation, parentId);
  await new Upload(context, operation, parentId, intent).runUpload();
}

/** One upload, over all of its attempts. */
class Upload {
  private readonly hashing: Promise<string>;
  private isHashed = false;
  private wasRetried = false;
  private maxAcceptedBytes = 0;

  constructor(
    private readonly context: ExecutionContext,
    private readonly operation: UploadOperation,
    private readonly parentId: string,
    private intent: UploadIntent,
  ) {
    const { path, local } = operation;
    this.hashing =
      local.md5 !== null && local.hashedAt !== null
        ? Promise.resolve(local.md5)
        : hashLocalFile(context, path, local);
    const markHashed = (): void => {
      this.isHashed = true;
    };
    this.hashing.then(markHashed, markHashed);
  }

  async runUpload(): Promise<void> {
    const { context } = this;
    const { path, local } = this.operation;
    let file: DriveFile;
    try {
      file = await context.runRequest((attempt) => this.sendFile(attempt));
    } catch (error) {
      if (this.isIntentObsolete(error)) {
        await context.state.intents.closeIntent(path);
      } else if (error instanceof FileSystemError) {
        await checkLocalStat(context, path, local);
      }
      throw error;
    }
    await recordWrittenFile(context, path, file);

    const md5 = await this.hashing;
    const row = { ...this.intent.row, md5: file.md5, remoteModifiedAt: file.modifiedTime };
    if (file.md5 === md5) {
      return commitRow(context, row);
    }
    // The wrong content is our own write. With it as the base, the next plan replaces it.
    await commitRow(context, { ...row, size: file.size, localModifiedAt: null });
    await checkLocalContent(context, path, { ...local, md5 });
    throw new ChecksumMismatchError(`MD5 of uploaded ${path} is ${file.md5}, expected ${md5}`);
  }

  /** True after a refusal that proves that nothing was written, and leaves nothing to continue. */
  private isIntentObsolete(error: unknown): boolean {
    if (this.wasRetried || this.intent.replacedCopyPath || isFatalError(error)) {
      return false;
    }
    // The refusal may concern the pre-generated ID. A full drive can still resume its session.
    return (
      error instanceof ForbiddenError ||
      (error instanceof QuotaExceededError && this.intent.uploadUri === null)
    );
  }

  private async sendFile({ isRetry, signal, resetFailureCount }: Attempt): Promise<DriveFile> {
    const { context, operation, parentId } = this;
    const { path, local, remote } = operation;
    const { fileId, row } = this.intent;
    if (isRetry) {
      this.wasRetried = true;
      await checkTransferAllowed(context);
    }
    if (!isLargeTransfer(local.size)) {
      await this.journalMd5();
    }

    const current = remote || isRetry ? await context.fetchRemoteFile(fileId, signal) : null;
    if (isRetry && current && current.md5 === this.intent.row.md5) {
      // An earlier attempt took effect, and its response was lost.
      return current;
    }
    this.assertRemoteUnchanged(current);
    // The drive's answer takes time, so the stat comes last.
    await checkLocalStat(context, path, local);

    const reportOffset = (offset: number): void => context.progress.reportOffset(operation, offset);
    const localPath = context.getAbsolutePath(path);
    return context.driveStore.upload(parentId, row.remoteName, localPath, reportOffset, {
      ...(remote ? { existingFileId: fileId } : { generatedId: fileId }),
      size: local.size,
      modifiedTime: local.modifiedAt,
      signal,
      uploadUri: this.intent.uploadUri ?? undefined,
      onUploadUri: (uploadUri) => this.journalIntent({ ...this.intent, uploadUri }),
      onBeforeChunk: (acceptedBytes, isLastChunk) => {
        if (acceptedBytes > this.maxAcceptedBytes) {
          this.maxAcceptedBytes = acceptedBytes;
          resetFailureCount();
        }
        reportOffset(acceptedBytes);
        return this.checkBeforeChunk(isLastChunk, signal);
      },
    });
  }

  /** Only the last chunk takes effect, so only that one waits for the hash and checks the drive. */
  private async checkBeforeChunk(isLastChunk: boolean, signal?: AbortSignal): Promise<void> {
    const { context } = this;
    const { path, local, remote } = this.operation;
    if (isLastChunk || this.isHashed) {
      await this.journalMd5();
    }
    await checkTransferAllowed(context);
    if (isLastChunk && remote) {
      this.assertRemoteUnchanged(await context.fetchRemoteFile(remote.id, signal));
    }
    await checkLocalStat(context, path, local);
  }

  private assertRemoteUnchanged(current: DriveFile | null): void {
    const { remote } = this.operation;
    if (remote) {
      assertRemoteState(current, { ...remote, parentId: this.parentId });
    } else if (current) {
      throw new PreconditionError(`Drive file ${current.id} exists, with MD5 ${current.md5}`);
    }
  }

  private async journalMd5(): Promise<void> {
    const { path, local } = this.operation;
    const { row } = this.intent;
    const md5 = await this.hashing;
    if ([row.md5, local.md5].some((expectedMd5) => expectedMd5 !== null && expectedMd5 !== md5)) {
      await this.context.state.intents.closeIntent(path);
      rejectLocalContent(this.context, path);
    }
    if (row.md5 === null) {
      await this.journalIntent({ ...this.intent, row: { ...row, md5 } });
    }
  }

  private journalIntent(intent: UploadIntent): Promise<void> {
    this.intent = intent;
    return this.context.state.intents.openIntent(intent);
  }
}
