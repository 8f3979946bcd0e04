import { createReadStream } from 'node:fs';

import { FileSystemError, type HttpBodyPart } from '@pairfold/domain';

import { throwFileSystemError } from './fileSystemErrors';

const READ_BLOCK_BYTES = 256 * 1024;

async function* readFileRange(
  path: string,
  offset: number,
  length: number,
): AsyncGenerator<Buffer> {
  // `end` is inclusive, and an empty range must still fail for a missing file.
  const end = offset + Math.max(length - 1, 0);
  let remainingBytes = length;
  try {
    const options = { start: offset, end, highWaterMark: READ_BLOCK_BYTES };
    for await (const block of createReadStream(path, options)) {
      const bytes = (block as Buffer).subarray(0, remainingBytes);
      remainingBytes -= bytes.length;
      yield bytes;
    }
  } catch (error) {
    throwFileSystemError(error);
  }
  if (remainingBytes > 0) {
    throw new FileSystemError('io_failure', `${path} ends before offset ${offset + length}`);
  }
}

export function getBodyLength(parts: HttpBodyPart[]): number {
  return parts.reduce(
    (sum, part) => sum + (part.type === 'text' ? Buffer.byteLength(part.text) : part.length),
    0,
  );
}

export async function* readBodyParts(
  parts: HttpBodyPart[],
  onProgress?: (byteCount: number) => void,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for (const part of parts) {
    const blocks =
      part.type === 'text'
        ? [Buffer.from(part.text)]
        : readFileRange(part.path, part.offset, part.length);
    for await (const block of blocks) {
      byteCount += block.length;
      onProgress?.(byteCount);
      yield block;
    }
  }
}
