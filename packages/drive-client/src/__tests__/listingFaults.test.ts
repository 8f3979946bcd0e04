import { MAX_ITEMS_PER_PAIR, NotFoundError, TransientError } from '@pairfold/domain';
import { expect, test, vi } from 'vitest';

import { createClientFixture } from './clientFixture';

const SERVER_ERROR = { type: 'error', status: 503, reason: 'backendError' };
const INVALID_VALUE = { type: 'error', status: 400, reason: 'invalid' };

const hasPageToken = (request) => 'pageToken' in request.query;

/** A drive with `directoryCount` directories of `fileCount` files each. */
async function createTreeFixture(directoryCount, fileCount) {
  const fixture = await createClientFixture();
  for (let directoryIndex = 0; directoryIndex < directoryCount; directoryIndex += 1) {
    const parentId = fixture.files.createDirectory(`directory-${directoryIndex}`).id;
    for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
      fixture.model.createItem({ parentId, name: `file-${fileIndex}` });
    }
  }
  return { ...fixture, itemCount: directoryCount * (fileCount + 1) };
}

/** A client whose every request gets status 200 with the result of `createBody`. */
async function createScriptedClient(createBody) {
  const sendRequest = vi.fn(async () => ({
    status: 200,
    headers: {},
    bodyText: JSON.stringify(createBody()),
  }));
  const { store } = await createClientFixture({ httpClient: { sendRequest } });
  return { store, sendRequest };
}

test('listTree groups 50 parents in one query', async () => {
  const { store, server, itemCount } = await createTreeFixture(120, 2);

  expect(await store.listTree('root')).toHaveLength(itemCount);
  expect(server.counters.requestCount).toBe(1 + 3);
});

test('listings are compressed', async () => {
  const { store, server, itemCount } = await createTreeFixture(1, 500);

  await store.listTree('root');

  expect(server.counters.sentBytes / itemCount).toBeLessThan(50);
});

test.each([
  { maxPageSize: 460 },
  { insertsEmptyPages: true },
  { omittedParents: 'some' },
  { omittedParents: 'all' },
])('listTree is complete under the fault %j', async (faults) => {
  const { store, server, itemCount } = await createTreeFixture(4, 300);
  Object.assign(server.faults, faults);

  expect(await store.listTree('root')).toHaveLength(itemCount);
});

test('list starts again without duplicates when a page token is rejected', async () => {
  const { store, server, injectFault } = await createTreeFixture(5, 0);
  server.faults.maxPageSize = 2;
  injectFault(INVALID_VALUE, { matchRequest: hasPageToken });

  expect(await store.list('root')).toHaveLength(5);
});

test('list rejects when every page token is rejected', async () => {
  const { store, server, injectFault } = await createTreeFixture(5, 0);
  server.faults.maxPageSize = 2;
  injectFault(INVALID_VALUE, { matchRequest: hasPageToken, count: Infinity });

  await expect(store.list('root')).rejects.toBeInstanceOf(TransientError);
});

test.each([
  SERVER_ERROR,
  { type: 'html', status: 200 },
  { type: 'lost_request' },
  { type: 'dropped_body' },
  { type: 'truncated_body' },
])('listTree rejects when one query meets the fault %j', async (fault) => {
  const { store, injectFault } = await createTreeFixture(120, 1);
  injectFault(fault, { skipCount: 2 });

  await expect(store.listTree('root')).rejects.toBeInstanceOf(TransientError);
});

test.each([{}, { files: [], incompleteSearch: true }])('list rejects the body %j', async (body) => {
  const { store } = await createScriptedClient(() => body);

  await expect(store.list('root')).rejects.toBeInstanceOf(TransientError);
});

test('list accepts a complete page that omits its empty array', async () => {
  const { store } = await createScriptedClient(() => ({ incompleteSearch: false }));

  expect(await store.list('root')).toEqual([]);
});

test('a retry in runRequest repeats only the failed page', async () => {
  const { store, server, injectFault } = await createTreeFixture(6, 0);
  server.faults.maxPageSize = 2;
  injectFault(SERVER_ERROR, { skipCount: 2 });

  const files = await store.list('root', { runRequest: (request) => request().catch(request) });

  expect(files).toHaveLength(6);
  expect(server.counters.requestCount).toBe(3 + 1);
});

test('listTree stops at the first page past the item limit', async () => {
  let idCount = 0;
  const { store, sendRequest } = await createScriptedClient(() => ({
    files: Array.from({ length: 1000 }, () => ({ id: `${idCount++}`, mimeType: 'text/plain' })),
    nextPageToken: 'next',
  }));

  await expect(store.listTree('root')).rejects.toMatchObject({ limit: 'item_count' });
  expect(sendRequest).toHaveBeenCalledTimes(MAX_ITEMS_PER_PAIR / 1000 + 1);
});

test('listChanges follows every page', async () => {
  const { store, server, files } = await createClientFixture();
  const { cursor } = await store.listChanges(null);
  files.writeFiles('', { a: '', b: '', c: '', d: '', e: '' });
  server.faults.maxPageSize = 2;

  expect((await store.listChanges(cursor)).changes).toHaveLength(5);
});

test.each([400, 404, 410])('listChanges reads status %i as a rejected cursor', async (status) => {
  const { store, injectFault } = await createClientFixture();
  const { cursor } = await store.listChanges(null);
  injectFault({ ...INVALID_VALUE, status });

  await expect(store.listChanges(cursor)).rejects.toBeInstanceOf(NotFoundError);
});

test('listChanges ignores entries about shared drives', async () => {
  const { store } = await createScriptedClient(() => ({
    changes: [{ removed: false }, { removed: true }],
    newStartPageToken: '2',
  }));

  expect(await store.listChanges('1')).toEqual({ changes: [], cursor: '2' });
});

test('listChanges accepts a page that omits its empty array', async () => {
  const { store } = await createScriptedClient(() => ({ newStartPageToken: '2' }));

  expect(await store.listChanges('1')).toEqual({ changes: [], cursor: '2' });
});

test('listChanges rejects a page without a cursor', async () => {
  const { store } = await createScriptedClient(() => ({ changes: [] }));

  await expect(store.listChanges('1')).rejects.toBeInstanceOf(TransientError);
});
