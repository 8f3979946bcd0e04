import { appendFileSync, closeSync, openSync } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import {
  CancelledError,
  FileSystemError,
  OfflineError,
  TransientError,
  type HttpClient,
  type HttpDownloadRequest,
  type HttpRequest,
  type HttpResponse,
} from '@pairfold/domain';

import { getErrno, translateErrors } from './fileSystemErrors';
import { getBodyLength, readBodyParts } from './requestBody';

const OFFLINE_ERRNOS = ['EAI_AGAIN', 'ECONNREFUSED', 'EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND'];

export interface NodeHttpClientOptions {
  /** The longest time without a byte in either direction. Defaults to 60 s. */
  timeoutMs?: number;
}

function toRequestError(error: unknown, { method, url, signal }: HttpRequest): Error {
  if (error instanceof FileSystemError) {
    return error;
  }
  // The query of an upload URI authorizes writes, so it stays out of messages.
  const message = `${method} ${url.split('?')[0]} failed: ${(error as Error).message}`;
  if (signal?.aborted) {
    return new CancelledError(message);
  }
  return OFFLINE_ERRNOS.includes(getErrno(error))
    ? new OfflineError(message)
    : new TransientError(message);
}

async function readBodyText(response: IncomingMessage): Promise<string> {
  const body = Buffer.concat((await response.toArray()) as Buffer[]);
  const isCompressed = response.headers['content-encoding'] === 'gzip' && body.length > 0;
  return (isCompressed ? gunzipSync(body) : body).toString();
}

async function saveBody(
  response: IncomingMessage,
  { targetPath, onProgress }: HttpDownloadRequest,
): Promise<void> {
  const flags = response.statusCode === 206 ? 'a' : 'w';
  const descriptor = translateErrors(() => openSync(targetPath, flags));
  try {
    let byteCount = 0;
    for await (const block of response as AsyncIterable<Buffer>) {
      translateErrors(() => appendFileSync(descriptor, block));
      byteCount += block.length;
      onProgress?.(byteCount);
    }
  } finally {
    closeSync(descriptor);
  }
}

/** An `HttpClient` with persistent connections, which streams file bodies in both directions. */
export function createNodeHttpClient({
  timeoutMs = 60_000,
}: NodeHttpClientOptions = {}): HttpClient {
  const httpAgent = new http.Agent({ keepAlive: true, timeout: timeoutMs });
  const httpsAgent = new https.Agent({ keepAlive: true, timeout: timeoutMs });

  async function performRequest(
    request: HttpRequest,
    acceptedEncoding: 'gzip' | 'identity',
    consumeBody: (response: IncomingMessage) => Promise<string>,
  ): Promise<HttpResponse> {
    const { url, method, body = [], signal } = request;
    if (signal?.aborted) {
      throw toRequestError(new Error('Aborted'), request);
    }
    const headers = {
      'Accept-Encoding': acceptedEncoding,
      ...(method !== 'GET' && { 'Content-Length': getBodyLength(body) }),
      ...request.headers,
    };
    const outgoing = url.startsWith('https:')
      ? https.request(url, { method, headers, agent: httpsAgent, timeout: timeoutMs })
      : http.request(url, { method, headers, agent: httpAgent, timeout: timeoutMs });
    const abortRequest = (): void => void outgoing.destroy(new Error('Aborted'));
    const bodyStream = Readable.from(readBodyParts(body, request.onProgress));
    signal?.addEventListener('abort', abortRequest);
    outgoing.setTimeout(timeoutMs, () => outgoing.destroy(new Error(`Idle for ${timeoutMs} ms`)));
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        outgoing.on('response', resolve).on('error', reject);
        bodyStream.on('error', reject).pipe(outgoing);
      });
      return {
        status: response.statusCode ?? 0,
        headers: Object.fromEntries(
          Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
        ),
        bodyText: await consumeBody(response),
      };
    } catch (error) {
      outgoing.destroy();
      throw toRequestError(error, request);
    } finally {
      signal?.removeEventListener('abort', abortRequest);
      bodyStream.destroy();
      // A server can answer before it has read the body, which leaves the connection unusable.
      if (!outgoing.writableEnded) {
        outgoing.destroy();
      }
    }
  }

  return {
    sendRequest: (request) => performRequest(request, 'gzip', readBodyText),
    downloadFile: (request) =>
      performRequest({ ...request, method: 'GET' }, 'identity', async (response) => {
        if (response.statusCode !== 200 && response.statusCode !== 206) {
          return readBodyText(response);
        }
        await saveBody(response, request);
        return '';
      }),
  };
}
