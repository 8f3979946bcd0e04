import * as RNFS from '@dr.pogodin/react-native-fs';
import type { HttpDownloadRequest, HttpResponse } from '@pairfold/domain';

import { getErrorMessage } from '../errorMessage';
import { createFileSystemError } from '../files/fileSystemErrors';
import {
  normalizeHeaders,
  PROGRESS_INTERVAL_MS,
  runNativeRequest,
  type NativeRequest,
} from './nativeRequest';
import { createCancelledError, createNetworkError } from './networkErrors';

// RNFS uses HttpURLConnection, to which the timeouts of `SyncHttpClientFactory` do not apply.
const CONNECT_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;

/** RNFS rejects with these when it cannot open or write the target file. */
const FILE_ERROR_PATTERN = /^(ENOENT:|(write|close) failed:)/;

export interface NativeDownloadRequest extends HttpDownloadRequest {
  /** Called before the body arrives, so also for a download that later rejects. */
  onStatus?: (status: number) => void;
}

function convertError(error: unknown, { url, targetPath }: HttpDownloadRequest): Error {
  const message = getErrorMessage(error);
  return FILE_ERROR_PATTERN.test(message)
    ? createFileSystemError(error, targetPath)
    : createNetworkError(url, message);
}

function startDownload(request: NativeDownloadRequest): NativeRequest<HttpResponse> {
  const { url, signal, onProgress } = request;
  let responseHead: HttpResponse | null = null;
  let rejectResult: (error: Error) => void;

  // `stopDownload` acts only after the next read, which on a stalled connection is the timeout.
  // It is safe to reject sooner once the response has begun: until then, the native thread could
  // still truncate a `targetPath` that the caller is using again.
  function rejectIfAborted(): void {
    if (signal?.aborted && responseHead !== null) {
      rejectResult(createCancelledError(url));
    }
  }

  const { jobId, promise } = RNFS.downloadFile({
    fromUrl: url,
    toFile: request.targetPath,
    // RNFS inflates a gzip response, after which byte offsets no longer match the file.
    headers: { ...request.headers, 'accept-encoding': 'identity' },
    connectionTimeout: CONNECT_TIMEOUT_MS,
    readTimeout: READ_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
    begin({ statusCode, headers }) {
      responseHead = { status: statusCode, headers: normalizeHeaders(headers), bodyText: '' };
      request.onStatus?.(statusCode);
      rejectIfAborted();
    },
  });

  async function readResponse(): Promise<HttpResponse> {
    try {
      const { statusCode, headers, body, bytesWritten } = await promise;
      if (bytesWritten > 0) {
        onProgress?.(bytesWritten);
      }
      // RNFS appends a line feed to an error body.
      const bodyText = body?.trimEnd() ?? '';
      return { status: statusCode, headers: normalizeHeaders(headers), bodyText };
    } catch (error) {
      // RNFS rejects when an error response has no body.
      if (responseHead !== null && responseHead.status >= 300) {
        return responseHead;
      }
      throw convertError(error, request);
    }
  }

  return {
    result: new Promise((resolve, reject) => {
      rejectResult = reject;
      readResponse().then(resolve, reject);
    }),
    cancel() {
      RNFS.stopDownload(jobId);
      rejectIfAborted();
    },
  };
}

/** Every 2xx body replaces `targetPath`, because RNFS cannot append. */
export function runNativeDownload(request: NativeDownloadRequest): Promise<HttpResponse> {
  return runNativeRequest(request, () => startDownload(request));
}
