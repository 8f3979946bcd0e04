import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { joinPath } from '@pairfold/domain';
import Share from 'react-native-share';

import type { ShareSheet } from '../ports/shareSheet';
import { deviceFileSystem } from './files/deviceFileSystem';

export const deviceShareSheet: ShareSheet = {
  async shareTextFile(fileName, text) {
    // The file stays in the cache, because the receiving app reads it after the sheet closes.
    const path = joinPath(CachesDirectoryPath, fileName);
    await deviceFileSystem.writeText(path, text);
    await Share.open({ url: `file://${path}`, type: 'text/plain', failOnCancel: false });
  },
};
