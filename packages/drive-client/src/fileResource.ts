import type { DriveFile, HttpResponse } from '@pairfold/domain';

import { parseBody } from './responseErrors';

const ONLINE_TYPE_PREFIX = 'application/vnd.google-apps.';
const SHORTCUT_MIME_TYPE = `${ONLINE_TYPE_PREFIX}shortcut`;
export const DIRECTORY_MIME_TYPE = `${ONLINE_TYPE_PREFIX}folder`;

export const FILE_FIELDS = 'id,name,mimeType,parents,size,md5Checksum,modifiedTime,version,trashed';

/** The `FILE_FIELDS` of Drive's File resource. 64-bit integers arrive as decimal strings. */
export interface FileResource {
  id: string;
  name: string;
  mimeType: string;
  parents?: string[];
  size?: string;
  md5Checksum?: string;
  modifiedTime: string;
  version?: string;
  trashed?: boolean;
}

function getFileType({ mimeType, md5Checksum }: FileResource): DriveFile['type'] {
  if (mimeType === DIRECTORY_MIME_TYPE) {
    return 'directory';
  }
  if (mimeType === SHORTCUT_MIME_TYPE) {
    return 'shortcut';
  }
  // Only stored binary content has a checksum.
  return mimeType.startsWith(ONLINE_TYPE_PREFIX) || !md5Checksum ? 'document' : 'file';
}

export function toDriveFile(resource: FileResource): DriveFile {
  const type = getFileType(resource);
  return {
    id: resource.id,
    name: resource.name,
    parentId: resource.parents?.[0] ?? null,
    type,
    size: type === 'file' ? Number(resource.size ?? 0) : 0,
    md5: type === 'file' ? (resource.md5Checksum ?? null) : null,
    modifiedTime: Date.parse(resource.modifiedTime),
    version: Number(resource.version ?? 0),
    trashed: resource.trashed ?? false,
  };
}

export function parseFileResponse(response: HttpResponse): DriveFile {
  return toDriveFile(parseBody<FileResource>(response, 'id'));
}
