import type { HttpBodyPart, HttpRequest, HttpResponse } from '@pairfold/domain';
import { DeviceEventEmitter } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';

import { getErrorMessage } from '../errorMessage';
import {
  normalizeHeaders,
  PROGRESS_INTERVAL_MS,
  runNativeRequest,
  type NativeRequest,
} from './nativeRequest';
import { createNetworkError } from './networkErrors';
import { writeRequestBody } from './requestBodyFile';
import type { TransferCache } from './transferCache';

/** blob-util adds a listener for this download event to every request, and never removes it. */
const LEAKED_EVENT_NAME = 'ReactNativeBlobUtilProgress';

async function convertResponse(response: FetchBlobResponse): Promise<HttpResponse> {
  // The status and headers travel in an event, separately from the body.
  const { status, headers } = response.info() as Partial<HttpResponse>;
  if (status === undefined) {
    throw new Error('the response has no status');
  }
  return { status, headers: normalizeHeaders(headers), bodyText: String(await response.text()) };
}

function startUpload(request: HttpRequest, bodyPath: string): NativeRequest<HttpResponse> {
  const { method, url, headers, onProgress } = request;
  // `wrap` creates a missing path and sends it as an empty body, so it never gets a user's file.
  const task = BlobUtil.config({ followRedirect: false }).fetch(
    method,
    url,
    headers,
    BlobUtil.wrap(bodyPath),
  );
  if (onProgress) {
    void task.uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (sentBytes) =>
      onProgress(sentBytes),
    );
  }
  const result = task
    .then(convertResponse)
    .catch((error: unknown) => {
      throw createNetworkError(url, getErrorMessage(error));
    })
    .finally(() => DeviceEventEmitter.removeAllListeners(LEAKED_EVENT_NAME));
  return { result, cancel: () => void task.cancel() };
}

/** blob-util repeats a request once after any exception, so `request` must be safe to repeat. */
export function sendFileRequest(
  request: HttpRequest,
  parts: HttpBodyPart[],
  cache: TransferCache,
): Promise<HttpResponse> {
  return cache.runWithFile(async (bodyPath) => {
    await writeRequestBody(parts, bodyPath, cache);
    return runNativeRequest(request, () => startUpload(request, bodyPath));
  });
}
