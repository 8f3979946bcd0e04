import {
  NotFoundError,
  type DriveChange,
  type DriveChangeList,
  type HttpResponse,
  type ListOptions,
} from '@pairfold/domain';

import type { DriveApi } from './driveApi';
import { FILE_FIELDS, toDriveFile, type FileResource } from './fileResource';
import { fetchPage, PAGE_SIZE } from './pagination';
import { isHandleRejected, parseBody } from './responseErrors';

const CHANGES_PATH = '/drive/v3/changes';
const PAGE_FIELDS = `nextPageToken,newStartPageToken,changes(fileId,removed,file(${FILE_FIELDS}))`;

interface ChangeResource {
  /** Absent from an entry about a shared drive. */
  fileId?: string;
  removed?: boolean;
  file?: FileResource;
}

interface ChangeListResource {
  changes?: ChangeResource[];
  nextPageToken?: string;
  /** Present whenever `nextPageToken` is absent. */
  newStartPageToken: string;
}

interface ChangePage extends DriveChangeList {
  isLastPage: boolean;
}

function toDriveChanges({ fileId, removed, file }: ChangeResource): DriveChange[] {
  if (removed) {
    return fileId ? [{ fileId, file: null }] : [];
  }
  return file ? [{ fileId: file.id, file: toDriveFile(file) }] : [];
}

function parseChangePage(response: HttpResponse): ChangePage {
  if (isHandleRejected(response)) {
    throw new NotFoundError(`Drive rejected the change cursor with status ${response.status}`);
  }
  const page = parseBody<ChangeListResource>(response, 'nextPageToken', 'newStartPageToken');
  return {
    changes: page.changes?.flatMap(toDriveChanges) ?? [],
    cursor: page.nextPageToken ?? page.newStartPageToken,
    isLastPage: !page.nextPageToken,
  };
}

function parseStartCursor(response: HttpResponse): string {
  return parseBody<{ startPageToken: string }>(response, 'startPageToken').startPageToken;
}

export async function listChanges(
  api: DriveApi,
  cursor: string | null,
  options: ListOptions = {},
): Promise<DriveChangeList> {
  if (cursor === null) {
    const url = api.buildUrl(`${CHANGES_PATH}/startPageToken`, { fields: 'startPageToken' });
    return { changes: [], cursor: await fetchPage(api, url, options, parseStartCursor) };
  }
  const changes: DriveChange[] = [];
  let page: ChangePage = { changes: [], cursor, isLastPage: false };
  while (!page.isLastPage) {
    const parameters = { pageToken: page.cursor, pageSize: PAGE_SIZE, fields: PAGE_FIELDS };
    page = await fetchPage(api, api.buildUrl(CHANGES_PATH, parameters), options, parseChangePage);
    changes.push(...page.changes);
  }
  return { changes, cursor: page.cursor };
}
