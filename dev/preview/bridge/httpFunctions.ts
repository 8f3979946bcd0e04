import type { HttpClient, HttpRequest, HttpResponse } from '@pairfold/domain';

import type { ClientFunctions, HttpFunctions } from './bridgeProtocol';

/** The server end of one page's `HttpClient`. */
export function createHttpFunctions(
  httpClient: HttpClient,
  reportProgress: ClientFunctions['reportProgress'],
): { httpFunctions: HttpFunctions; abortAllRequests: () => void } {
  const controllersByRequestId = new Map<number, AbortController>();

  async function runRequest(
    requestId: number,
    startRequest: (options: Pick<HttpRequest, 'signal' | 'onProgress'>) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const controller = new AbortController();
    controllersByRequestId.set(requestId, controller);
    try {
      return await startRequest({
        signal: controller.signal,
        onProgress: (byteCount) => reportProgress(requestId, byteCount),
      });
    } finally {
      controllersByRequestId.delete(requestId);
    }
  }

  return {
    httpFunctions: {
      sendRequest: (requestId, request) =>
        runRequest(requestId, (options) => httpClient.sendRequest({ ...request, ...options })),
      downloadFile: (requestId, request) =>
        runRequest(requestId, (options) => httpClient.downloadFile({ ...request, ...options })),
      abortRequest: (requestId) => controllersByRequestId.get(requestId)?.abort(),
    },
    abortAllRequests: () => controllersByRequestId.forEach((controller) => controller.abort()),
  };
}
