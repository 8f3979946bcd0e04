import type {
  CreateOptions,
  DriveFile,
  DriveMove,
  DriveQuota,
  HttpResponse,
  RequestOptions,
} from '@pairfold/domain';

import { encodeJsonBody, FILES_PATH, getFilePath, type DriveApi } from './driveApi';
import { DIRECTORY_MIME_TYPE, FILE_FIELDS, parseFileResponse } from './fileResource';
import { parseBody } from './responseErrors';

const MAX_IDS_PER_REQUEST = 1000;

export async function getMeta(
  api: DriveApi,
  fileId: string,
  { signal }: RequestOptions = {},
): Promise<DriveFile> {
  const url = api.buildUrl(getFilePath(fileId), { fields: FILE_FIELDS });
  return parseFileResponse(await api.sendRequest({ method: 'GET', url, signal }));
}

/** Status 409 means that an earlier attempt has already created the item with `generatedId`. */
export async function resolveWrittenFile(
  api: DriveApi,
  response: HttpResponse,
  { generatedId, signal }: CreateOptions,
): Promise<DriveFile> {
  return response.status === 409 && generatedId
    ? getMeta(api, generatedId, { signal })
    : parseFileResponse(response);
}

export async function createFolder(
  api: DriveApi,
  parentId: string,
  name: string,
  options: CreateOptions = {},
): Promise<DriveFile> {
  const { generatedId, signal } = options;
  const response = await api.sendRequest({
    method: 'POST',
    url: api.buildUrl(FILES_PATH, { fields: FILE_FIELDS }),
    ...encodeJsonBody({
      id: generatedId,
      name,
      parents: [parentId],
      mimeType: DIRECTORY_MIME_TYPE,
    }),
    signal,
  });
  return resolveWrittenFile(api, response, options);
}

export async function moveFile(
  api: DriveApi,
  fileId: string,
  { name, sourceParentId, targetParentId }: DriveMove,
  { signal }: RequestOptions = {},
): Promise<DriveFile> {
  const url = api.buildUrl(getFilePath(fileId), {
    fields: FILE_FIELDS,
    ...(sourceParentId !== targetParentId && {
      addParents: targetParentId,
      removeParents: sourceParentId,
    }),
  });
  return parseFileResponse(
    await api.sendRequest({ method: 'PATCH', url, ...encodeJsonBody({ name }), signal }),
  );
}

export async function trashFile(
  api: DriveApi,
  fileId: string,
  { signal }: RequestOptions = {},
): Promise<DriveFile> {
  const url = api.buildUrl(getFilePath(fileId), { fields: FILE_FIELDS });
  return parseFileResponse(
    await api.sendRequest({ method: 'PATCH', url, ...encodeJsonBody({ trashed: true }), signal }),
  );
}

export async function generateIds(
  api: DriveApi,
  count: number,
  { signal }: RequestOptions = {},
): Promise<string[]> {
  const ids: string[] = [];
  for (let remainingCount = count; remainingCount > 0; remainingCount -= MAX_IDS_PER_REQUEST) {
    const url = api.buildUrl(`${FILES_PATH}/generateIds`, {
      count: Math.min(remainingCount, MAX_IDS_PER_REQUEST),
    });
    const response = await api.sendRequest({ method: 'GET', url, signal });
    ids.push(...parseBody<{ ids: string[] }>(response, 'ids').ids);
  }
  return ids;
}

export async function getQuota(api: DriveApi): Promise<DriveQuota> {
  const url = api.buildUrl('/drive/v3/about', { fields: 'storageQuota' });
  const { usage, limit } = parseBody<{ storageQuota: { usage: string; limit?: string } }>(
    await api.sendRequest({ method: 'GET', url }),
    'storageQuota',
  ).storageQuota;
  return { usedBytes: Number(usage), limitBytes: limit === undefined ? null : Number(limit) };
}
