import {
  BACKUP_FORMAT_VERSION,
  INTERVAL_MINUTES_OPTIONS,
  LOCAL_STORAGES,
  SYNC_TYPES,
  type BackupPair,
  type ConfigBackup,
  type PairFilters,
  type Settings,
} from '@pairfold/domain';
import Joi from 'joi';

import type { UnreadableBackupCause } from '../appServices';

/** A pair's ID names its state directory, and a drive ID goes into URLs and queries. */
const idSchema = Joi.string().pattern(/^[\w-]{1,200}$/);
/** Pair IDs are also keys of plain objects, which rules out names such as `constructor`. */
const pairIdSchema = idSchema.invalid(...Object.getOwnPropertyNames(Object.prototype));
const dateTimeSchema = Joi.string().isoDate();
const absolutePathSchema = Joi.string()
  .max(4096)
  .pattern(/^\/[^\0]*$/);

const settingsSchema = Joi.object<Settings>({
  autoSync: Joi.boolean(),
  intervalMinutes: Joi.number().valid(...INTERVAL_MINUTES_OPTIONS),
  wifiOnly: Joi.boolean(),
  chargingOnly: Joi.boolean(),
  lastAutoRunAt: dateTimeSchema.allow(null),
});

const filtersSchema = Joi.object<PairFilters>({
  patterns: Joi.array().items(Joi.string().allow('').optional()),
  maxFileSizeBytes: Joi.number().min(0).allow(null),
  excludeHiddenFiles: Joi.boolean(),
});

const pairSchema = Joi.object<BackupPair>({
  id: pairIdSchema,
  accountId: Joi.string().max(200),
  localUri: absolutePathSchema,
  localStorage: Joi.string().valid(...LOCAL_STORAGES),
  remoteFolderId: idSchema,
  remotePath: Joi.string(),
  remoteAncestorIds: Joi.array().items(idSchema.optional()),
  syncType: Joi.string().valid(...SYNC_TYPES),
  filters: filtersSchema,
  createdAt: dateTimeSchema,
});

const backupSchema = Joi.object<ConfigBackup>({
  version: Joi.number().valid(BACKUP_FORMAT_VERSION),
  createdAt: dateTimeSchema,
  settings: settingsSchema,
  pairs: Joi.array().items(pairSchema.optional()).unique('id'),
}).prefs({ presence: 'required', stripUnknown: { objects: true } });

const newerBackupSchema = Joi.object({
  version: Joi.number().greater(BACKUP_FORMAT_VERSION).required(),
}).unknown();

export function parseBackup(text: string): ConfigBackup | UnreadableBackupCause {
  // trim also removes the byte order mark that some editors write.
  const json = text.trim();
  if (json === '') {
    return 'empty';
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return 'invalid_json';
  }
  if (!newerBackupSchema.validate(value).error) {
    return 'newer_version';
  }
  const result = backupSchema.validate(value);
  return result.error ? 'invalid_schema' : result.value;
}
