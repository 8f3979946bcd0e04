// Writes the deployable directory, lib/. It has its own package.json because Cloud Build installs
// devDependencies too, and the workspace packages among them exist in no registry.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const workspaceDirectory = import.meta.dirname;
const outputDirectory = join(workspaceDirectory, 'lib');
const { version, dependencies } = JSON.parse(
  await readFile(join(workspaceDirectory, 'package.json'), 'utf8'),
);

await build({
  absWorkingDir: workspaceDirectory,
  entryPoints: ['src/index.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: Object.keys(dependencies),
});

const manifest = {
  name: 'pairfold-functions',
  version,
  private: true,
  main: 'index.js',
  dependencies,
};
await writeFile(join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
