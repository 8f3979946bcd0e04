import { RateLimitError, TransientError, type HttpResponse } from '@pairfold/domain';

import type { DriveApi } from './driveApi';
import { createResponseError, isHandleRejected } from './responseErrors';
import {
  buildChunkRequest,
  buildSessionRequest,
  buildStatusRequest,
  type UploadTarget,
} from './uploadRequests';

const RESUME_INCOMPLETE = 308;

/** Consecutive responses without progress, after which the caller's backoff takes over. */
const MAX_STALL_COUNT = 3;

export interface UploadSource {
  localPath: string;
  size: number;
  chunkSize: number;
  onProgress?: (byteCount: number) => void;
}

/** `Range: bytes=0-N` means N + 1 accepted bytes, and no header means none. */
function getAcceptedBytes({ headers }: HttpResponse): number {
  return Number(/-(\d+)$/.exec(headers.range ?? '')?.[1] ?? -1) + 1;
}

/** Sends the rest of the file from `startOffset`. Resolves with the first response that is not 308. */
async function sendChunks(
  api: DriveApi,
  uploadUri: string,
  startOffset: number,
  { onBeforeChunk, signal }: UploadTarget,
  { localPath, size, chunkSize, onProgress }: UploadSource,
): Promise<HttpResponse> {
  let offset = startOffset;
  let highestOffset = startOffset;
  let stallCount = 0;
  while (offset < size && stallCount < MAX_STALL_COUNT) {
    const length = Math.min(chunkSize, size - offset);
    const chunk = { type: 'file', path: localPath, offset, length } as const;
    onProgress?.(offset);
    await onBeforeChunk?.(offset, offset + length === size);
    const response = await api.sendRequest({
      ...buildChunkRequest(uploadUri, chunk, size),
      signal,
      onProgress: (byteCount) => onProgress?.(chunk.offset + Math.min(byteCount, length)),
    });
    // A 401 has survived a token refresh, so it may concern only the session. A retry finds out.
    if (isHandleRejected(response) || response.status === 401) {
      throw new TransientError(`Drive rejected the upload URI with status ${response.status}`);
    }
    if (response.status !== RESUME_INCOMPLETE) {
      return response;
    }
    offset = getAcceptedBytes(response);
    if (offset > highestOffset) {
      highestOffset = offset;
      stallCount = 0;
    } else if (offset <= chunk.offset) {
      stallCount += 1;
    }
  }
  throw new TransientError(`The upload of ${localPath} stalled at offset ${offset} of ${size}`);
}

/** Resolves with null when `uploadUri` can no longer be used. */
async function resumeSession(
  api: DriveApi,
  uploadUri: string,
  target: UploadTarget,
  source: UploadSource,
): Promise<HttpResponse | null> {
  const { signal } = target;
  const response = await api.sendRequest({ ...buildStatusRequest(uploadUri, source.size), signal });
  if (response.status === RESUME_INCOMPLETE) {
    return sendChunks(api, uploadUri, getAcceptedBytes(response), target, source);
  }
  // A session can repeat an old refusal, such as a full drive. A new one reports the current state.
  const isClientError = response.status >= 400 && response.status < 500;
  return isClientError && !(createResponseError(response) instanceof RateLimitError)
    ? null
    : response;
}

async function startSession(
  api: DriveApi,
  target: UploadTarget,
  source: UploadSource,
): Promise<HttpResponse> {
  const sessionResponse = await api.sendRequest(buildSessionRequest(api, target, source.size));
  const uploadUri = sessionResponse.headers.location;
  if (sessionResponse.status >= 300 || !uploadUri) {
    return sessionResponse;
  }
  await target.onUploadUri?.(uploadUri);
  return sendChunks(api, uploadUri, 0, target, source);
}

/** Resolves with the response that ended the upload: the file, or an error to be classified. */
export async function sendResumableUpload(
  api: DriveApi,
  target: UploadTarget,
  source: UploadSource,
): Promise<HttpResponse> {
  const { uploadUri } = target;
  // The URI comes from stored state, and the access token must go to no other host.
  const isResumable = uploadUri !== undefined && api.isDriveUrl(uploadUri);
  const response = isResumable ? await resumeSession(api, uploadUri, target, source) : null;
  return response ?? startSession(api, target, source);
}
