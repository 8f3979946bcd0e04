import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTestDirectory } from '../../node/__tests__/testDirectory';
import { startServerProcess } from '../serverProcess';

async function startScript(script) {
  const logPath = join(await createTestDirectory(), 'server.log');
  const options = { name: 'Server', nodeArguments: ['-e', script], readyText: 'ready', logPath };
  return { ...startServerProcess(options), logPath };
}

test('close waits for the shutdown of a ready server', async () => {
  const server = await startScript(`
    const timer = setInterval(() => {}, 1000);
    process.on('SIGTERM', () => { console.log('stopped'); clearInterval(timer); });
    console.log('ready');`);
  await server.ready;

  await server.close();

  expect(readFileSync(server.logPath, 'utf8')).toBe('ready\nstopped\n');
});

test("a failed start is reported in the server's own words", async () => {
  const server = await startScript(`console.error('Java is missing.'); process.exitCode = 1;`);

  expect(await server.exited).toBe('Java is missing.');
});

test('a killed server is reported by name, with its log', async () => {
  const server = await startScript(`process.kill(process.pid, 'SIGKILL')`);

  expect(await server.exited).toBe(`Server ended with SIGKILL. See ${server.logPath}.`);
});
