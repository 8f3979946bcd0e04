import {
  TransientError,
  type DriveFile,
  type HttpResponse,
  type ListOptions,
} from '@pairfold/domain';

import { FILES_PATH, getFilePath, type DriveApi } from './driveApi';
import { FILE_FIELDS, toDriveFile, type FileResource } from './fileResource';
import { fetchPage, PAGE_SIZE } from './pagination';
import { assertSuccess, isHandleRejected, parseBody } from './responseErrors';

const MAX_RESTART_COUNT = 2;

interface FilePage {
  files?: FileResource[];
  nextPageToken?: string;
  incompleteSearch?: boolean;
}

export function quoteQueryValue(value: string): string {
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}

export function buildChildrenQuery(parentIds: string[]): string {
  const parentTerms = parentIds.map((parentId) => `${quoteQueryValue(parentId)} in parents`);
  return `trashed=false and (${parentTerms.join(' or ')})`;
}

function parseFilePage(response: HttpResponse): FilePage {
  const page = parseBody<FilePage>(response, 'files', 'incompleteSearch');
  if (page.incompleteSearch) {
    throw new TransientError('Drive reported incompleteSearch, so the listing may lack items');
  }
  return page;
}

/** Passes each page of results to `onPage`. Pages are no snapshot, so an item can repeat. */
export async function searchPages(
  api: DriveApi,
  query: string,
  options: ListOptions,
  onPage: (files: DriveFile[]) => void,
): Promise<void> {
  const fields = `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`;
  let pageToken: string | undefined;
  let restartCount = 0;
  while (restartCount <= MAX_RESTART_COUNT) {
    const url = api.buildUrl(FILES_PATH, { q: query, pageSize: PAGE_SIZE, fields, pageToken });
    const page = await fetchPage(api, url, options, (response): FilePage | null =>
      pageToken && isHandleRejected(response) ? null : parseFilePage(response),
    );
    if (page) {
      onPage(page.files?.map(toDriveFile) ?? []);
      if (!page.nextPageToken) {
        return;
      }
    } else {
      restartCount += 1;
    }
    pageToken = page?.nextPageToken;
  }
  throw new TransientError(`Drive rejected a page token in ${restartCount} consecutive listings`);
}

export async function searchFiles(
  api: DriveApi,
  query: string,
  options: ListOptions = {},
): Promise<DriveFile[]> {
  const filesById = new Map<string, DriveFile>();
  await searchPages(api, query, options, (files) =>
    files.forEach((file) => filesById.set(file.id, file)),
  );
  return [...filesById.values()];
}

/** A query for the children of a missing directory can succeed, with no results. */
export function assertDirectoryExists(
  api: DriveApi,
  directoryId: string,
  options: ListOptions,
): Promise<void> {
  const url = api.buildUrl(getFilePath(directoryId), { fields: 'id' });
  return fetchPage(api, url, options, assertSuccess);
}

export async function listDirectory(
  api: DriveApi,
  directoryId: string,
  options: ListOptions = {},
): Promise<DriveFile[]> {
  const files = await searchFiles(api, buildChildrenQuery([directoryId]), options);
  if (files.length === 0) {
    await assertDirectoryExists(api, directoryId, options);
  }
  return files;
}
