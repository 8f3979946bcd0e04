import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createReactNativeWebConfig } from '@pairfold/dev/preview/reactNativeWebConfig';
import { build, mergeConfig, preview } from 'vite';

/**
 * Serves the gallery page as one bundle, which loads faster per scene than separate modules.
 * Resolves with the teardown function. Playwright requires a default export.
 */
export default async function startGalleryServer(): Promise<() => Promise<void>> {
  const bundleDirectory = await mkdtemp(join(tmpdir(), 'pairfold-gallery-bundle-'));
  const config = mergeConfig(createReactNativeWebConfig(), {
    root: join(import.meta.dirname, 'page'),
    build: { outDir: bundleDirectory, minify: false, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const server = await preview(config);
  process.env.GALLERY_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(bundleDirectory, { recursive: true });
  };
}
