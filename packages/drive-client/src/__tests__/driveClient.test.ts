import { defineDriveStoreContract } from '@pairfold/dev/contracts/driveStoreContract';
import { expect, test } from 'vitest';

import { createClientFixture } from './clientFixture';

defineDriveStoreContract({ test, expect }, () => createClientFixture());

test.each([0, 1_000_000])('rejects a chunkSize of %i', async (chunkSize) => {
  await expect(createClientFixture({ chunkSize })).rejects.toThrow('multiple of 262144');
});
