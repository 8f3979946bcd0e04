import { createNodeFileSystem } from '../node/nodeFileSystem';
import { parseCliOptions, USAGE, type CliOptions } from './cliOptions';
import { createCliPair } from './cliPair';

function readOptions(): CliOptions {
  try {
    return parseCliOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(1);
  }
}

async function runCli(): Promise<void> {
  const runs = await createCliPair(readOptions(), createNodeFileSystem()).runSync();
  runs.forEach((run) => console.log(JSON.stringify(run)));
  process.exitCode = runs.at(-1)?.result === 'success' ? 0 : 1;
}

void runCli();
