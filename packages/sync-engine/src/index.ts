export type * from './syncEngine';
