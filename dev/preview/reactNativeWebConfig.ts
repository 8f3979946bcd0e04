import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** react-native-animatable publishes JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** The Vite settings that render the app through react-native-web. */
export function createReactNativeWebConfig(): InlineConfig {
  const rendererManifest = createRequire(import.meta.url).resolve('react-native-web/package.json');
  return {
    configFile: false,
    logLevel: 'error',
    clearScreen: false,
    plugins: [react()],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: dirname(rendererManifest) }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}
