import { expect, test } from 'vitest';

import { DriveFiles } from '../driveFiles';
import { DriveModel } from '../driveModel';

function createDrive(contents) {
  const model = new DriveModel();
  const files = new DriveFiles(model);
  files.writeFiles('', contents);
  return { model, files, cursor: model.changes.getStartCursor() };
}

test('restoring a directory leaves an explicitly trashed file in the trash', () => {
  const { model, files } = createDrive({ 'top/inherited': 'a', 'top/explicit': 'b' });
  files.trashPath('top/explicit');
  const { id } = files.trashPath('top');

  model.updateItem(id, { trashed: false });

  expect(files.readTexts('top')).toEqual({ inherited: 'a' });
});

test.each([
  ['trashPath', false, 1],
  ['trashPath', true, 3],
  ['removePath', false, 1],
  ['removePath', true, 3],
])('%s with reportsDescendantChanges %s adds %i entries', (method, isReported, expectedCount) => {
  const { model, files, cursor } = createDrive({ 'top/nested/a': '' });
  model.reportsDescendantChanges = isReported;

  files[method]('top');

  expect(model.changes.listChanges(cursor).changes).toHaveLength(expectedCount);
});

test('a partly released feed reports an outdated version', () => {
  const { model, files, cursor } = createDrive({});
  model.changes.pauseChanges();
  const outdatedFile = files.writeFile('a', 'first');
  files.writeFile('a', 'second');

  model.changes.releaseChanges(1);

  expect(model.changes.listChanges(cursor).changes).toMatchObject([{ file: outdatedFile }]);
});

test('the quota counts trashed files, and not deleted or replaced content', () => {
  const { model, files } = createDrive({ trashed: '1', deleted: '22', replaced: '333' });

  files.trashPath('trashed');
  files.removePath('deleted');
  files.writeFile('replaced', '4444');

  expect(model.getQuota().usedBytes).toBe(5);
});

test('readTexts exposes a duplicate name', () => {
  const { files } = createDrive({ a: 'first' });

  const { id } = files.createItem('a', 'file', 'second');

  expect(files.readTexts('')).toEqual({ a: 'first', [`a#${id}`]: 'second' });
});
