import { fileURLToPath } from 'node:url';

import type { Command } from '../node/childProcess';
import { formatCliArguments, type CliOptions } from './cliOptions';

const CLI_PATH = fileURLToPath(new URL('../dist/sync-cli.cjs', import.meta.url));

/** Runs the output of `npm run build:cli`. */
export function buildCliCommand(options: CliOptions): Command {
  return { executable: process.execPath, argumentList: [CLI_PATH, ...formatCliArguments(options)] };
}
