import { expect, test } from 'vitest';

import { isSyncTypeAllowed, SYNC_TYPES } from '../folderPair';

test('primary storage allows every sync type', () => {
  expect(SYNC_TYPES.filter((syncType) => isSyncTypeAllowed(syncType, 'primary'))).toHaveLength(6);
});

test.each(['internal', 'sdcard', 'system'] as const)(
  '%s storage allows only upload_only and disabled',
  (localStorage) => {
    const allowedTypes = SYNC_TYPES.filter((syncType) => isSyncTypeAllowed(syncType, localStorage));

    expect(allowedTypes).toEqual(['upload_only', 'disabled']);
  },
);
