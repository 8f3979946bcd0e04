import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

const outputDirectory = new URL('../../lib/', import.meta.url);
const bundle = readFileSync(new URL('index.js', outputDirectory), 'utf8');
const manifest = readFileSync(new URL('package.json', outputDirectory), 'utf8');

test('the manifest names no workspace package', () => {
  expect(manifest).not.toContain('@pairfold/');
});

test("the bundle requires exactly the manifest's dependencies", () => {
  const packageNames = [...bundle.matchAll(/require\("([^"/]+)/g)].map((match) => match[1]);

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(JSON.parse(manifest).dependencies)));
});

test('the bundle has no test value and no emulator branch', () => {
  expect(bundle).not.toMatch(/test-|127\.0\.0\.1|emulator/i);
});
