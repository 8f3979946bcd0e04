import { text } from 'node:stream/consumers';

import { DRIVE_ROOT_ALIAS } from '@pairfold/domain';

import { parseInteger, type ApiRequest } from './apiRequest';
import { createFileReply, MIME_TYPES, parseMetadata } from './fileResource';
import { ApiError, type Reply } from './reply';

const MAX_GENERATED_IDS = 1000;

function getContent({ request, fileId, model }: ApiRequest): Reply {
  if (model.getFile(fileId).type !== 'file') {
    throw new ApiError(403, 'fileNotDownloadable', `Item ${fileId} has no binary content`);
  }
  const content = model.getContent(fileId);
  const headers = { 'Content-Type': MIME_TYPES.file };
  const ranges = request.range(content.size);
  if (typeof ranges === 'number') {
    const message = `Range ${request.get('Range')} is outside the ${content.size} bytes`;
    throw new ApiError(416, 'requestedRangeNotSatisfiable', message);
  }
  const range = ranges?.[0];
  if (!range) {
    return { headers, content };
  }
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${range.start}-${range.end}/${content.size}` },
    content: content.slice(range.start, range.end + 1),
  };
}

export function getFile(apiRequest: ApiRequest): Reply {
  const { parameters, fileId, model } = apiRequest;
  return parameters.alt === 'media'
    ? getContent(apiRequest)
    : createFileReply(model.getFile(fileId));
}

export async function createFile({ body, model }: ApiRequest): Promise<Reply> {
  const metadata = parseMetadata(await text(body), 'create');
  return createFileReply(
    model.createItem({
      id: metadata.id,
      name: metadata.name ?? 'Untitled',
      parentId: metadata.parents?.[0] ?? DRIVE_ROOT_ALIAS,
      type: metadata.mimeType === MIME_TYPES.directory ? 'directory' : 'file',
      modifiedTime: metadata.modifiedTime,
    }),
  );
}

export async function updateFile({ parameters, fileId, body, model }: ApiRequest): Promise<Reply> {
  const { name, modifiedTime, trashed } = parseMetadata(await text(body), 'update');
  const { addParents, removeParents = '' } = parameters;
  const parentId = addParents ? model.resolveAlias(addParents) : undefined;
  const currentParentId = model.getFile(fileId).parentId ?? '';
  if (parentId && ![parentId, model.resolveAlias(removeParents)].includes(currentParentId)) {
    throw new ApiError(403, 'cannotAddParent', `Item ${fileId} would have two parents`);
  }
  return createFileReply(model.updateItem(fileId, { name, modifiedTime, trashed, parentId }));
}

export function deleteFile({ fileId, model }: ApiRequest): Reply {
  model.deleteItem(fileId);
  return { status: 204 };
}

export function generateIds({ parameters, model }: ApiRequest): Reply {
  const count = parseInteger(parameters.count ?? '10', 'count', 1);
  if (count > MAX_GENERATED_IDS) {
    throw new ApiError(400, 'invalid', `count is ${count}, expected at most ${MAX_GENERATED_IDS}`);
  }
  const ids = Array.from({ length: count }, () => model.generateId());
  return { json: { kind: 'drive#generatedIds', space: 'drive', ids } };
}

export function getAbout({ parameters, model }: ApiRequest): Reply {
  if (!parameters.fields) {
    throw new ApiError(400, 'required', 'The fields parameter is required');
  }
  const { usedBytes, limitBytes } = model.getQuota();
  const storageQuota = { usage: String(usedBytes), limit: limitBytes?.toString() };
  return { json: { kind: 'drive#about', storageQuota } };
}
