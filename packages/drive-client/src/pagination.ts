import type { HttpResponse, ListOptions } from '@pairfold/domain';

import type { DriveApi } from './driveApi';

/** The largest page that Drive allows, for files and for changes. */
export const PAGE_SIZE = 1000;

/** Requests and parses one page inside `runRequest`, so that a malformed page is retried too. */
export function fetchPage<Page>(
  api: DriveApi,
  url: string,
  { signal, runRequest }: ListOptions,
  parsePage: (response: HttpResponse) => Page,
): Promise<Page> {
  const requestPage = async (): Promise<Page> =>
    parsePage(await api.sendRequest({ method: 'GET', url, signal }));
  return runRequest ? runRequest(requestPage) : requestPage();
}
