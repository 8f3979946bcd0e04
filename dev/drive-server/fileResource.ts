import type { DriveFile, EpochMs } from '@pairfold/domain';

import { ApiError, type Reply } from './reply';

export const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';

export const MIME_TYPES: Record<DriveFile['type'], string> = {
  file: 'application/octet-stream',
  directory: 'application/vnd.google-apps.folder',
  document: 'application/vnd.google-apps.document',
  shortcut: 'application/vnd.google-apps.shortcut',
};

/** An online document reports a size although it has no content. */
const DOCUMENT_SIZE = '1024';

/** The writable fields of a File resource. */
export interface FileMetadata {
  id?: string;
  name?: string;
  mimeType?: string;
  parents?: string[];
  modifiedTime?: EpochMs;
  trashed?: boolean;
}

export function toFileResource(file: DriveFile): object {
  return {
    kind: 'drive#file',
    id: file.id,
    name: file.name,
    mimeType: MIME_TYPES[file.type],
    modifiedTime: new Date(file.modifiedTime).toISOString(),
    version: String(file.version),
    trashed: file.trashed,
    ...(file.parentId !== null && { parents: [file.parentId] }),
    ...(file.type === 'file' && { size: String(file.size), md5Checksum: file.md5 }),
    ...(file.type === 'document' && { size: DOCUMENT_SIZE }),
  };
}

export function createFileReply(file: DriveFile, defaultFields = DEFAULT_FILE_FIELDS): Reply {
  return { json: toFileResource(file), defaultFields };
}

export function parseMetadata(json: string, operation: 'create' | 'update'): FileMetadata {
  const body = JSON.parse(json || '{}') as Omit<FileMetadata, 'modifiedTime'> & {
    modifiedTime?: string;
  };
  if (operation === 'update' && (body.id ?? body.parents)) {
    throw new ApiError(403, 'fieldNotWritable', 'The fields id and parents cannot be updated');
  }
  const modifiedTime = body.modifiedTime === undefined ? undefined : Date.parse(body.modifiedTime);
  if (Number.isNaN(modifiedTime)) {
    throw new ApiError(400, 'invalid', `modifiedTime is ${body.modifiedTime}, expected RFC 3339`);
  }
  return { ...body, modifiedTime };
}
