import { symlink } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { defineFileSystemContract } from '../../contracts/fileSystemContract';
import { createNodeFileSystem } from '../nodeFileSystem';
import { createTestDirectory } from './testDirectory';

const fileSystem = createNodeFileSystem();

defineFileSystemContract({ test, expect }, async () => ({
  fileSystem,
  directory: await createTestDirectory(),
}));

test.each(['.', 'missing'])('a symbolic link to "%s" is special', async (target) => {
  const directory = await createTestDirectory();
  await symlink(target, `${directory}/link`);

  expect(await fileSystem.getStat(`${directory}/link`)).toMatchObject({ type: 'special' });
  expect(await fileSystem.readDirectory(directory)).toMatchObject([{ type: 'special' }]);
});

test('a modified time reads back to the millisecond', async () => {
  const path = `${await createTestDirectory()}/a`;
  await fileSystem.writeText(path, '');

  await fileSystem.setModifiedTime(path, 1_589_711_402_123);

  expect(await fileSystem.getStat(path)).toMatchObject({ modifiedAt: 1_589_711_402_123 });
});
