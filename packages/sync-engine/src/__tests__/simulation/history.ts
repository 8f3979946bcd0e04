import fc from 'fast-check';

import { CONFLICT_CHOICES } from '@pairfold/domain';

/** Few paths, so that edits collide. Any of them can become a file or a directory. */
const PATHS = ['a', 'b', 'd', 'd/a', 'd/b', 'e', 'e/a', 'd/s', 'd/s/a', 'e/s', 'a/a', 'A', 'D'];

export const INITIAL_PATHS = ['a', 'b', 'd/a', 'd/b', 'd/s/a'];

const device = fc.constantFrom(0, 1);
const actor = fc.constantFrom(0, 1, 'drive');
const withWeights = (...entries) =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const createStep = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });

const path = withWeights([1, fc.constantFrom('a', 'd/a')], [2, fc.constantFrom(...PATHS)]);
const syncType = withWeights(
  [3, fc.constantFrom('two_way_confirm', 'two_way_upload', 'two_way_download')],
  [1, fc.constantFrom('upload_only', 'download_only')],
);

const edit = withWeights(
  [8, createStep('write', { actor, path })],
  [1, createStep('writeLarge', { actor, path })],
  [4, createStep('delete', { actor, path })],
  [6, createStep('move', { actor, path, targetPath: path })],
  [2, createStep('createDirectory', { actor, path })],
  [1, createStep('deletePermanently', { actor: fc.constant('drive'), path })],
  [1, createStep('moveOutside', { actor, path })],
  [1, createStep('moveInside', { actor, path })],
  [1, createStep('restore', { actor: fc.constant('drive') })],
);

/** Each event fires at the I/O call, or for a request fault the drive request, with its index. */
const callIndex = fc.noBias(fc.nat(60));
const requestIndex = fc.noBias(fc.nat(12));
const runEvent = withWeights(
  [5, createStep('edit', { callIndex, edit })],
  [3, createStep('killBefore', { callIndex })],
  [1, createStep('failFileSystemCall', { callIndex })],
  [2, createStep('killAfterRequest', { requestIndex })],
  [1, createStep('failRequest', { requestIndex })],
  [1, createStep('refuseRequest', { requestIndex })],
  [2, createStep('loseResponse', { requestIndex })],
  [1, createStep('goOffline', { requestIndex })],
  [1, createStep('truncateTransfers', { requestIndex })],
);

const step = withWeights(
  [20, edit],
  [1, createStep('writeSameStat', { actor: device, path })],
  [
    12,
    createStep('run', {
      device,
      choice: fc.constantFrom(...CONFLICT_CHOICES),
      events: fc.array(runEvent, { maxLength: 3 }),
    }),
  ],
  [1, createStep('changeSyncType', { device, syncType })],
  [1, createStep('corruptIndex', { device })],
  [2, createStep('feed', { action: fc.constantFrom('pause', 'release', 'resume', 'invalidate') })],
);

export const history = fc.record(
  {
    syncTypes: fc.tuple(syncType, syncType),
    reportsDescendantChanges: fc.boolean(),
    initialFeedAction: fc.constantFrom('resume', 'resume', 'pause'),
    steps: fc.array(step, { maxLength: 16, size: 'max' }),
  },
  { noNullPrototype: true },
);
