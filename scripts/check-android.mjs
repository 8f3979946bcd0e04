// Runs the steps of an Android release build that need no Android SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 3_500_000;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const KOTLIN_MODULE_PATH = 'android/app/src/main/java/app/pairfold/system/PairfoldSystemModule.kt';

const rootDirectory = path.resolve(import.meta.dirname, '..');
const appDirectory = path.join(rootDirectory, 'apps/mobile');
const nodeModulesDirectory = path.join(rootDirectory, 'node_modules');

function runCommand(command, commandArguments) {
  const options = { cwd: appDirectory, encoding: 'utf8' };
  const { status, stdout, stderr, error } = spawnSync(command, commandArguments, options);
  const commandLine = [command, ...commandArguments].join(' ');
  assert(status === 0, `${commandLine} failed:\n${error?.message ?? stdout + stderr}`);
  return stdout;
}

function runReactNative(...commandArguments) {
  const cliPath = path.join(nodeModulesDirectory, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Returns the paths of the bundled modules. */
function checkBundle(bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    '--platform=android',
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  );

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devPaths = sources.filter((source) => source.startsWith(path.join(rootDirectory, 'dev/')));
  assert(devPaths.length === 0, `The release bundle contains:\n${devPaths.join('\n')}`);

  const { size } = fs.statSync(bundlePath);
  const sizeText = `${formatMegabytes(size)} (limit ${formatMegabytes(MAX_BUNDLE_BYTES)})`;
  assert(size <= MAX_BUNDLE_BYTES, `The release bundle is ${sizeText}`);
  console.log(`Bundle: ${sizeText}, ${sources.length} modules, none from dev/`);
  return sources;
}

function checkBytecode(bundlePath) {
  const compilerPath = path.join(
    nodeModulesDirectory,
    `hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`Hermes bytecode: ${formatMegabytes(fs.statSync(bytecodePath).size)}`);
}

function checkCodegen(outputDirectory) {
  runReactNative('codegen', '--platform=android', `--outputPath=${outputDirectory}`);
  const specPath = fs
    .readdirSync(outputDirectory, { recursive: true })
    .find((relativePath) => relativePath.endsWith('NativePairfoldSystemSpec.java'));
  assert(specPath, 'Codegen did not generate NativePairfoldSystemSpec.java');

  const javaSource = fs.readFileSync(path.join(outputDirectory, specPath), 'utf8');
  const kotlinSource = fs.readFileSync(path.join(appDirectory, KOTLIN_MODULE_PATH), 'utf8');
  const methodNames = [...javaSource.matchAll(/abstract \w+ (\w+)\(/g)].map((match) => match[1]);
  const missingNames = methodNames.filter(
    (name) => !kotlinSource.includes(`override fun ${name}(`),
  );
  assert(missingNames.length === 0, `${KOTLIN_MODULE_PATH} lacks ${missingNames.join(', ')}`);
  console.log(`Codegen: the Kotlin module overrides all ${methodNames.length} methods of its spec`);
}

/** A bundled package with a Gradle project crashes at import unless it is also linked. */
function checkAutolinking(bundledPaths) {
  const bundledPackageNames = bundledPaths.flatMap(
    (source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source.replaceAll('\\', '/'))?.[1] ?? [],
  );
  const nativeNames = [...new Set(bundledPackageNames)].filter((name) =>
    fs.existsSync(path.join(nodeModulesDirectory, name, 'android')),
  );

  const { dependencies } = JSON.parse(runReactNative('config'));
  const unlinkedNames = nativeNames.filter((name) => !dependencies[name]?.platforms.android);
  assert(unlinkedNames.length === 0, `Not autolinked: ${unlinkedNames.join(', ')}`);
  console.log(`Autolinked:\n  ${nativeNames.sort().join('\n  ')}`);
}

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), 'pairfold-android-'));
try {
  const bundlePath = path.join(outputDirectory, 'index.android.bundle');
  const bundledPaths = checkBundle(bundlePath);
  checkBytecode(bundlePath);
  checkCodegen(outputDirectory);
  checkAutolinking(bundledPaths);
} catch (error) {
  console.error(error instanceof assert.AssertionError ? error.message : error);
  process.exitCode = 1;
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
