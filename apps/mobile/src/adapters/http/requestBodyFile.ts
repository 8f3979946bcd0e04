import { FileSystemError, type HttpBodyPart } from '@pairfold/domain';

import { deviceFileSystem } from '../files/deviceFileSystem';
import { appendFile, copyRange, getFileSize, type FileRange } from '../files/fileRanges';
import type { TransferCache } from './transferCache';

async function appendRange(
  range: FileRange,
  bodyPath: string,
  cache: TransferCache,
): Promise<number> {
  // The usual multipart upload needs one copy, on blob-util's thread pool.
  if (range.offset === 0 && (await getFileSize(range.path)) === range.length) {
    return appendFile(range.path, bodyPath);
  }
  return cache.runWithFile(async (slicePath) => {
    await copyRange(range, slicePath);
    return appendFile(slicePath, bodyPath);
  });
}

/** Concatenates `parts` into a new file at `bodyPath`, because blob-util sends only whole files. */
export async function writeRequestBody(
  parts: HttpBodyPart[],
  bodyPath: string,
  cache: TransferCache,
): Promise<void> {
  for (const [index, part] of parts.entries()) {
    if (part.type === 'text') {
      await deviceFileSystem.appendText(bodyPath, part.text);
      continue;
    }
    const byteCount =
      index === 0 ? await copyRange(part, bodyPath) : await appendRange(part, bodyPath, cache);
    if (byteCount !== part.length) {
      throw new FileSystemError(
        'io_failure',
        `Read ${byteCount} bytes at offset ${part.offset} of ${part.path}, expected ${part.length}`,
      );
    }
  }
}
