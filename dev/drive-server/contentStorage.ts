import { createHash, randomUUID } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';

import { FileContent } from '../fakes/fileContent';

export const BLOCK_BYTES = 64 * 1024;

/** Collects the bytes of one upload as they arrive, and hashes them on the way. */
export interface ContentWriter {
  /** Returns the content that holds just `bytes`. */
  appendBytes(bytes: Uint8Array): FileContent;
  /** Turns everything that was appended into its permanent form, with its real MD5. */
  finishContent(content: FileContent): FileContent;
}

export interface ContentStorage {
  createWriter(): ContentWriter;
}

export const memoryStorage: ContentStorage = {
  createWriter() {
    const hash = createHash('md5');
    return {
      appendBytes(bytes) {
        hash.update(bytes);
        return FileContent.from(bytes);
      },
      finishContent: (content) => content.withMd5(hash.digest('hex')),
    };
  },
};

export function storeBlocks(storage: ContentStorage, blocks: Iterable<Uint8Array>): FileContent {
  const writer = storage.createWriter();
  let content = FileContent.EMPTY;
  for (const block of blocks) {
    content = content.concat(writer.appendBytes(block));
  }
  return writer.finishContent(content);
}

function openRange(path: string, length: number, offset = 0): FileContent {
  function readBytes(position: number, byteCount: number): Uint8Array {
    const bytes = Buffer.alloc(byteCount);
    const descriptor = openSync(path, 'r');
    try {
      readSync(descriptor, bytes, { position });
    } finally {
      closeSync(descriptor);
    }
    return bytes;
  }
  return FileContent.fromSource({ key: path, readBytes }, length, offset);
}

/** Keeps each content in a file that is named by its MD5. */
export class DiskStorage implements ContentStorage {
  constructor(private readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  createWriter(): ContentWriter {
    const partialPath = join(this.directory, `${randomUUID()}.partial`);
    const hash = createHash('md5');
    let size = 0;
    appendFileSync(partialPath, '');
    return {
      appendBytes(bytes) {
        appendFileSync(partialPath, bytes);
        hash.update(bytes);
        size += bytes.length;
        return openRange(partialPath, bytes.length, size - bytes.length);
      },
      finishContent: () => {
        const md5 = hash.digest('hex');
        renameSync(partialPath, join(this.directory, md5));
        return this.openContent(md5, size);
      },
    };
  }

  hasContent(md5: string): boolean {
    return existsSync(join(this.directory, md5));
  }

  openContent(md5: string, size: number): FileContent {
    return size === 0 ? FileContent.EMPTY : openRange(join(this.directory, md5), size).withMd5(md5);
  }

  /** Deletes replaced contents and unfinished uploads. */
  pruneContents(referencedMd5s: Set<string | null>): void {
    for (const name of readdirSync(this.directory)) {
      if (!referencedMd5s.has(name)) {
        rmSync(join(this.directory, name));
      }
    }
  }
}
