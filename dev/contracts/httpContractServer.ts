import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import { listenOnLoopback, type LoopbackServer } from '../node/loopbackServer';

export const FILE_TEXT = '0123456789';

/** Long enough for the client to store the first half of a body before the connection drops. */
const DROP_DELAY_MS = 500;

function sendResponse(request: IncomingMessage, body: string, response: ServerResponse): void {
  const { method, url = '', headers } = request;
  const [, route, parameter] = url.split('/');
  switch (route) {
    case 'echo':
      response.writeHead(200, { 'Content-Type': 'application/json', 'X-Reply-Header': 'reply' });
      response.end(JSON.stringify({ method, headers, body }));
      break;
    case 'status':
      response.writeHead(Number(parameter), { 'Content-Type': 'text/plain', Range: 'bytes=0-4' });
      response.end(`status ${parameter}`);
      break;
    case 'gzip':
      if (headers['accept-encoding']?.includes('gzip')) {
        response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(FILE_TEXT));
      } else {
        response.end(FILE_TEXT);
      }
      break;
    case 'file':
      response.statusCode = headers.range ? 206 : 200;
      response.end(FILE_TEXT.slice(Number(/\d+/.exec(headers.range ?? '0'))));
      break;
    case 'truncated':
      response.writeHead(200, { 'Content-Length': FILE_TEXT.length * 2 }).write(FILE_TEXT);
      setTimeout(() => response.destroy(), DROP_DELAY_MS);
      break;
    case 'dropped':
      response.destroy();
      break;
    case 'stalled':
      break;
    default:
      response.writeHead(404).end();
  }
}

export interface HttpContractServer extends LoopbackServer {
  /** Resolves when the server has read its first request. */
  firstRequest: Promise<void>;
}

export async function startHttpContractServer(): Promise<HttpContractServer> {
  const server = createServer();
  const firstRequest = new Promise<void>((resolve) => {
    server.on('request', (request, response) => {
      const blocks: Buffer[] = [];
      request.on('data', (block: Buffer) => blocks.push(block));
      request.on('end', () => {
        sendResponse(request, Buffer.concat(blocks).toString(), response);
        resolve();
      });
    });
  });
  return { ...(await listenOnLoopback(server)), firstRequest };
}
