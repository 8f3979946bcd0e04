import { randomBytes, randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { isAlwaysExcluded } from '@pairfold/sync-engine';
import { expect, test } from 'vitest';

import { createCliFixture } from './cliFixture';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 30;
const TEST_TIMEOUT_MS = 600_000;
const OPTIONS = { syncType: 'two_way_upload' };
const SIDES = ['local', 'remote'];

/** Every size is transferred resumably, and the last takes two chunks. */
const LARGE_FILE_SIZES = [5_100_000, 5_200_000, 5_300_000, 5_400_000, 17_000_000];

/** Each side changes the directory that bears its name, and both edit `conflict.txt`. */
function applyMixedChanges(fixture, side, roundIndex) {
  const files = fixture[side];
  for (const name of ['a', 'b', 'nested/c']) {
    files.writeFile(`${side}/new-${roundIndex}/${name}`, randomBytes(20_000));
  }
  files.writeFile(`${side}/single-${roundIndex}`, randomBytes(100));
  files.writeFile(`${side}/edited`, randomBytes(1000 + roundIndex));
  files.writeFile(
    `${side}/large`,
    randomBytes(LARGE_FILE_SIZES[roundIndex % LARGE_FILE_SIZES.length]),
  );
  files.writeFile('conflict.txt', randomBytes(1000 + roundIndex));
  if (roundIndex >= 1) {
    const movedDirectory = `${side}/moved-${roundIndex}`;
    files.movePath(`${side}/new-${roundIndex - 1}`, movedDirectory);
    files.movePath(
      `${side}/single-${roundIndex - 1}`,
      `${side}/new-${roundIndex}/single-${roundIndex}`,
    );
  }
  if (roundIndex >= 2) {
    files[side === 'local' ? 'removePath' : 'trashPath'](`${side}/moved-${roundIndex - 1}`);
  }
}

function getExpectedMd5s({ local, remote }) {
  const isRemotePath = ([path]) => path.startsWith('remote/');
  const md5s = Object.fromEntries([
    ...Object.entries(local).filter((entry) => !isRemotePath(entry)),
    ...Object.entries(remote).filter(isRemotePath),
  ]);
  return { local: md5s, remote: md5s };
}

/** Kills the CLI shortly after the server has received `requestCount` of its requests. */
async function runUntilKilled({ server, startCli }, requestCount) {
  const { child, result } = startCli(OPTIONS);
  let remainingCount = requestCount;
  function countRequest() {
    remainingCount -= 1;
    if (remainingCount === 0) {
      setTimeout(() => child.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS));
    }
  }
  server.httpServer.on('request', countRequest);
  const { exitCode } = await result;
  server.httpServer.off('request', countRequest);
  return exitCode === null;
}

function expectOnlyCompleteVersions(md5s, initialMd5s) {
  for (const [path, md5] of SIDES.flatMap((side) => Object.entries(md5s[side]))) {
    if (!isAlwaysExcluded(`/${path}`)) {
      expect(
        SIDES.map((side) => initialMd5s[side][path]),
        path,
      ).toContain(md5);
    }
  }
}

test(
  `converges after each of ${KILL_COUNT} SIGKILLs during a mixed workload`,
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const fixture = await createCliFixture();
    const { server, local, remote, runCli, readMd5s, readTrashMd5s } = fixture;
    let roundIndex = 0;
    function startRound() {
      SIDES.forEach((side) => applyMixedChanges(fixture, side, roundIndex));
      roundIndex += 1;
      server.counters.requestCount = 0;
      return readMd5s();
    }
    // The third round is the first with every kind of change, and gives the length of a round.
    while (roundIndex < 3) {
      startRound();
      expect(await runCli(OPTIONS)).toMatchObject({ exitCode: 0 });
    }
    const requestsPerRound = server.counters.requestCount;

    for (let killCount = 0; killCount < KILL_COUNT;) {
      const initialMd5s = startRound();
      const expectedMd5s = getExpectedMd5s(initialMd5s);

      const isKilled = await runUntilKilled(fixture, 1 + randomInt(requestsPerRound));
      const interruptedMd5s = readMd5s();
      const recovery = await runCli(OPTIONS);

      expectOnlyCompleteVersions(interruptedMd5s, initialMd5s);
      expect(recovery).toMatchObject({ exitCode: 0, run: { result: 'success', failed: 0 } });
      expect(readMd5s()).toEqual(expectedMd5s);
      expect(local.listDirectories()).toEqual(remote.listDirectories(''));
      expect(readTrashMd5s()).toContain(initialMd5s.remote['conflict.txt']);
      // Only a kill that left work undone counts.
      killCount += isKilled && !isDeepStrictEqual(interruptedMd5s, expectedMd5s) ? 1 : 0;
    }

    expect((await runCli(OPTIONS)).run).toMatchObject({
      uploaded: 0,
      downloaded: 0,
      deleted: 0,
      moved: 0,
    });
  },
);
