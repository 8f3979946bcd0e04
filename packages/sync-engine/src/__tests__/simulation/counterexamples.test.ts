import { test } from 'vitest';

import { createPair, TODAY } from '../pairFixture';

test('two phones with a file and a directory of one name stop renaming them', async () => {
  const first = createPair();
  const second = createPair('two_way_confirm', { model: first.drive.model });
  first.local.writeFile('e', 'file');
  second.local.writeFile('e/s', 'nested');

  for (const phone of [first, second, first, second]) {
    await phone.runSync();
  }

  const expectedFiles = { 'e/s': 'nested', [`e (remote ${TODAY})`]: 'file' };
  await first.expectConverged(expectedFiles);
  await second.expectConverged(expectedFiles);
});
