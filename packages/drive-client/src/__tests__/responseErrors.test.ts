import { OfflineError, TransientError, UnauthorizedError } from '@pairfold/domain';
import { expect, test } from 'vitest';

import { createClientFixture } from './clientFixture';

const ITEM_FORBIDDEN = { name: 'ForbiddenError', scope: 'item' };
const ACCOUNT_FORBIDDEN = { name: 'ForbiddenError', scope: 'account' };

test.each([
  [400, 'badRequest', ITEM_FORBIDDEN],
  [403, 'userRateLimitExceeded', { name: 'RateLimitError' }],
  [403, 'rateLimitExceeded', { name: 'RateLimitError' }],
  [403, 'dailyLimitExceeded', ACCOUNT_FORBIDDEN],
  [403, 'domainPolicy', ACCOUNT_FORBIDDEN],
  [403, 'storageQuotaExceeded', { name: 'QuotaExceededError' }],
  [403, 'activeItemCreationLimitExceeded', { name: 'QuotaExceededError' }],
  [403, 'quotaExceeded', { name: 'QuotaExceededError' }],
  [403, 'insufficientPermissions', { name: 'UnauthorizedError' }],
  [403, 'insufficientFilePermissions', ITEM_FORBIDDEN],
  [403, 'cannotDownloadAbusiveFile', ITEM_FORBIDDEN],
  [403, 'downloadQuotaExceeded', ITEM_FORBIDDEN],
  [404, 'notFound', { name: 'NotFoundError' }],
  [408, 'requestTimeout', { name: 'TransientError' }],
  [429, 'rateLimitExceeded', { name: 'RateLimitError' }],
  [500, 'backendError', { name: 'TransientError' }],
])('status %i with reason %s rejects with %j', async (status, reason, expected) => {
  const { store, injectFault } = await createClientFixture();
  injectFault({ type: 'error', status, reason });

  await expect(store.getMeta('root')).rejects.toMatchObject(expected);
});

test.each([
  [200, { name: 'TransientError' }],
  [302, { name: 'TransientError' }],
  [403, ACCOUNT_FORBIDDEN],
  [404, { name: 'TransientError' }],
  [502, { name: 'TransientError' }],
])('an HTML page with status %i rejects with %j', async (status, expected) => {
  const { store, injectFault } = await createClientFixture();
  injectFault({ type: 'html', status });

  await expect(store.getMeta('root')).rejects.toMatchObject(expected);
});

test('rejects with OfflineError when the server is unreachable', async () => {
  const { store, server } = await createClientFixture();
  await server.close();

  await expect(store.getMeta('root')).rejects.toBeInstanceOf(OfflineError);
});

test('repeats a download with a refreshed token', async () => {
  const { store, files, fileSystem, localPath, expireToken } = await createClientFixture();
  expireToken();

  await store.download(files.writeFile('a', 'content').id, localPath);

  expect(await fileSystem.readText(localPath)).toBe('content');
});

test('refreshes only once when the new token is rejected too', async () => {
  const { store, tokenProvider, injectFault } = await createClientFixture();
  injectFault({ type: 'error', status: 401, reason: 'authError' }, { count: Infinity });

  await expect(store.getMeta('root')).rejects.toBeInstanceOf(UnauthorizedError);
  expect(tokenProvider.refreshAccessToken).toHaveBeenCalledExactlyOnceWith('token');
});

test('a createFolder whose response was lost can be repeated without a duplicate', async () => {
  const { store, model, injectFault } = await createClientFixture();
  const options = { generatedId: model.generateId() };
  injectFault({ type: 'lost_response' });
  await expect(store.createFolder('root', 'a', options)).rejects.toBeInstanceOf(TransientError);

  const directory = await store.createFolder('root', 'a', options);

  expect(model.getChildren('root')).toEqual([directory]);
});
