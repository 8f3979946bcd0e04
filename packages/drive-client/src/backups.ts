import {
  assertBackupSize,
  BACKUP_DIRECTORY_NAME,
  DRIVE_ROOT_ALIAS,
  formatBackupName,
  type DriveFile,
} from '@pairfold/domain';

import type { DriveApi } from './driveApi';
import { parseFileResponse } from './fileResource';
import { buildChildrenQuery, quoteQueryValue, searchFiles } from './listing';
import { createFolder, getMeta } from './metadata';
import { assertSuccess } from './responseErrors';
import { buildContentUrl } from './transfers';
import { buildMultipartRequest } from './uploadRequests';

/** Listings lag and names are not unique, so a drive can have several. */
async function findBackupDirectories(api: DriveApi): Promise<DriveFile[]> {
  const nameTerm = `name=${quoteQueryValue(BACKUP_DIRECTORY_NAME)}`;
  const files = await searchFiles(api, `${buildChildrenQuery([DRIVE_ROOT_ALIAS])} and ${nameTerm}`);
  // `name=` ignores case.
  return files.filter(({ type, name }) => type === 'directory' && name === BACKUP_DIRECTORY_NAME);
}

export async function listBackups(api: DriveApi): Promise<DriveFile[]> {
  const directories = await findBackupDirectories(api);
  const listings = await Promise.all(
    directories.map(({ id }) => searchFiles(api, buildChildrenQuery([id]))),
  );
  return listings
    .flat()
    .filter((file) => file.type === 'file')
    .sort((first, second) => second.modifiedTime - first.modifiedTime);
}

export async function readBackup(api: DriveApi, fileId: string): Promise<string> {
  assertBackupSize(await getMeta(api, fileId));
  const response = await api.sendRequest({ method: 'GET', url: buildContentUrl(api, fileId) });
  assertSuccess(response);
  return response.bodyText;
}

export async function writeBackup(api: DriveApi, json: string): Promise<DriveFile> {
  const directory =
    (await findBackupDirectories(api))[0] ??
    (await createFolder(api, DRIVE_ROOT_ALIAS, BACKUP_DIRECTORY_NAME));
  const target = { parentId: directory.id, name: formatBackupName(new Date()) };
  return parseFileResponse(
    await api.sendRequest(buildMultipartRequest(api, target, { type: 'text', text: json })),
  );
}
