import { randomBytes } from 'node:crypto';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createTestDirectory } from '../../node/__tests__/testDirectory';
import { createServerFixture } from './serverFixture';

async function createPersistedFixture() {
  const dataDirectory = await createTestDirectory();
  const fixture = await createServerFixture({ dataDirectory });
  async function restartServer() {
    await fixture.server.close();
    return createServerFixture({ dataDirectory });
  }
  return { ...fixture, dataDirectory, restartServer };
}

test.each([0, 100, 6_000_000])('an upload of %i bytes survives a restart', async (size) => {
  const { store, restartServer } = await createPersistedFixture();
  const directory = await createTestDirectory();
  const bytes = randomBytes(size);
  await writeFile(`${directory}/source`, bytes);
  const { id } = await store.upload('root', 'a', `${directory}/source`);

  await (await restartServer()).store.download(id, `${directory}/copy`);

  expect(bytes.equals(await readFile(`${directory}/copy`))).toBe(true);
});

test('a file written to the model survives a restart, without its replaced content', async () => {
  const { files, server, dataDirectory, restartServer } = await createPersistedFixture();
  files.writeFile('a', 'replaced');
  server.getDrive().flushState();
  const { md5 } = files.writeFile('a', 'current');

  expect((await restartServer()).files.readTexts('')).toEqual({ a: 'current' });
  expect(await readdir(`${dataDirectory}/drive-default/contents`)).toEqual([md5]);
});

test('a change cursor survives a restart', async () => {
  const { store, files, restartServer } = await createPersistedFixture();
  const { cursor } = await store.listChanges(null);
  const file = files.writeFile('a', '');

  const { changes } = await (await restartServer()).store.listChanges(cursor);

  expect(changes).toEqual([{ fileId: file.id, file }]);
});

test('an ID is not generated again after a restart', async () => {
  const { store, restartServer } = await createPersistedFixture();
  const ids = await store.generateIds(1);

  expect(await (await restartServer()).store.generateIds(1)).not.toEqual(ids);
});

test('loads a data directory of version 1', async () => {
  const dataDirectory = await createTestDirectory();
  await cp(new URL('../__fixtures__/version-1', import.meta.url), dataDirectory, {
    recursive: true,
  });

  const { files } = await createServerFixture({ dataDirectory });

  expect(files.readTexts('')).toEqual({ 'a.txt': 'abc' });
});
