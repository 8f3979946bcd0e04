export { createSyncEngine } from './createSyncEngine';
export { isAlwaysExcluded } from './names/exclusions';
export { retryTransient } from './scheduling/retryTransient';
export type * from './syncEngine';
