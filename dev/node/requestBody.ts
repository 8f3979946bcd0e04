import { FileSystemError, type HttpBodyPart } from '@pairfold/domain';

import { readFileBlocks } from './fileBlocks';

async function* readFileRange(
  path: string,
  offset: number,
  length: number,
): AsyncGenerator<Buffer> {
  let remainingBytes = length;
  for await (const block of readFileBlocks(path, offset, length)) {
    remainingBytes -= block.length;
    yield block;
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
