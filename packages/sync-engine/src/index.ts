export { createSyncEngine } from './createSyncEngine';
export { isAlwaysExcluded } from './names/exclusions';
export { retryTransient } from './scheduling/retryTransient';
export { getErrorCode } from './syncErrors';
export type * from './syncEngine';
