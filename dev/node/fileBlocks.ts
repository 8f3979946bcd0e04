import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { translateErrors } from './fileSystemErrors';

const BLOCK_BYTES = 256 * 1024;

/** Yields a range of a file in blocks, and ends early at the end of the file. */
export async function* readFileBlocks(
  path: string,
  offset: number,
  length: number,
): AsyncGenerator<Buffer> {
  const descriptor = translateErrors(() => openSync(path, 'r'));
  try {
    const end = Math.min(offset + length, fstatSync(descriptor).size);
    for (let position = offset; position < end; position += BLOCK_BYTES) {
      await setImmediate();
      const block = Buffer.allocUnsafe(Math.min(BLOCK_BYTES, end - position));
      const byteCount = translateErrors(() => readSync(descriptor, block, { position }));
      yield block.subarray(0, byteCount);
    }
  } finally {
    closeSync(descriptor);
  }
}
