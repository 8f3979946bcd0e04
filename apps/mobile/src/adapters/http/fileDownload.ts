import type { HttpDownloadRequest, HttpResponse } from '@pairfold/domain';

import { deviceFileSystem, flushFile } from '../files/deviceFileSystem';
import { appendFile } from '../files/fileRanges';
import { runNativeDownload } from './nativeDownload';
import { normalizeHeaders } from './nativeRequest';
import { createNetworkError } from './networkErrors';
import type { TransferCache } from './transferCache';

/** Bounds the extra disk space of a resumed download, and the progress that a kill discards. */
export const SEGMENT_BYTES = 32 * 1024 * 1024;

interface SegmentResult {
  response: HttpResponse;
  appendedBytes: number;
}

/** Downloads to `segmentPath`, and transfers what arrived to `targetPath`. */
async function downloadSegment(
  request: HttpDownloadRequest,
  segmentPath: string,
): Promise<SegmentResult> {
  let status: number | null = null;

  async function saveSegment(): Promise<number> {
    // The file exists only once a 2xx response has begun.
    if ((await deviceFileSystem.getStat(segmentPath)) === null) {
      return 0;
    }
    if (status === 206) {
      return appendFile(segmentPath, request.targetPath);
    }
    await deviceFileSystem.movePath(segmentPath, request.targetPath);
    return 0;
  }

  const response = await runNativeDownload({
    ...request,
    targetPath: segmentPath,
    onStatus(responseStatus) {
      status = responseStatus;
    },
  }).catch(async (error: unknown) => {
    await saveSegment();
    throw error;
  });
  return { response, appendedBytes: await saveSegment() };
}

async function downloadRange(
  request: HttpDownloadRequest,
  { firstOffset, lastOffset }: { firstOffset: number; lastOffset: number },
  cache: TransferCache,
): Promise<HttpResponse> {
  for (let offset = firstOffset; ; offset += SEGMENT_BYTES) {
    const segmentLastOffset = Math.min(offset + SEGMENT_BYTES - 1, lastOffset);
    const segmentRequest: HttpDownloadRequest = {
      ...request,
      headers: { ...request.headers, range: `bytes=${offset}-${segmentLastOffset}` },
      onProgress: (byteCount) => request.onProgress?.(offset - firstOffset + byteCount),
    };
    const { response, appendedBytes } = await cache.runWithFile((segmentPath) =>
      downloadSegment(segmentRequest, segmentPath),
    );

    // An error response tells the caller that `targetPath` is unchanged, which is no longer true.
    if (response.status >= 300 && offset > firstOffset) {
      throw createNetworkError(request.url, `status ${response.status} at offset ${offset}`);
    }
    const fileSize = Number(response.headers['content-range']?.split('/')[1]);
    const hasNextSegment = segmentLastOffset < Math.min(lastOffset, fileSize - 1);
    if (appendedBytes !== SEGMENT_BYTES || !hasNextSegment) {
      return response;
    }
  }
}

function downloadContent(
  request: HttpDownloadRequest,
  cache: TransferCache,
): Promise<HttpResponse> {
  const headers = normalizeHeaders(request.headers);
  const range = /^bytes=(\d+)-(\d+)?$/.exec(headers.range ?? '');
  if (range === null) {
    return runNativeDownload(request);
  }
  const offsets = { firstOffset: Number(range[1]), lastOffset: Number(range[2] ?? Infinity) };
  return downloadRange({ ...request, headers }, offsets, cache);
}

export async function downloadFile(
  request: HttpDownloadRequest,
  cache: TransferCache,
): Promise<HttpResponse> {
  const response = await downloadContent(request, cache);
  if (response.status < 300) {
    await flushFile(request.targetPath);
  }
  return response;
}
