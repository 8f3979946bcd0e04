import { createServer } from 'node:http';

import { listenOnLoopback } from '../node/loopbackServer';

export async function assertPortFree(port: number, serverName: string): Promise<void> {
  const server = await listenOnLoopback(createServer(), port).catch((cause: unknown) => {
    throw new Error(`Port ${port} is in use. ${serverName} needs it.`, { cause });
  });
  await server.close();
}
