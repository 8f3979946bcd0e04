import type { ShareSheet } from '@pairfold/mobile/src/ports/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: { fileName: string; text: string }[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    shareTextFile(fileName, text) {
      sharedFiles.push({ fileName, text });
      return Promise.resolve();
    },
  };
}
