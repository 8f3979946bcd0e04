import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback } from '../../node/loopbackServer';
import { assertPortFree } from '../assertPortFree';

test('a busy port is named, with the server that needs it', async () => {
  const server = await listenOnLoopback(createServer());
  onTestFinished(server.close);
  const port = Number(new URL(server.url).port);

  await expect(assertPortFree(port, 'Metro')).rejects.toThrow(
    `Port ${port} is in use. Metro needs it.`,
  );
});
