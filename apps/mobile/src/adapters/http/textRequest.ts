import type { HttpRequest, HttpResponse } from '@pairfold/domain';

import { normalizeHeaders, runNativeRequest, type NativeRequest } from './nativeRequest';
import { createCancelledError, createNetworkError } from './networkErrors';

/** Limits the whole call. `SyncHttpClientFactory` sets the connect and idle timeouts. */
const CALL_TIMEOUT_MS = 120_000;

function parseHeaders(headerLines: string): Record<string, string> {
  const headers: Record<string, string> = {};
  for (const [, name = '', value = ''] of headerLines.matchAll(/^(.+?): (.*)$/gm)) {
    headers[name] = value;
  }
  return headers;
}

function startTextRequest(request: HttpRequest, bodyText: string): NativeRequest<HttpResponse> {
  // `fetch` has no timeout, and settles through a timer, which Android stops in the background.
  const xhr = new XMLHttpRequest();
  const result = new Promise<HttpResponse>((resolve, reject) => {
    xhr.onload = () => {
      const headers = parseHeaders(xhr.getAllResponseHeaders());
      resolve({ status: xhr.status, headers, bodyText: xhr.responseText });
    };
    // React Native puts the native error message in `responseText`.
    const rejectWithNativeError = (): void =>
      reject(createNetworkError(request.url, xhr.responseText));
    xhr.onerror = rejectWithNativeError;
    xhr.ontimeout = rejectWithNativeError;
    xhr.onabort = () => reject(createCancelledError(request.url));
  });

  xhr.open(request.method, request.url);
  xhr.timeout = CALL_TIMEOUT_MS;
  xhr.withCredentials = false;
  const headers = normalizeHeaders(request.headers);
  // React Native refuses any string body, even an empty one, that has no content type.
  if (bodyText !== '') {
    headers['content-type'] ??= 'text/plain; charset=utf-8';
  }
  for (const [name, value] of Object.entries(headers)) {
    xhr.setRequestHeader(name, value);
  }
  xhr.send(bodyText === '' ? null : bodyText);

  return { result, cancel: () => xhr.abort() };
}

export function sendTextRequest(request: HttpRequest, bodyText: string): Promise<HttpResponse> {
  return runNativeRequest(request, () => startTextRequest(request, bodyText));
}
