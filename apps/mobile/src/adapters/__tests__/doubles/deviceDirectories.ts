import fs from 'node:fs';
import { tmpdir } from 'node:os';

const rootDirectory = fs.mkdtempSync(`${fs.realpathSync(tmpdir())}/pairfold-device-`);

export const appDirectory = `${rootDirectory}/files`;
export const cacheDirectory = `${rootDirectory}/cache`;
export const storageDirectory = `${rootDirectory}/storage`;

beforeEach(() => {
  for (const directory of [appDirectory, cacheDirectory, storageDirectory]) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.mkdirSync(directory);
  }
});

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));
