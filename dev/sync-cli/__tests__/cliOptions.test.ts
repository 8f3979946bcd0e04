import { mkdir, symlink } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createTestDirectory } from '../../node/__tests__/testDirectory';
import { parseCliOptions } from '../cliOptions';

const REQUIRED_VALUES = {
  '--local-directory': '/missing/local/',
  '--remote-folder-id': 'id',
  '--sync-type': 'upload_only',
  '--state-directory': '/missing/state',
  '--drive-url': 'http://127.0.0.1:8710',
  '--access-token': 'token',
};

function buildArguments(values) {
  return Object.entries({ ...REQUIRED_VALUES, ...values })
    .filter(([, value]) => value !== undefined)
    .flat();
}

test('parses every option', () => {
  const cliArguments = buildArguments({ '--conflict-choice': 'keep_both' });

  expect(parseCliOptions([...cliArguments, '--confirm-deletions'])).toEqual({
    localDirectory: '/missing/local',
    remoteFolderId: 'id',
    syncType: 'upload_only',
    stateDirectory: '/missing/state',
    driveUrl: 'http://127.0.0.1:8710',
    accessToken: 'token',
    conflictChoice: 'keep_both',
    confirmDeletions: true,
  });
});

test.each(Object.keys(REQUIRED_VALUES))('names %s when it is missing', (name) => {
  expect(() => parseCliOptions(buildArguments({ [name]: undefined }))).toThrow(name);
});

test.each([
  ['--local-directory', ''],
  ['--sync-type', 'mirror'],
  ['--conflict-choice', 'newest'],
  ['--drive-url', 'localhost:8710'],
  ['--state-directory', '/missing/local/state'],
  ['--unknown', 'value'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => parseCliOptions(buildArguments({ [name]: value }))).toThrow(name);
});

test('accepts an ID and a token that start with a hyphen', () => {
  const cliArguments = buildArguments({ '--remote-folder-id': '-id', '--access-token': '--token' });

  expect(parseCliOptions(cliArguments)).toMatchObject({
    remoteFolderId: '-id',
    accessToken: '--token',
  });
});

test('resolves a symbolic link above a missing directory', async () => {
  const directory = await createTestDirectory();
  await mkdir(`${directory}/real`);
  await symlink('real', `${directory}/link`);

  const options = parseCliOptions(buildArguments({ '--local-directory': `${directory}/link/a` }));

  expect(options.localDirectory).toBe(`${directory}/real/a`);
});
