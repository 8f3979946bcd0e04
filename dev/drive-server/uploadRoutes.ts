import { text } from 'node:stream/consumers';

import { DRIVE_ROOT_ALIAS, type DriveFile } from '@pairfold/domain';
import {
  getMultipartBoundary,
  MultipartParser,
  type MultipartPart,
} from '@remix-run/multipart-parser';

import type { UploadSession, UploadTarget } from '../drive-model/uploadSessions';
import { FileContent } from '../fakes/fileContent';
import { parseInteger, type ApiRequest } from './apiRequest';
import { BLOCK_BYTES, storeBlocks, type ContentWriter } from './contentStorage';
import { createFileReply, parseMetadata } from './fileResource';
import { ApiError, type Reply } from './reply';

export const UPLOAD_PATH = '/upload/drive/v3/files';

const CHUNK_ALIGNMENT_BYTES = 256 * 1024;
/** Drive documents 5 MB, and accepts the 8 MiB that rclone sends. */
const MAX_MULTIPART_BYTES = 8 * 1024 * 1024;
const CONTENT_RANGE_PATTERN = /^bytes (?:\*|(\d+)-(\d+))\/(?:\*|(\d+))$/;

interface SessionDetails {
  /** Null once every byte has arrived. */
  writer: ContentWriter | null;
  /** The mask of the request that opened the session applies to the final response. */
  fields: string | undefined;
}

const detailsBySession = new WeakMap<UploadSession, SessionDetails>();

function parseTarget({ fileId }: ApiRequest, metadataJson: string): UploadTarget {
  const metadata = parseMetadata(metadataJson, fileId ? 'update' : 'create');
  return {
    parentId: metadata.parents?.[0] ?? DRIVE_ROOT_ALIAS,
    name: metadata.name ?? 'Untitled',
    generatedId: metadata.id,
    existingFileId: fileId,
    modifiedTime: metadata.modifiedTime,
  };
}

function commitUpload(
  { model, storage, faults }: ApiRequest,
  target: UploadTarget,
  content: FileContent,
): DriveFile {
  const storedContent = faults.truncateUploads
    ? storeBlocks(storage, content.slice(0, content.size - 1).readBlocks(BLOCK_BYTES))
    : content;
  return model.commitUpload(target, storedContent);
}

async function readParts({ request, body }: ApiRequest): Promise<MultipartPart[]> {
  const boundary = getMultipartBoundary(request.get('Content-Type') ?? '');
  if (!boundary) {
    throw new ApiError(400, 'badContent', 'Content-Type names no multipart boundary');
  }
  const parser = new MultipartParser(boundary, { maxFileSize: MAX_MULTIPART_BYTES });
  const parts: MultipartPart[] = [];
  for await (const block of body) {
    parts.push(...parser.write(block));
  }
  parser.finish();
  return parts;
}

async function uploadMultipart(apiRequest: ApiRequest): Promise<Reply> {
  const { storage } = apiRequest;
  const [metadata, media] = await readParts(apiRequest);
  if (!metadata || !media) {
    throw new ApiError(400, 'badContent', 'Expected a multipart body with metadata and content');
  }
  const target = parseTarget(apiRequest, metadata.text);
  return createFileReply(commitUpload(apiRequest, target, storeBlocks(storage, media.content)));
}

async function startSession(apiRequest: ApiRequest): Promise<Reply> {
  const { request, parameters, body, model, storage } = apiRequest;
  const lengthText = request.get('X-Upload-Content-Length');
  const session = model.startUpload(
    parseTarget(apiRequest, await text(body)),
    lengthText ? parseInteger(lengthText, 'X-Upload-Content-Length') : null,
  );
  detailsBySession.set(session, { writer: storage.createWriter(), fields: parameters.fields });
  const query = new URLSearchParams({ uploadType: 'resumable', upload_id: session.id }).toString();
  return { headers: { Location: `${request.protocol}://${request.host}${UPLOAD_PATH}?${query}` } };
}

/** Returns the chunk's range, which is empty for a status query, and records a stated total. */
function readContentRange(header: string, session: UploadSession): { start: number; end: number } {
  const match = CONTENT_RANGE_PATTERN.exec(header);
  const [, first = 0, last = -1, total] = match ?? [];
  const totalBytes = total === undefined ? session.totalBytes : Number(total);
  const start = Number(first);
  const end = Number(last) + 1;
  const isValid =
    match !== null &&
    totalBytes === (session.totalBytes ?? totalBytes) &&
    start <= Math.min(end, session.content.size) &&
    end <= (totalBytes ?? Infinity) &&
    (end === totalBytes || (end - start) % CHUNK_ALIGNMENT_BYTES === 0);
  if (!isValid) {
    const state = `${session.content.size} of ${session.totalBytes} bytes`;
    throw new ApiError(400, 'badContent', `Content-Range "${header}" is invalid after ${state}`);
  }
  session.totalBytes = totalBytes;
  return { start, end };
}

/** Accepts each block as it arrives, so that a dropped connection leaves a partial chunk. */
async function receiveChunk(
  { request, body, storage, faults }: ApiRequest,
  session: UploadSession,
  details: SessionDetails,
): Promise<void> {
  const { start, end } = readContentRange(request.get('Content-Range') ?? '', session);
  if (end > start && faults.discardedChunkCount > 0) {
    faults.discardedChunkCount -= 1;
    session.content = FileContent.EMPTY;
    details.writer = storage.createWriter();
    return;
  }
  const acceptedEnd = Math.min(end, start + faults.maxAcceptedBytes);
  let position = start;
  for await (const block of body) {
    const { size } = session.content;
    if (details.writer && position <= size && size < acceptedEnd) {
      const newBytes = block.subarray(size - position, acceptedEnd - position);
      session.content = session.content.concat(details.writer.appendBytes(newBytes));
    }
    position += block.length;
  }
}

async function continueSession(apiRequest: ApiRequest, sessionId: string): Promise<Reply> {
  const session = apiRequest.model.uploads.findSession(sessionId);
  const details = session && detailsBySession.get(session);
  if (!session || !details) {
    throw new ApiError(404, 'notFound', `Upload session ${sessionId} does not exist`);
  }
  if (!session.file) {
    await receiveChunk(apiRequest, session, details);
  }
  const { size } = session.content;
  if (!session.file && size === session.totalBytes) {
    session.content = details.writer?.finishContent(session.content) ?? session.content;
    details.writer = null;
    session.file = commitUpload(apiRequest, session.target, session.content);
    // A complete session must not keep its bytes in memory after the file is replaced.
    session.content = FileContent.EMPTY;
  }
  return session.file
    ? createFileReply(session.file, details.fields)
    : { status: 308, headers: size > 0 ? { Range: `bytes=0-${size - 1}` } : {} };
}

export function uploadFile(apiRequest: ApiRequest): Promise<Reply> {
  const { uploadType, upload_id: sessionId } = apiRequest.parameters;
  switch (uploadType) {
    case 'multipart':
      return uploadMultipart(apiRequest);
    case 'resumable':
      return sessionId ? continueSession(apiRequest, sessionId) : startSession(apiRequest);
    default:
      throw new ApiError(
        400,
        'invalid',
        `uploadType is ${uploadType}, expected multipart or resumable`,
      );
  }
}
