/** ISO 8601 in UTC, as `Date.prototype.toISOString` writes it. Used for records that users see. */
export type IsoDateTime = string;

/** Milliseconds since 1970-01-01 UTC. Used for file times, which the engine compares in bulk. */
export type EpochMs = number;

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** LogEntries, SyncRuns and local trash entries are pruned at this age. */
export const RETENTION_DAYS = 30;
