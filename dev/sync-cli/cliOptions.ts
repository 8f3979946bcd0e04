import { existsSync, realpathSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import {
  CONFLICT_CHOICES,
  containsPath,
  SYNC_TYPES,
  type ConflictChoice,
  type SyncType,
} from '@pairfold/domain';
import { isAlwaysExcluded } from '@pairfold/sync-engine';

export const USAGE = `Usage: node sync-cli.cjs --local-directory DIR --remote-folder-id ID --sync-type TYPE
  --state-directory DIR --drive-url URL --access-token TOKEN
  [--conflict-choice ${CONFLICT_CHOICES.join('|')}] [--confirm-deletions]`;

const OPTION_TYPES = {
  'local-directory': { type: 'string' },
  'remote-folder-id': { type: 'string' },
  'sync-type': { type: 'string' },
  'state-directory': { type: 'string' },
  'drive-url': { type: 'string' },
  'access-token': { type: 'string' },
  'conflict-choice': { type: 'string' },
  'confirm-deletions': { type: 'boolean' },
} as const;

/** The drive chooses these values, so they can start with any character. */
const OPAQUE_OPTIONS = ['--remote-folder-id', '--access-token'];

type StringOptionName = Exclude<keyof typeof OPTION_TYPES, 'confirm-deletions'>;

export interface CliOptions {
  localDirectory: string;
  remoteFolderId: string;
  syncType: SyncType;
  stateDirectory: string;
  driveUrl: string;
  accessToken: string;
  conflictChoice?: ConflictChoice;
  confirmDeletions?: boolean;
}

/** A directory that is missing for a while keeps its path, and so its FileIndex. */
function getCanonicalPath(path: string): string {
  return existsSync(path)
    ? realpathSync(path)
    : join(getCanonicalPath(dirname(path)), basename(path));
}

/** `parseArgs` accepts a value that starts with a hyphen only in the form `--name=value`. */
function inlineOpaqueValues(cliArguments: string[]): string[] {
  const [name, value, ...remainingArguments] = cliArguments;
  if (name === undefined || value === undefined) {
    return cliArguments;
  }
  return OPAQUE_OPTIONS.includes(name)
    ? [`${name}=${value}`, ...inlineOpaqueValues(remainingArguments)]
    : [name, ...inlineOpaqueValues([value, ...remainingArguments])];
}

/** Throws an error that names the offending option. */
export function parseCliOptions(cliArguments: string[]): CliOptions {
  const { values } = parseArgs({ args: inlineOpaqueValues(cliArguments), options: OPTION_TYPES });

  function getValue(name: StringOptionName): string {
    const value = values[name];
    if (!value) {
      throw new Error(`--${name} requires a value`);
    }
    return value;
  }

  function getChoice<Choice extends string>(
    name: StringOptionName,
    choices: readonly Choice[],
  ): Choice {
    const choice = choices.find((candidate) => candidate === getValue(name));
    if (!choice) {
      throw new Error(`--${name} is "${values[name]}", expected one of ${choices.join(', ')}`);
    }
    return choice;
  }

  const options: CliOptions = {
    localDirectory: getCanonicalPath(resolve(getValue('local-directory'))),
    remoteFolderId: getValue('remote-folder-id'),
    syncType: getChoice('sync-type', SYNC_TYPES),
    stateDirectory: getCanonicalPath(resolve(getValue('state-directory'))),
    driveUrl: getValue('drive-url'),
    accessToken: getValue('access-token'),
    conflictChoice:
      'conflict-choice' in values ? getChoice('conflict-choice', CONFLICT_CHOICES) : undefined,
    confirmDeletions: values['confirm-deletions'],
  };
  const { driveUrl, localDirectory, stateDirectory } = options;
  if (!/^https?:\/\//.test(driveUrl) || !URL.canParse(driveUrl)) {
    throw new Error(`--drive-url is "${driveUrl}", expected an http or https origin`);
  }
  if (containsPath(localDirectory, stateDirectory) && !isAlwaysExcluded(stateDirectory)) {
    throw new Error(`--state-directory ${stateDirectory} lies inside --local-directory`);
  }
  return options;
}

/** The inverse of `parseCliOptions`. */
export function formatCliArguments(options: CliOptions): string[] {
  return [
    `--local-directory=${options.localDirectory}`,
    `--remote-folder-id=${options.remoteFolderId}`,
    `--sync-type=${options.syncType}`,
    `--state-directory=${options.stateDirectory}`,
    `--drive-url=${options.driveUrl}`,
    `--access-token=${options.accessToken}`,
    ...(options.conflictChoice ? [`--conflict-choice=${options.conflictChoice}`] : []),
    ...(options.confirmDeletions ? ['--confirm-deletions'] : []),
  ];
}
