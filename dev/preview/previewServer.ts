import { createServer } from 'node:http';
import { join } from 'node:path';

import { createServer as createViteServer, mergeConfig, type InlineConfig } from 'vite';

import { listenOnLoopback, type LoopbackServer } from '../node/loopbackServer';
import { attachBridge, type BridgeOptions } from './bridge/bridgeServer';
import { createReactNativeWebConfig } from './reactNativeWebConfig';

const SOURCE_DIRECTORIES = ['apps/mobile/src', 'dev', 'node_modules', 'packages'];

/** Serves the preview's page, and its bridge to the Node adapters. */
export async function startPreviewServer(
  port: number,
  bridgeOptions: BridgeOptions,
): Promise<LoopbackServer> {
  const httpServer = createServer();
  const vite = await createViteServer(
    mergeConfig(createReactNativeWebConfig(), {
      root: join(import.meta.dirname, 'page'),
      appType: 'mpa',
      server: {
        middlewareMode: true,
        ws: { server: httpServer },
        cors: false,
        forwardConsole: false,
        fs: { allow: SOURCE_DIRECTORIES.map((path) => join(import.meta.dirname, '../..', path)) },
        warmup: { clientFiles: ['device/main.tsx'] },
      },
    } satisfies InlineConfig),
  );
  httpServer.on('request', vite.middlewares);
  const disconnectPages = attachBridge(httpServer, bridgeOptions);
  const { url, close } = await listenOnLoopback(httpServer, port);
  return {
    url,
    async close() {
      disconnectPages();
      await vite.close();
      await close();
    },
  };
}
