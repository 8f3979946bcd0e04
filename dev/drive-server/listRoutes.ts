import type { DriveFile } from '@pairfold/domain';

import { getPageSize, parseInteger, type ApiRequest } from './apiRequest';
import { DEFAULT_FILE_FIELDS, toFileResource } from './fileResource';
import type { Reply } from './reply';
import { parseSearchQuery } from './searchQuery';

/** Marks the page token that follows an injected empty page. */
const AFTER_EMPTY_PAGE = 'after-empty';

function searchFiles({ parameters, model, faults }: ApiRequest): DriveFile[] {
  const query = parseSearchQuery(parameters.q ?? '', (id) => model.resolveAlias(id));
  let parentIds: (string | null)[] = query.parentIds.length > 0 ? query.parentIds : [null];
  if (parentIds.length > 1 && faults.omittedParents !== 'none') {
    parentIds = parentIds.filter((_, index) => faults.omittedParents === 'some' && index % 2 === 0);
  }
  return parentIds.flatMap((parentId) => model.listFiles(parentId)).filter(query.matchFile);
}

export function listFiles(apiRequest: ApiRequest): Reply {
  const [offsetText, marker] = (apiRequest.parameters.pageToken ?? '0').split(':');
  const start = parseInteger(offsetText, 'pageToken');
  const end = start + getPageSize(apiRequest);
  const files = searchFiles(apiRequest);
  const page =
    apiRequest.faults.insertsEmptyPages && marker !== AFTER_EMPTY_PAGE
      ? { files: [], nextPageToken: `${start}:${AFTER_EMPTY_PAGE}` }
      : {
          files: files.slice(start, end).map(toFileResource),
          nextPageToken: end < files.length ? String(end) : undefined,
        };
  return {
    json: { kind: 'drive#fileList', incompleteSearch: false, ...page },
    defaultFields: `kind,nextPageToken,incompleteSearch,files(${DEFAULT_FILE_FIELDS})`,
  };
}

export function getStartPageToken({ model }: ApiRequest): Reply {
  return { json: { kind: 'drive#startPageToken', startPageToken: model.changes.getStartCursor() } };
}

export function listChanges(apiRequest: ApiRequest): Reply {
  const { parameters, model } = apiRequest;
  const { changes, cursor } = model.changes.listChanges(
    parameters.pageToken ?? '',
    getPageSize(apiRequest),
  );
  const isLastPage = cursor === model.changes.getStartCursor();
  return {
    json: {
      kind: 'drive#changeList',
      [isLastPage ? 'newStartPageToken' : 'nextPageToken']: cursor,
      changes: changes.map(({ fileId, file }) => ({
        changeType: 'file',
        fileId,
        removed: file === null,
        ...(file && { file: toFileResource(file) }),
      })),
    },
    defaultFields:
      'kind,nextPageToken,newStartPageToken,' +
      `changes(changeType,fileId,removed,file(${DEFAULT_FILE_FIELDS}))`,
  };
}
