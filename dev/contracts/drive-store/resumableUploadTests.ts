import type { DriveFile } from '@pairfold/domain';

import {
  CONTRACT_CHUNK_BYTES,
  type DriveStoreSubject,
  type DriveStoreSuite,
} from './driveStoreSubject';
import { generateText } from './transferTests';

const THREE_CHUNK_BYTES = 2.5 * CONTRACT_CHUNK_BYTES;

interface UploadAttempt {
  uploadUri?: string;
  chunkIndexes: number[];
  lastChunkIndex?: number;
  file?: DriveFile;
}

/** Uploads the local file, and stops before the chunk at `stopIndex`. */
async function attemptUpload(
  { store, localPath }: DriveStoreSubject,
  { uploadUri, stopIndex }: { uploadUri?: string; stopIndex?: number } = {},
): Promise<UploadAttempt> {
  const attempt: UploadAttempt = { uploadUri, chunkIndexes: [] };
  const stopError = new Error(`Stopped before chunk ${stopIndex}`);
  try {
    attempt.file = await store.upload('root', 'video.mp4', localPath, undefined, {
      uploadUri,
      onUploadUri(newUri) {
        attempt.uploadUri = newUri;
        return Promise.resolve();
      },
      onBeforeChunk(acceptedBytes, isLastChunk) {
        const chunkIndex = acceptedBytes / CONTRACT_CHUNK_BYTES;
        attempt.chunkIndexes.push(chunkIndex);
        attempt.lastChunkIndex ??= isLastChunk ? chunkIndex : undefined;
        return chunkIndex === stopIndex ? Promise.reject(stopError) : Promise.resolve();
      },
    });
  } catch (error) {
    if (error !== stopError) {
      throw error;
    }
  }
  return attempt;
}

export function defineResumableUploadTests({ test, expect }: DriveStoreSuite): void {
  const testUpload: typeof test = (name, runTest) =>
    test(`a resumable upload ${name}`, async (subject) => {
      await subject.fileSystem.writeText(subject.localPath, generateText(THREE_CHUNK_BYTES));
      await runTest(subject);
    });

  testUpload('announces each chunk, and which is the last', async (subject) => {
    expect(await attemptUpload(subject)).toMatchObject({
      chunkIndexes: [0, 1, 2],
      lastChunkIndex: 2,
    });
  });

  testUpload('has no effect before its last chunk', async (subject) => {
    await attemptUpload(subject, { stopIndex: 2 });

    expect(subject.model.getChildren('root')).toEqual([]);
  });

  testUpload('continues at the offset of its URI', async (subject) => {
    const { uploadUri } = await attemptUpload(subject, { stopIndex: 1 });

    expect(await attemptUpload(subject, { uploadUri })).toMatchObject({
      uploadUri,
      chunkIndexes: [1, 2],
      file: { md5: await subject.fileSystem.computeMd5(subject.localPath) },
    });
  });

  testUpload('sends nothing to a URI that is complete', async (subject) => {
    const { uploadUri, file } = await attemptUpload(subject);

    expect(await attemptUpload(subject, { uploadUri })).toMatchObject({ chunkIndexes: [], file });
  });

  testUpload('starts again when its URI has expired', async (subject) => {
    const { uploadUri } = await attemptUpload(subject, { stopIndex: 1 });
    subject.model.uploads.expireSessions();

    expect(await attemptUpload(subject, { uploadUri })).toMatchObject({
      chunkIndexes: [0, 1, 2],
      file: { size: THREE_CHUNK_BYTES },
    });
  });

  testUpload('starts again when the size has changed', async (subject) => {
    const { fileSystem, localPath } = subject;
    const { uploadUri } = await attemptUpload(subject, { stopIndex: 1 });
    await fileSystem.writeText(localPath, `edited ${generateText(THREE_CHUNK_BYTES)}`);

    const { file } = await attemptUpload(subject, { uploadUri });

    expect(file?.md5).toBe(await fileSystem.computeMd5(localPath));
  });
}
