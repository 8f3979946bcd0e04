import {
  CancelledError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '@pairfold/domain';
import { createBirpc, type BirpcReturn } from 'birpc';

import { CHANNEL_OPTIONS, type ClientFunctions, type ServerFunctions } from './bridgeProtocol';

export type BridgeServer = BirpcReturn<ServerFunctions, ClientFunctions>;

export interface BridgeClient {
  /** Also a `FileSystem`. */
  server: BridgeServer;
  httpClient: HttpClient;
}

/**
 * @param socket Must be open. After it closes no call settles, which stops the app as the end of
 * its process would.
 */
export function createBridgeClient(socket: WebSocket): BridgeClient {
  const progressListeners = new Map<number, HttpRequest['onProgress']>();
  let requestCount = 0;
  const server = createBirpc<ServerFunctions, ClientFunctions>(
    { reportProgress: (requestId, byteCount) => progressListeners.get(requestId)?.(byteCount) },
    {
      ...CHANNEL_OPTIONS,
      post: (data: string) => socket.send(data),
      on: (listener) => socket.addEventListener('message', ({ data }) => void listener(data)),
    },
  );

  async function runRequest(
    { signal, onProgress }: Pick<HttpRequest, 'signal' | 'onProgress'>,
    startRequest: (requestId: number) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const requestId = requestCount++;
    if (signal?.aborted) {
      throw new CancelledError(`Request ${requestId} was aborted before it was sent`);
    }
    const abortRequest = (): void => void server.abortRequest(requestId);
    progressListeners.set(requestId, onProgress);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await startRequest(requestId);
    } finally {
      signal?.removeEventListener('abort', abortRequest);
      progressListeners.delete(requestId);
    }
  }

  return {
    server,
    httpClient: {
      sendRequest: ({ signal, onProgress, ...request }) =>
        runRequest({ signal, onProgress }, (requestId) => server.sendRequest(requestId, request)),
      downloadFile: ({ signal, onProgress, ...request }) =>
        runRequest({ signal, onProgress }, (requestId) => server.downloadFile(requestId, request)),
    },
  };
}
