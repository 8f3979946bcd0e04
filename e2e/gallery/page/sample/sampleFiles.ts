import { PRIMARY_STORAGE_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';
import { generateContent, type FileContent } from '@pairfold/dev/fakes/fileContent';
import { joinPath } from '@pairfold/domain';

import type { SampleEnvironment } from './sampleEnvironment';

/** A local `path` is absolute, or relative to primary storage. Every write has unique content. */
export interface SampleFiles {
  getLocalPath(path: string): string;
  writeLocalFile(path: string, size: number): void;
  writeRemoteFile(path: string, size: number): void;
  /** Adds consecutively numbered files to DCIM/Camera. */
  writePhotos(count: number): void;
}

export function createSampleFiles({ fakes }: SampleEnvironment): SampleFiles {
  let writeCount = 0;
  let photoNumber = 200;
  const createContent = (size: number): FileContent => generateContent(size, `${writeCount++}`);
  const files: SampleFiles = {
    getLocalPath: (path) => (path.startsWith('/') ? path : joinPath(PRIMARY_STORAGE_PATH, path)),
    writeLocalFile(path, size) {
      fakes.fileSystem.files.writeFile(files.getLocalPath(path), createContent(size));
    },
    writeRemoteFile(path, size) {
      fakes.driveStore.files.writeFile(path, createContent(size));
    },
    writePhotos(count) {
      for (let index = 0; index < count; index++) {
        photoNumber += 1;
        const name = `IMG_${String(photoNumber).padStart(4, '0')}.jpg`;
        files.writeLocalFile(`DCIM/Camera/${name}`, 2_800_000 + (photoNumber % 7) * 310_000);
      }
    },
  };
  return files;
}
