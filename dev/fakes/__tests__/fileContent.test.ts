import { expect, test } from 'vitest';

import { FileContent, generateContent } from '../fileContent';

const FOUR_GIB = 2 ** 32;

test('bytes in several segments have their real MD5', () => {
  expect(FileContent.from('a').concat('bc').md5).toBe('900150983cd24fb0d6963f7d28e17f72');
});

test('a slice spans segments', () => {
  expect(FileContent.from('abc').concat('def').slice(2, 5).toText()).toBe('cde');
});

test('generated content keeps its MD5 when it is split and joined', () => {
  const content = generateContent(FOUR_GIB + 1, 'video');

  expect(content.slice(0, FOUR_GIB).concat(content.slice(FOUR_GIB)).md5).toBe(content.md5);
});

test('an offset that wraps at 4 GiB changes the MD5 of generated content', () => {
  const content = generateContent(FOUR_GIB + 1, 'video');

  expect(content.slice(0, FOUR_GIB).concat(content.slice(0, 1)).md5).not.toBe(content.md5);
});

test('the seed changes the MD5 of generated content', () => {
  expect(generateContent(100, 'a').md5).not.toBe(generateContent(100, 'b').md5);
});
