import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DriveFiles } from '../drive-model/driveFiles';
import type { DriveItem, DriveState } from '../drive-model/driveItem';
import { DriveModel } from '../drive-model/driveModel';
import {
  BLOCK_BYTES,
  DiskStorage,
  memoryStorage,
  storeBlocks,
  type ContentStorage,
} from './contentStorage';

const FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 200;

export interface AccountDrive {
  model: DriveModel;
  files: DriveFiles;
  storage: ContentStorage;
  /** Writes pending changes of a persisted drive at once. */
  flushState?: () => void;
}

interface StoredDrive extends Omit<DriveState, 'items'> {
  version: number;
  items: Omit<DriveItem, 'content'>[];
}

function readState(statePath: string, storage: DiskStorage): DriveState {
  const { version, items, ...rest } = JSON.parse(readFileSync(statePath, 'utf8')) as StoredDrive;
  if (version !== FORMAT_VERSION) {
    throw new Error(`${statePath} has version ${version}, expected ${FORMAT_VERSION}`);
  }
  return {
    ...rest,
    items: items.map((item) => ({
      ...item,
      content: storage.openContent(item.file.md5 ?? '', item.file.size),
    })),
  };
}

function writeState(statePath: string, storage: DiskStorage, state: DriveState): void {
  for (const { content } of state.items) {
    // Content that was written to the model directly has not passed through the storage.
    if (content.size > 0 && !storage.hasContent(content.md5)) {
      storeBlocks(storage, content.readBlocks(BLOCK_BYTES));
    }
  }
  const items = state.items.map(({ file, explicitlyTrashed }) => ({ file, explicitlyTrashed }));
  const storedDrive: StoredDrive = { version: FORMAT_VERSION, ...state, items };
  writeFileSync(`${statePath}.tmp`, JSON.stringify(storedDrive));
  renameSync(`${statePath}.tmp`, statePath);
}

export function createMemoryDrive(accountId: string): AccountDrive {
  const model = new DriveModel({ idPrefix: accountId });
  return { model, files: new DriveFiles(model), storage: memoryStorage };
}

/** Everything survives a restart except unfinished uploads, whose URIs expire. */
export function openPersistedDrive(accountId: string, dataDirectory: string): AccountDrive {
  const directory = join(dataDirectory, `drive-${encodeURIComponent(accountId)}`);
  const statePath = join(directory, 'drive.json');
  const storage = new DiskStorage(join(directory, 'contents'));
  const state = existsSync(statePath) ? readState(statePath, storage) : undefined;
  storage.pruneContents(new Set(state?.items.map(({ file }) => file.md5)));

  let saveTimer: NodeJS.Timeout | number | undefined;
  const model = new DriveModel({
    idPrefix: accountId,
    state,
    onChange() {
      saveTimer ??= setTimeout(flushState, SAVE_DELAY_MS);
    },
  });

  function flushState(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    writeState(statePath, storage, model.getState());
  }

  return { model, files: new DriveFiles(model), storage, flushState };
}
