import {
  RESUMABLE_THRESHOLD_BYTES,
  type DownloadOptions,
  type DriveFile,
  type HttpResponse,
} from '@pairfold/domain';

import { getFilePath, type DriveApi } from './driveApi';
import { getMeta, resolveWrittenFile } from './metadata';
import { assertSuccess } from './responseErrors';
import { sendResumableUpload, type UploadSource } from './resumableUpload';
import { buildMultipartRequest, type UploadTarget } from './uploadRequests';

const RANGE_NOT_SATISFIABLE = 416;

function sendMultipartUpload(
  api: DriveApi,
  target: UploadTarget,
  { localPath, size, onProgress }: UploadSource,
): Promise<HttpResponse> {
  return api.sendRequest({
    ...buildMultipartRequest(api, target, {
      type: 'file',
      path: localPath,
      offset: 0,
      length: size,
    }),
    onProgress: (byteCount) => onProgress?.(Math.min(byteCount, size)),
  });
}

export async function uploadFile(
  api: DriveApi,
  target: UploadTarget,
  source: UploadSource,
): Promise<DriveFile> {
  const sendUpload =
    source.size > RESUMABLE_THRESHOLD_BYTES ? sendResumableUpload : sendMultipartUpload;
  const file = await resolveWrittenFile(api, await sendUpload(api, target, source), target);
  source.onProgress?.(source.size);
  return file;
}

export function buildContentUrl(api: DriveApi, fileId: string): string {
  return api.buildUrl(getFilePath(fileId), { alt: 'media' });
}

export async function downloadFile(
  api: DriveApi,
  fileId: string,
  localPath: string,
  { resumeOffset = 0, onProgress, signal }: DownloadOptions = {},
): Promise<void> {
  const response = await api.downloadFile({
    url: buildContentUrl(api, fileId),
    headers: resumeOffset > 0 ? { Range: `bytes=${resumeOffset}-` } : {},
    targetPath: localPath,
    signal,
    onProgress: (byteCount) => onProgress?.(resumeOffset + byteCount),
  });
  if (response.status !== RANGE_NOT_SATISFIABLE || resumeOffset === 0) {
    return assertSuccess(response);
  }
  // Either the partial file is already complete, or the drive file has become shorter than it.
  const { size } = await getMeta(api, fileId, { signal });
  if (size !== resumeOffset) {
    await downloadFile(api, fileId, localPath, { onProgress, signal });
  }
}
