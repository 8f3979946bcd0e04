import { createServerFixture } from '../../drive-server/__tests__/serverFixture';
import { createTestDirectory } from '../../node/__tests__/testDirectory';
import { startProcess } from '../../node/childProcess';
import { DiskFiles } from '../../node/diskFiles';
import { buildCliCommand } from '../cliCommand';

/** A real directory, paired with the whole drive of a local server. */
export async function createCliFixture(serverOptions) {
  const directory = await createTestDirectory();
  const { server, files: remote } = await createServerFixture(serverOptions);
  const local = new DiskFiles(`${directory}/local`);
  const defaultOptions = {
    localDirectory: local.directory,
    remoteFolderId: remote.getFile('').id,
    syncType: 'two_way_confirm',
    stateDirectory: `${directory}/state`,
    driveUrl: server.url,
    accessToken: 'token',
  };

  const startCli = (options) => startProcess(buildCliCommand({ ...defaultOptions, ...options }));

  async function runCli(options) {
    const { exitCode, stdout, stderr } = await startCli(options).result;
    const lastLine = stdout.trim().split('\n').at(-1);
    return { exitCode, stderr, run: lastLine ? JSON.parse(lastLine) : null };
  }

  return {
    directory,
    server,
    local,
    remote,
    startCli,
    runCli,
    readMd5s: () => ({ local: local.readMd5s(), remote: remote.readMd5s('') }),
    readTrashMd5s: () => Object.values(new DiskFiles(`${directory}/state/trash`).readMd5s()),
  };
}
