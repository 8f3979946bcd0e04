import { expect, test } from 'vitest';

import { containsPath, getBaseName, getParentPath, joinPath } from '../paths';

test.each([
  ['/a', 'b', '/a/b'],
  ['/', 'b', '/b'],
  ['', 'b', 'b'],
  ['/a', '', '/a'],
])('joinPath(%j, %j) is %j', (parentPath, childPath, expectedPath) => {
  expect(joinPath(parentPath, childPath)).toBe(expectedPath);
});

test.each([
  ['/a/b', '/a'],
  ['/a', '/'],
  ['a/b', 'a'],
  ['a', ''],
])('getParentPath(%j) is %j', (path, expectedPath) => {
  expect(getParentPath(path)).toBe(expectedPath);
});

test.each(['/a/b.txt', 'b.txt'])('getBaseName(%j) is the last segment', (path) => {
  expect(getBaseName(path)).toBe('b.txt');
});

test.each([
  ['/a', '/a', true],
  ['/a', '/a/b', true],
  ['/a', '/ab', false],
  ['/a/b', '/a', false],
  ['/', '/a', true],
  ['', 'a', true],
])('containsPath(%j, %j) is %j', (ancestorPath, path, expected) => {
  expect(containsPath(ancestorPath, path)).toBe(expected);
});
