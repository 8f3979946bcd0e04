import type { DriveStore, FileSystem } from '@pairfold/domain';

import type { DriveFiles } from '../../drive-model/driveFiles';
import type { DriveModel } from '../../drive-model/driveModel';
import type { ContractSubject, SubjectTest, TestApi } from '../testApi';

export const CONTRACT_CHUNK_BYTES = 2 * 1024 * 1024;

export interface DriveStoreSubject extends ContractSubject {
  /** Uses chunks of `CONTRACT_CHUNK_BYTES`. */
  store: DriveStore;
  /** The empty drive behind `store`. */
  model: DriveModel;
  files: DriveFiles;
  fileSystem: FileSystem;
  /** An unused path in an existing directory of `fileSystem`. */
  localPath: string;
}

export interface DriveStoreSuite {
  test: SubjectTest<DriveStoreSubject>;
  expect: TestApi['expect'];
}
