import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { computeMd5, DiskFiles } from '../../node/diskFiles';
import { createCliFixture } from './cliFixture';

const SIX_PATHS = ['a', 'b', 'c', 'd', 'e', 'f'];

async function createSyncedFixture(paths, options) {
  const fixture = await createCliFixture();
  paths.forEach((path) => fixture.local.writeFile(path, `content of ${path}`));
  expect(await fixture.runCli(options)).toMatchObject({ exitCode: 0 });
  return fixture;
}

function getSortedValues(md5s) {
  return Object.values(md5s).sort();
}

test.each([
  ['upload_only', 'local', { uploaded: 4, downloaded: 0 }],
  ['download_only', 'remote', { uploaded: 0, downloaded: 4 }],
])('%s transfers nested directories and a 50 MB file', async (syncType, side, expectedCounts) => {
  const fixture = await createCliFixture();
  fixture[side].writeFile('empty.txt', '');
  fixture[side].writeFile('notes/café 照片.md', 'text');
  fixture[side].writeFile('media/2026/photo.jpg', randomBytes(3_000_000));
  fixture[side].writeFile('media/2026/06/video.mp4', randomBytes(50_000_000));
  const expected = fixture.readMd5s()[side];

  const result = await fixture.runCli({ syncType });

  expect(result).toMatchObject({ exitCode: 0, run: { result: 'success', ...expectedCounts } });
  expect(fixture.readMd5s()).toEqual({ local: expected, remote: expected });
});

test('a run without changes transfers nothing', async () => {
  const { runCli } = await createSyncedFixture(SIX_PATHS);

  expect(await runCli()).toMatchObject({ exitCode: 0, run: { uploaded: 0, downloaded: 0 } });
});

test.each([
  [undefined, 1, ['local'], ['remote']],
  ['skip', 1, ['local'], ['remote']],
  ['keep_local', 0, ['local'], ['local']],
  ['keep_remote', 0, ['remote'], ['remote']],
  ['keep_both', 0, ['local', 'remote'], ['local', 'remote']],
])(
  '--conflict-choice %s exits with %i, and leaves %j locally and %j on the drive',
  async (conflictChoice, exitCode, localTexts, remoteTexts) => {
    const { local, remote, runCli, readMd5s } = await createSyncedFixture(['a.txt']);
    local.writeFile('a.txt', 'local');
    remote.writeFile('a.txt', 'remote');

    expect(await runCli({ conflictChoice })).toMatchObject({ exitCode });

    expect(getSortedValues(readMd5s().local)).toEqual(localTexts.map(computeMd5).sort());
    expect(getSortedValues(readMd5s().remote)).toEqual(remoteTexts.map(computeMd5).sort());
  },
);

test('mass deletions are held without --confirm-deletions', async () => {
  const { local, remote, runCli } = await createSyncedFixture(SIX_PATHS);
  SIX_PATHS.forEach((path) => remote.trashPath(path));

  expect(await runCli()).toMatchObject({ exitCode: 1, run: { result: 'partial', deleted: 0 } });
  expect(Object.keys(local.readMd5s()).sort()).toEqual(SIX_PATHS);
});

test('--confirm-deletions moves the files to the trash in the state directory', async () => {
  const { local, remote, runCli, readTrashMd5s } = await createSyncedFixture(SIX_PATHS);
  const deletedMd5s = Object.values(local.readMd5s());
  SIX_PATHS.forEach((path) => remote.trashPath(path));

  const result = await runCli({ confirmDeletions: true });

  expect(result).toMatchObject({ exitCode: 0, run: { deleted: 6 } });
  expect(local.readMd5s()).toEqual({});
  expect(readTrashMd5s()).toEqual(expect.arrayContaining(deletedMd5s));
});

test('another --local-directory is an edit of the pair, which deletes nothing', async () => {
  const { directory, local, runCli } = await createSyncedFixture(['a', 'b']);
  const otherLocal = new DiskFiles(`${directory}/other`);

  await runCli({ localDirectory: otherLocal.directory });

  expect(otherLocal.readMd5s()).toEqual(local.readMd5s());
});

test('a change of --sync-type from one-way to two-way deletes nothing', async () => {
  const { local, runCli } = await createSyncedFixture(['a', 'b'], { syncType: 'upload_only' });
  local.removePath('a');
  await runCli({ syncType: 'disabled' });

  expect(await runCli()).toMatchObject({ exitCode: 0, run: { downloaded: 1, deleted: 0 } });
});

test.each([
  [{ localDirectory: '/missing/local' }, 'local_root_inaccessible'],
  [{ remoteFolderId: 'unknown' }, 'remote_root_missing'],
  [{ accessToken: 'invalid' }, 'unauthorized'],
])('%j fails the run with %s', async (options, errorCode) => {
  const { runCli } = await createCliFixture({
    resolveAccountId: (token) => (token === 'invalid' ? null : 'default'),
  });

  expect(await runCli(options)).toMatchObject({
    exitCode: 1,
    run: { result: 'failed', errorCode },
  });
});

test('an invalid argument prints the cause and the usage', async () => {
  const { runCli } = await createCliFixture();

  const { exitCode, stderr } = await runCli({ syncType: 'mirror' });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^--sync-type is "mirror", expected one of .*\n\nUsage:/);
});
