import './doubles/installNativeDoubles';

import fs from 'node:fs';

import { deviceShareSheet } from '../deviceShareSheet';
import { cacheDirectory } from './doubles/deviceDirectories';
import { share } from './doubles/systemModules';

test('offers the text as a cache file, and resolves when the sheet is dismissed', async () => {
  const path = `${cacheDirectory}/report.txt`;

  await deviceShareSheet.shareTextFile('report.txt', 'content');

  expect(share.open.mock.lastCall[0].url).toBe(`file://${path}`);
  expect(fs.readFileSync(path, 'utf8')).toBe('content');
});
