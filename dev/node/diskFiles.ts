import { createHash } from 'node:crypto';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
  type Dirent,
} from 'node:fs';
import { dirname, join, relative } from 'node:path';

import type { EpochMs } from '@pairfold/domain';

export function computeMd5(content: string | Uint8Array): string {
  return createHash('md5').update(content).digest('hex');
}

/** Synchronous setup and inspection of a real directory, by relative path. */
export class DiskFiles {
  constructor(readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  writeFile(path: string, content: string | Uint8Array, modifiedAt?: EpochMs): void {
    const absolutePath = join(this.directory, path);
    mkdirSync(dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, content);
    if (modifiedAt !== undefined) {
      utimesSync(absolutePath, new Date(), new Date(modifiedAt));
    }
  }

  movePath(sourcePath: string, targetPath: string): void {
    renameSync(join(this.directory, sourcePath), join(this.directory, targetPath));
  }

  removePath(path: string): void {
    rmSync(join(this.directory, path), { recursive: true });
  }

  /** The MD5 of every file, by relative path. */
  readMd5s(): Record<string, string> {
    return Object.fromEntries(
      this.listPaths((entry) => entry.isFile()).map((path) => [
        path,
        computeMd5(readFileSync(join(this.directory, path))),
      ]),
    );
  }

  listDirectories(): string[] {
    return this.listPaths((entry) => entry.isDirectory()).sort();
  }

  private listPaths(matchEntry: (entry: Dirent) => boolean): string[] {
    return readdirSync(this.directory, { recursive: true, withFileTypes: true })
      .filter(matchEntry)
      .map((entry) => relative(this.directory, join(entry.parentPath, entry.name)));
  }
}
