import { createServer } from 'node:http';

import { listenOnLoopback } from '@pairfold/dev/node/loopbackServer';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

/** Resolves with the URL of a loopback server that lasts for the current test. */
export async function startTestServer(handleRequest) {
  const server = await listenOnLoopback(createServer(handleRequest));
  runningServers.push(server);
  return server.url;
}
