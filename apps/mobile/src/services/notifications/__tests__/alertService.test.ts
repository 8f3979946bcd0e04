import { PRIMARY_STORAGE_PATH } from '@pairfold/dev/fakes/fakeStorageAccess';

import { waitForResult } from '../../__tests__/support/fakeTime';
import {
  addPair,
  addSyncedPair,
  createApp,
  createFiles,
  deleteLocalFiles,
  editBothSides,
  enableAutoSync,
  listRuns,
  listStatuses,
  runNextAutoSync,
  startProcess,
  syncAll,
  waitUntilQueueIdle,
  writeLocalFiles,
} from '../../__tests__/support/serviceFixture';

async function createAutoSyncedPair() {
  const app = await createApp();
  const pair = await addSyncedPair(app, { localFiles: createFiles(6) });
  await enableAutoSync(app);
  return { app, pair };
}

async function createNotifiedConflict() {
  const { app, pair } = await createAutoSyncedPair();
  editBothSides(app, pair, 'file-0.txt');
  await runNextAutoSync(app);
  return { app, pair };
}

function listTitles(alerts) {
  return alerts.map(({ title }) => title);
}

test.each(['unmetered', 'offline'])('an uneventful %s run posts nothing', async (networkStatus) => {
  const { app } = await createAutoSyncedPair();
  app.networkMonitor.setStatus(networkStatus);
  const showProgress = jest.spyOn(app.notifier, 'showProgress');

  await runNextAutoSync(app);

  expect(listRuns(app)[0].trigger).toBe('auto');
  expect(app.notifier.postedAlerts).toEqual([]);
  expect(showProgress).not.toHaveBeenCalled();
});

test('a conflict is not notified again by a later process', async () => {
  const { app } = await createNotifiedConflict();

  await runNextAutoSync(app);

  expect(listTitles(app.notifier.postedAlerts)).toEqual(['1 conflict in Notes']);
});

test('a pair at the root of primary storage has the name that the screens show', async () => {
  const app = await createApp();
  const pair = await addPair(app, { localPath: PRIMARY_STORAGE_PATH, remotePath: 'Phone' });
  await enableAutoSync(app);
  editBothSides(app, pair, 'a.txt');

  await runNextAutoSync(app);

  expect(listTitles(app.notifier.postedAlerts)).toEqual(['1 conflict in Internal storage']);
});

test('a further conflict replaces the notification', async () => {
  const { app, pair } = await createNotifiedConflict();
  editBothSides(app, pair, 'file-1.txt');

  await runNextAutoSync(app);

  expect(listTitles(app.notifier.visibleAlerts)).toEqual(['2 conflicts in Notes']);
});

test('resolving the conflict removes its notification', async () => {
  const { app, pair } = await createNotifiedConflict();

  app.services.decisions.promptConflicts(pair.id);
  app.services.decisions.answerConflict('keep_local', false);
  await waitUntilQueueIdle(app);

  expect(app.notifier.visibleAlerts).toEqual([]);
});

test('removing the pair removes its notification', async () => {
  const { app, pair } = await createNotifiedConflict();

  await waitForResult(app.services.pairs.removePair(pair.id));

  expect(app.notifier.visibleAlerts).toEqual([]);
});

test('a conflict that the user has seen on screen is not notified', async () => {
  const { app, pair } = await createAutoSyncedPair();
  editBothSides(app, pair, 'file-0.txt');
  await syncAll(app);

  await runNextAutoSync(app);

  expect(app.notifier.postedAlerts).toEqual([]);
});

test('held deletions of a manual run in the background are notified', async () => {
  const { app, pair } = await createAutoSyncedPair();
  deleteLocalFiles(app, pair);
  app.appLifecycle.setForeground(false);

  await syncAll(app);

  expect(app.notifier.postedAlerts).toMatchObject([
    {
      title: '6 deletions to review in Notes',
      target: { screen: 'deletion_review', pairId: pair.id },
    },
  ]);
});

test('an error is notified once, also with an offline run in between', async () => {
  const { app, pair } = await createAutoSyncedPair();
  app.driveStore.files.trashPath('Notes');

  for (const networkStatus of ['unmetered', 'offline', 'unmetered']) {
    app.networkMonitor.setStatus(networkStatus);
    await runNextAutoSync(app);
  }

  expect(app.notifier.postedAlerts).toMatchObject([
    {
      title: 'Drive folder missing – reselect',
      target: { screen: 'pair_detail', pairId: pair.id },
    },
  ]);
});

test('a full drive is notified once for all pairs', async () => {
  const { app, pair } = await createAutoSyncedPair();
  writeLocalFiles(app, pair, { 'new.txt': 'text' });
  await addPair(app, { localPath: 'Photos', localFiles: createFiles(1) });
  app.driveStore.model.limitBytes = 0;

  await runNextAutoSync(app);

  expect(listStatuses(app)).toEqual(['error', 'error']);
  expect(listTitles(app.notifier.postedAlerts)).toEqual(['Your drive is full']);
});

test('a refused refresh in the background is notified until the next sign-in', async () => {
  const { app } = await createAutoSyncedPair();
  app.authClient.revokeGrant();
  app.driveStore.expireToken(app.authClient.issuedTokens[0]);

  await runNextAutoSync(app);
  await runNextAutoSync(app);
  expect(app.notifier.postedAlerts).toMatchObject([{ target: { screen: 'account' } }]);

  await waitForResult(app.services.account.signIn());
  expect(app.notifier.visibleAlerts).toEqual([]);
  expect(listStatuses(app)).toEqual(['idle']);
});

test('a headless process writes notifications in the chosen language', async () => {
  const { app, pair } = await createAutoSyncedPair();
  await app.services.settings.setLanguage('es');
  editBothSides(app, pair, 'file-0.txt');

  await runNextAutoSync(app);

  expect(listTitles(app.notifier.postedAlerts)).toEqual(['1 conflicto en Notes']);
});

test('a press sets notificationTarget, also before initialization', async () => {
  const { app, pair } = await createNotifiedConflict();
  startProcess(app);

  app.notifier.pressAlert(app.notifier.visibleAlerts[0].id);

  const { notificationTarget } = app.stores.prompts.getState();
  expect(notificationTarget).toEqual({ screen: 'conflicts', pairId: pair.id });
});

test('loadLaunchTarget sets the target of the notification that started the app', async () => {
  const app = await createApp();
  app.notifier.launchTarget = { screen: 'pair_list' };

  await app.services.notifications.loadLaunchTarget();

  expect(app.stores.prompts.getState().notificationTarget).toEqual({ screen: 'pair_list' });
});
