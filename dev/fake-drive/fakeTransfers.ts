import {
  FileSystemError,
  RESUMABLE_THRESHOLD_BYTES,
  TransientError,
  type DriveFile,
  type DriveStore,
} from '@pairfold/domain';

import { IdInUseError } from '../drive-model/driveItem';
import type { DriveModel } from '../drive-model/driveModel';
import type { UploadSession, UploadTarget } from '../drive-model/uploadSessions';
import { FileContent } from '../fakes/fileContent';
import type { MemoryFileSystem } from '../fakes/memoryFileSystem';
import type { FakeConnection } from './fakeConnection';

interface TransferDependencies {
  model: DriveModel;
  connection: FakeConnection;
  fileSystem: MemoryFileSystem;
  chunkSize: number;
}

/** Turns the error of a repeated create into the item that already has the ID. */
export function resolveRepeatedCreate(model: DriveModel, error: unknown): DriveFile {
  if (error instanceof IdInUseError) {
    return model.getFile(error.fileId);
  }
  throw error;
}

export function createFakeTransfers({
  model,
  connection,
  fileSystem: { transfers },
  chunkSize,
}: TransferDependencies): Pick<DriveStore, 'upload' | 'download'> {
  function readRange(localPath: string, offset: number, byteCount: number): FileContent {
    const content = transfers.readContent(localPath).slice(offset, offset + byteCount);
    if (content.size < byteCount) {
      throw new FileSystemError('io_failure', `${localPath} ends before ${offset + byteCount}`);
    }
    return content;
  }

  function commitUpload(target: UploadTarget, content: FileContent): DriveFile {
    const storedSize = content.size - (connection.faults.truncateUploads ? 1 : 0);
    return model.commitUpload(target, content.slice(0, storedSize));
  }

  function acceptChunk(session: UploadSession, offset: number, chunk: FileContent): void {
    if (!model.uploads.findSession(session.id)) {
      throw new TransientError(`Upload session ${session.id} has expired`);
    }
    const content = session.content.slice(0, offset).concat(chunk);
    if (content.size === session.totalBytes) {
      session.file = commitUpload(session.target, content);
    }
    session.content = content;
  }

  const upload: DriveStore['upload'] = async (
    parentId,
    name,
    localPath,
    onProgress,
    options = {},
  ) => {
    const { signal, existingFileId, generatedId, modifiedTime, uploadUri = '' } = options;
    const size = options.size ?? transfers.readContent(localPath).size;
    const target = { parentId, name, existingFileId, generatedId, modifiedTime };
    const subject = { fileId: existingFileId ?? generatedId, name, localPath };

    if (size <= RESUMABLE_THRESHOLD_BYTES) {
      const call = { method: 'upload', ...subject, offset: 0, byteCount: size } as const;
      const file = await connection.runCall(call, signal, () =>
        commitUpload(target, readRange(localPath, 0, size)),
      );
      onProgress?.(size);
      return file;
    }

    const session = await connection.runCall({ method: 'upload', ...subject }, signal, () => {
      const resumed = model.uploads.findSession(uploadUri);
      return resumed?.totalBytes === size ? resumed : model.startUpload(target, size);
    });
    if (session.id !== uploadUri) {
      await options.onUploadUri?.(session.id);
    }
    while (!session.file) {
      const offset = session.content.size;
      const byteCount = Math.min(chunkSize, size - offset);
      await options.onBeforeChunk?.(offset, offset + byteCount === size);
      await connection.runCall(
        { method: 'uploadChunk', ...subject, offset, byteCount },
        signal,
        () => acceptChunk(session, offset, readRange(localPath, offset, byteCount)),
      );
      onProgress?.(offset + byteCount);
    }
    return { ...session.file };
  };

  return {
    upload: (...parameters) =>
      upload(...parameters).catch((error) => resolveRepeatedCreate(model, error)),

    async download(fileId, localPath, { signal, resumeOffset = 0, onProgress } = {}) {
      let offset = resumeOffset;
      const subject = { fileId, localPath };
      const content = await connection.runCall({ method: 'download', ...subject }, signal, () => {
        const stored = model.getContent(fileId);
        if (offset === 0 || offset > stored.size) {
          offset = 0;
          transfers.writeContent(localPath, FileContent.EMPTY);
        }
        return stored.slice(0, stored.size - (connection.faults.truncateDownloads ? 1 : 0));
      });
      while (offset < content.size) {
        const chunk = content.slice(offset, offset + chunkSize);
        const call = {
          method: 'downloadChunk',
          ...subject,
          offset,
          byteCount: chunk.size,
        } as const;
        await connection.runCall(call, signal, () => transfers.appendContent(localPath, chunk));
        offset += chunk.size;
        onProgress?.(offset);
      }
    },
  };
}
