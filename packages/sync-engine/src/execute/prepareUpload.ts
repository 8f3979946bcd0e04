import type { UploadOperation } from '../plan/syncPlan';
import type { UploadIntent } from '../state/intentJournal';
import type { ExecutionContext } from './executionContext';
import { saveRemoteVersion } from './fetchContent';

/** Resolves with the intent of the upload, once the losing version of a conflict is in the trash. */
export async function prepareUpload(
  context: ExecutionContext,
  operation: UploadOperation,
  parentId: string,
): Promise<UploadIntent> {
  const { path, remote, savesReplacedFile } = operation;
  const intent = await createIntent(context, operation, parentId);
  const isSaved =
    intent.replacedCopyPath && (await context.fileSystem.getStat(intent.replacedCopyPath));
  if (remote && savesReplacedFile && !isSaved) {
    intent.replacedCopyPath = await saveRemoteVersion(context, path, { ...remote, parentId });
    await context.state.intents.openIntent(intent);
  }
  return intent;
}

/** Continues the intent of an interrupted upload when neither side has changed since. */
async function createIntent(
  context: ExecutionContext,
  { path, local, remote, remoteName }: UploadOperation,
  parentId: string,
): Promise<UploadIntent> {
  const name = remote?.name ?? remoteName;
  const fileId =
    remote?.id ?? (await context.fileIds.getIdForCreate({ path, parentId, name }, 'file'));
  const replacedMd5 = remote?.md5 ?? null;
  const previous = context.state.intents.getIntent(path);
  const isSameTarget =
    previous?.type === 'upload' &&
    previous.fileId === fileId &&
    previous.replacedMd5 === replacedMd5;
  const isResumed =
    isSameTarget &&
    previous.uploadUri !== null &&
    previous.row.size === local.size &&
    previous.row.localModifiedAt === local.modifiedAt;

  return {
    type: 'upload',
    path,
    fileId,
    replacedMd5,
    uploadUri: isResumed ? previous.uploadUri : null,
    replacedCopyPath: isSameTarget ? previous.replacedCopyPath : undefined,
    row: {
      path,
      type: 'file',
      size: local.size,
      md5: isResumed ? previous.row.md5 : null,
      localModifiedAt: local.modifiedAt,
      remoteFileId: fileId,
      remoteParentId: parentId,
      remoteName: name,
      remoteModifiedAt: local.modifiedAt,
      syncedAt: local.hashedAt ?? Date.now(),
    },
  };
}
