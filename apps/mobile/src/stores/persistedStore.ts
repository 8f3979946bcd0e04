import { joinPath, type FileSystem } from '@pairfold/domain';
import pLimit from 'p-limit';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerVersionError } from './newerVersionError';
import { createStateFile } from './stateFile';

const STATE_FORMAT_VERSION = 1;

export interface PersistedStore<State> {
  /** `setState` applies at once and saves in the background. */
  store: StoreApi<State>;
  /** Until this has succeeded nothing is written, so defaults never replace an unread file. */
  loadState(): Promise<void>;
  /** Saves first and applies afterwards, so a rejection changes nothing. `update` must be pure. */
  saveChange(update: (state: State) => Partial<State>): Promise<void>;
  /** Resolves when the background saves that were started so far have settled. */
  flushWrites(): Promise<void>;
}

export interface StorageEnvironment {
  fileSystem: FileSystem;
  appDirectory: string;
  onBackgroundSaveError: (fileName: string, error: unknown) => void;
}

export interface StoreDefinition<State> {
  fileName: string;
  initialState: State;
  keepsCopies?: boolean;
  /** Receives unvalidated JSON. Returning false or throwing marks that copy as corrupt. */
  isValidState: (state: State) => boolean;
  /** Removes values that are meaningless after a restart. */
  toStoredState?: (state: State) => State;
}

function parseStoredValue<State>(
  text: string,
  { fileName, isValidState }: StoreDefinition<State>,
): StorageValue<State> | null {
  let value: Required<StorageValue<State>>;
  try {
    value = JSON.parse(text) as Required<StorageValue<State>>;
    if (value.version === STATE_FORMAT_VERSION) {
      return isValidState(value.state) ? value : null;
    }
  } catch {
    return null;
  }
  if (value.version > STATE_FORMAT_VERSION) {
    throw new NewerVersionError(
      `${fileName} has version ${value.version}, expected ${STATE_FORMAT_VERSION}`,
    );
  }
  return null;
}

export function createPersistedStore<State extends object>(
  { fileSystem, appDirectory, onBackgroundSaveError }: StorageEnvironment,
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const { fileName, initialState, keepsCopies = false, toStoredState } = definition;
  const file = createStateFile(fileSystem, joinPath(appDirectory, fileName), keepsCopies);
  const runExclusively = pLimit(1);
  let loadError: unknown;

  async function writeState(state: State): Promise<void> {
    if (!store.persist.hasHydrated()) {
      throw new Error(`${fileName} cannot be saved because it has not been loaded`);
    }
    const value = { version: STATE_FORMAT_VERSION, state: toStoredState?.(state) ?? state };
    await file.writeText(JSON.stringify(value));
  }

  const storage: PersistStorage<State> = {
    getItem: () => file.readValue((text) => parseStoredValue(text, definition)),
    // The state is read when the write starts, so it includes a saveChange that was in progress.
    setItem: () =>
      runExclusively(() => writeState(store.getState())).catch((error: unknown) =>
        onBackgroundSaveError(fileName, error),
      ),
    removeItem: () => runExclusively(() => writeState(initialState)),
  };

  const store = createStore<State>()(
    persist(() => initialState, {
      name: fileName,
      version: STATE_FORMAT_VERSION,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  return {
    store,
    async loadState() {
      // rehydrate resolves after a failure too, and reports it only to onRehydrateStorage.
      await store.persist.rehydrate();
      if (!store.persist.hasHydrated()) {
        throw loadError;
      }
    },
    saveChange: (update) =>
      runExclusively(async () => {
        const nextState = { ...store.getState(), ...update(store.getState()) };
        if (!definition.isValidState(nextState)) {
          throw new Error(`The change would leave ${fileName} with a state that cannot be loaded`);
        }
        await writeState(nextState);
        store.setState(update);
      }),
    flushWrites: () => runExclusively(() => undefined),
  };
}
