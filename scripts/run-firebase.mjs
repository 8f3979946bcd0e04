// Builds the functions and runs the Auth, Firestore and Functions emulators, with no Firebase
// account. The only outside requests download the CLI and the Firestore emulator, when missing.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { tsImport } from 'tsx/esm/api';

const USAGE = 'Usage: run-firebase.mjs (start | exec "COMMAND") [--data-directory DIRECTORY]';
const CLI_PACKAGE = 'firebase-tools@14.27.0';

const rootDirectory = dirname(import.meta.dirname);
const parametersPath = join(rootDirectory, 'services/functions/.env.local');
const secretsPath = join(rootDirectory, 'services/functions/lib/.secret.local');
const configuration = await tsImport('../dev/firebase/testConfiguration.ts', import.meta.url);

function parseCommandLine() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'data-directory': { type: 'string' } },
  });
  const [mode, command] = positionals;
  if (positionals.length !== { start: 1, exec: 2 }[mode]) {
    throw new Error(USAGE);
  }
  return { command, dataDirectory: values['data-directory'] };
}

function checkJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

async function checkPorts() {
  for (const [emulatorName, port] of Object.entries(configuration.EMULATOR_PORTS)) {
    const server = createServer().listen(port, configuration.LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use. The Firebase ${emulatorName} emulator needs it.`);
    });
    await once(server.close(), 'close');
  }
}

function writeEnvironmentFile(path, variables) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path, lines.join(''));
}

function createCliEnvironment(temporaryDirectory) {
  // No variable disables the request for the message of the day, but a recent fetch time does.
  const configstoreDirectory = join(temporaryDirectory, 'configstore');
  mkdirSync(configstoreDirectory);
  writeFileSync(
    join(configstoreDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    COMMAND_DIRECTORY: process.cwd(),
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    XDG_CONFIG_HOME: temporaryDirectory,
  };
}

function createCliArguments({ command, dataDirectory }) {
  const cliArguments = command
    ? ['emulators:exec', `cd "$COMMAND_DIRECTORY" && ${command}`]
    : ['emulators:start'];
  cliArguments.push('--config', join(rootDirectory, 'firebase.json'));
  cliArguments.push('--project', configuration.TEST_PROJECT_ID);
  cliArguments.push('--only', Object.keys(configuration.EMULATOR_PORTS).join(','));
  if (dataDirectory) {
    // An export replaces its whole target, so it gets a subdirectory of its own.
    const exportDirectory = resolve(dataDirectory, 'firebase-export');
    mkdirSync(dataDirectory, { recursive: true });
    cliArguments.push('--import', exportDirectory, '--export-on-exit', exportDirectory);
  }
  return cliArguments;
}

/** Prefers an installed CLI, which already has the Firestore emulator's JAR. */
function spawnCli(cliArguments, temporaryDirectory) {
  const env = createCliEnvironment(temporaryDirectory);
  // The CLI writes its logs to `cwd`. `detached` keeps the terminal's signals away from it.
  const options = {
    cwd: temporaryDirectory,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  };
  const isInstalled = env.PATH.split(delimiter).some((path) => existsSync(join(path, 'firebase')));
  return isInstalled
    ? spawn('firebase', cliArguments, { ...options, env: { ...env, npm_config_offline: 'true' } })
    : spawn('npx', ['--yes', CLI_PACKAGE, ...cliArguments], { ...options, env });
}

function signalProcessGroup(cliProcess, signal) {
  try {
    process.kill(-cliProcess.pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

async function waitForExit(cliProcess) {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      // After a second signal the CLI would exit and leave the Firestore emulator running.
      if (!isStopping) {
        isStopping = true;
        signalProcessGroup(cliProcess, 'SIGINT');
      }
    });
  }
  const [exitCode] = await once(cliProcess, 'exit');
  // A function runtime that was still starting outlives the CLI.
  signalProcessGroup(cliProcess, 'SIGKILL');
  return exitCode ?? 1;
}

async function runEmulators() {
  const commandLine = parseCommandLine();
  checkJava();
  await checkPorts();
  await import('../services/functions/build.mjs');
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'pairfold-firebase-'));
  try {
    writeEnvironmentFile(parametersPath, configuration.TEST_FUNCTION_PARAMETERS);
    writeEnvironmentFile(secretsPath, {
      OAUTH_CLIENT_SECRET: configuration.TEST_OAUTH_CLIENT_SECRET,
    });
    return await waitForExit(spawnCli(createCliArguments(commandLine), temporaryDirectory));
  } finally {
    for (const path of [temporaryDirectory, parametersPath, secretsPath]) {
      rmSync(path, { recursive: true, force: true });
    }
  }
}

try {
  process.exitCode = await runEmulators();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
