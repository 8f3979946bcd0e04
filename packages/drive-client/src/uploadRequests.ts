import type { HttpBodyPart, HttpRequest, UploadOptions } from '@pairfold/domain';

import { encodeJsonBody, FILES_PATH, getFilePath, type DriveApi } from './driveApi';
import { FILE_FIELDS } from './fileResource';

/** Drive detects the real MIME type itself, because the metadata names none. */
const CONTENT_TYPE = 'application/octet-stream';

export interface UploadTarget extends UploadOptions {
  parentId: string;
  name: string;
}

function buildEndpoint(
  api: DriveApi,
  { existingFileId, signal }: UploadTarget,
  uploadType: 'multipart' | 'resumable',
): HttpRequest {
  const path = existingFileId ? getFilePath(existingFileId) : FILES_PATH;
  const url = api.buildUrl(`/upload${path}`, { uploadType, fields: FILE_FIELDS });
  return { method: existingFileId ? 'PATCH' : 'POST', url, signal };
}

function buildMetadata(target: UploadTarget): object {
  const { existingFileId, generatedId, name, parentId, modifiedTime } = target;
  return {
    // Drive refuses an update whose body has `id` or `parents`.
    ...(!existingFileId && { id: generatedId, name, parents: [parentId] }),
    ...(modifiedTime !== undefined && { modifiedTime: new Date(modifiedTime).toISOString() }),
  };
}

/** Random, so that no file contains it. */
function generateBoundary(): string {
  const randomParts = Array.from({ length: 3 }, () => Math.random().toString(36).slice(2));
  return `pairfold-${randomParts.join('')}`;
}

/** One request with the metadata and the whole content. */
export function buildMultipartRequest(
  api: DriveApi,
  target: UploadTarget,
  content: HttpBodyPart,
): HttpRequest {
  const boundary = generateBoundary();
  const preamble =
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
    `${JSON.stringify(buildMetadata(target))}\r\n` +
    `--${boundary}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`;
  return {
    ...buildEndpoint(api, target, 'multipart'),
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: [
      { type: 'text', text: preamble },
      content,
      { type: 'text', text: `\r\n--${boundary}--\r\n` },
    ],
  };
}

/** The request whose `Location` response header is the URI of a new resumable upload. */
export function buildSessionRequest(
  api: DriveApi,
  target: UploadTarget,
  size: number,
): HttpRequest {
  return {
    ...buildEndpoint(api, target, 'resumable'),
    ...encodeJsonBody(buildMetadata(target), { 'X-Upload-Content-Length': String(size) }),
  };
}

export function buildChunkRequest(
  uploadUri: string,
  chunk: Extract<HttpBodyPart, { type: 'file' }>,
  size: number,
): HttpRequest {
  const contentRange = `bytes ${chunk.offset}-${chunk.offset + chunk.length - 1}/${size}`;
  const headers = { 'Content-Type': CONTENT_TYPE, 'Content-Range': contentRange };
  return { method: 'PUT', url: uploadUri, headers, body: [chunk] };
}

export function buildStatusRequest(uploadUri: string, size: number): HttpRequest {
  return { method: 'PUT', url: uploadUri, headers: { 'Content-Range': `bytes */${size}` } };
}
