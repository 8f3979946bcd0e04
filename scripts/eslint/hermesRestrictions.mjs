const message = 'Hermes or React Native lacks this API, although Node has it.';

const MISSING_GLOBALS = [
  'Buffer',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'TransformStream',
  'WritableStream',
  'crypto',
  'document',
  'process',
  'structuredClone',
  'window',
];

const MISSING_PROPERTIES = [
  { object: 'AbortSignal', property: 'abort' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

export const hermesRestrictions = {
  files: ['apps/mobile/src/**', 'packages/*/src/**'],
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...MISSING_PROPERTIES.map((restriction) => ({ ...restriction, message })),
    ],
  },
};
