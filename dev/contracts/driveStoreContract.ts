import { defineBackupTests } from './drive-store/backupTests';
import type { DriveStoreSubject } from './drive-store/driveStoreSubject';
import { defineListingTests } from './drive-store/listingTests';
import { defineMetadataTests } from './drive-store/metadataTests';
import { defineResumableUploadTests } from './drive-store/resumableUploadTests';
import { defineTransferTests } from './drive-store/transferTests';
import { bindSubject, type TestApi } from './testApi';

export { CONTRACT_CHUNK_BYTES } from './drive-store/driveStoreSubject';

export function defineDriveStoreContract(
  api: TestApi,
  createSubject: () => DriveStoreSubject | Promise<DriveStoreSubject>,
): void {
  const suite = { test: bindSubject(api, createSubject), expect: api.expect };
  defineListingTests(suite);
  defineMetadataTests(suite);
  defineTransferTests(suite);
  defineResumableUploadTests(suite);
  defineBackupTests(suite);
}
