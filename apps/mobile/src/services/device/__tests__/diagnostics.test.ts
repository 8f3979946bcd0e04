import { TEST_ACCOUNT } from '@pairfold/dev/testAccounts';

import {
  addSyncedPair,
  createApp,
  createFiles,
  editBothSides,
  listRuns,
  syncAll,
} from '../../__tests__/support/serviceFixture';

async function shareDiagnostics(app) {
  await app.services.diagnostics.shareDiagnostics();
  return app.shareSheet.sharedFiles[0].text;
}

test('diagnostics describe the pairs, the runs and a failed background save', async () => {
  const app = await createApp();
  await addSyncedPair(app, { localFiles: createFiles(2) });
  app.fileSystem.faults.noSpace = true;
  await syncAll(app);

  const { pairs, runs, errors } = JSON.parse(await shareDiagnostics(app));

  expect(pairs).toMatchObject([{ syncType: 'two_way_confirm', fileCount: 2 }]);
  expect(runs).toEqual(listRuns(app));
  expect(errors).toContainEqual(
    expect.objectContaining({ operation: 'save history.json', errorCode: 'no_space' }),
  );
});

test('diagnostics contain no token, account detail, path or file name', async () => {
  const app = await createApp();
  const [accessToken] = app.authClient.issuedTokens;
  app.notifier.showProgress = () => Promise.reject(new Error(`Bearer ${accessToken}`));
  const pair = await addSyncedPair(app, { localPath: 'Medical', localFiles: { 'scan.pdf': 'a' } });
  editBothSides(app, pair, 'scan.pdf');
  await syncAll(app);

  const text = await shareDiagnostics(app);

  const secrets = [accessToken, TEST_ACCOUNT.email, TEST_ACCOUNT.id, 'Medical', 'scan.pdf'];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});
