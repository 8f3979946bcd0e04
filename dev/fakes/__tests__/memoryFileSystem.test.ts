import { describe, expect, test } from 'vitest';

import { defineFileSystemContract } from '../../contracts/fileSystemContract';
import { createMemoryFileSystem } from '../memoryFileSystem';

function createFileSystem(contents, options) {
  const fileSystem = createMemoryFileSystem(options);
  fileSystem.files.writeFiles('/root', contents);
  return fileSystem;
}

describe.each([false, true])('with caseSensitive %s', (caseSensitive) => {
  defineFileSystemContract({ test, expect }, () => ({
    fileSystem: createFileSystem({}, { caseSensitive }),
    directory: '/root',
  }));
});

test.each([
  [false, { 'note.md': 'new' }],
  [true, { 'note.md': 'old', 'NOTE.md': 'new' }],
])('a write in another case with caseSensitive %s leaves %j', async (caseSensitive, expected) => {
  const fileSystem = createFileSystem({ 'note.md': 'old' }, { caseSensitive });

  await fileSystem.writeText('/root/NOTE.md', 'new');

  expect(fileSystem.files.readTexts('/root')).toEqual(expected);
});

test.each(['why?.md', 'a\nb', '..', 'é'.repeat(128)])('rejects the name %j', async (name) => {
  await expect(createFileSystem({}).writeText(`/root/${name}`, '')).rejects.toThrow('rejects');
});

test('a write that exceeds the free space stores the bytes that fit', async () => {
  const fileSystem = createFileSystem({ log: 'a' });
  fileSystem.setFreeSpace(2);

  await expect(fileSystem.appendText('/root/log', 'bcd')).rejects.toMatchObject({
    code: 'no_space',
  });
  expect(fileSystem.files.readText('/root/log')).toBe('abc');
});

test('deleting a file frees its space', async () => {
  const fileSystem = createFileSystem({ a: '12345' });
  fileSystem.setFreeSpace(0);

  await fileSystem.deleteFile('/root/a');

  expect(await fileSystem.getFreeSpace('/root')).toBe(5);
});

test('an unreadable directory is listed by its parent and cannot be entered', async () => {
  const fileSystem = createFileSystem({ 'private/a': 'content' });
  fileSystem.faults.unreadablePaths = ['/root/private'];

  expect(await fileSystem.readDirectory('/root')).toMatchObject([{ name: 'private' }]);
  expect(await fileSystem.getStat('/root/private/a')).toBeNull();
  await expect(fileSystem.readDirectory('/root/private')).rejects.toThrow('permission denied');
});

test('revoked access hides files and keeps directories', async () => {
  const fileSystem = createFileSystem({ 'a.md': '', 'photos/b.jpg': '' });
  fileSystem.faults.isFileHidden = () => true;

  expect(await fileSystem.readDirectory('/root')).toMatchObject([{ name: 'photos' }]);
});

test.each([
  ['beforeCall', 'old'],
  ['afterCall', 'new'],
])('a rejection in %s fails the write and leaves the %s content', async (hookName, expected) => {
  const fileSystem = createFileSystem({ a: 'old' });
  fileSystem.hooks[hookName] = () => Promise.reject(new Error('Injected'));

  await expect(fileSystem.writeText('/root/a', 'new')).rejects.toThrow('Injected');
  expect(fileSystem.files.readText('/root/a')).toBe(expected);
});
