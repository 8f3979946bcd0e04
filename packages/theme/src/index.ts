export * from './colors';
export * from './dimensions';
export * from './tones';
export * from './typography';
