import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { decode } from 'jpeg-js';
import { expect, test } from 'vitest';

import { createTestDirectory } from '../../node/__tests__/testDirectory';
import { seedDeviceStorage } from '../seedDeviceStorage';

const PHOTO_PATH = 'device-storage/DCIM/Camera/IMG_0001.jpg';

test('a new data directory gets photos that decode as JPEG', async () => {
  const dataDirectory = await createTestDirectory();

  seedDeviceStorage(dataDirectory);

  const { width, height } = decode(readFileSync(join(dataDirectory, PHOTO_PATH)));
  expect({ width, height }).toEqual({ width: 1200, height: 900 });
});

test('a restart does not restore a deleted sample file', async () => {
  const dataDirectory = await createTestDirectory();
  seedDeviceStorage(dataDirectory);
  rmSync(join(dataDirectory, PHOTO_PATH));

  seedDeviceStorage(dataDirectory);

  expect(existsSync(join(dataDirectory, PHOTO_PATH))).toBe(false);
});
