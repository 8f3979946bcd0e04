import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

const REPORTED_LINE_COUNT = 15;

export interface ServerProcessOptions {
  name: string;
  /** A script and its arguments. */
  nodeArguments: string[];
  /** The server is ready once a line of its output contains this text. */
  readyText: string;
  logPath: string;
}

export interface ServerProcess {
  ready: Promise<void>;
  /** Resolves when the process ends, with its last lines of output. */
  exited: Promise<string>;
  close(): Promise<void>;
}

/** Runs a server in its own Node process, with its output in a log file. */
export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  const { name, nodeArguments, readyText, logPath } = options;
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, FORCE_COLOR: '0' },
  });
  const logFile = createWriteStream(logPath);
  let lastLines: string[] = [];
  const ready = new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logFile.write(`${line}\n`);
        lastLines = [...lastLines, line].slice(-REPORTED_LINE_COUNT);
        if (line.includes(readyText)) {
          resolve();
        }
      });
    }
  });
  const exited = once(child, 'close').then(async () => {
    await once(logFile.end(), 'close');
    const hasExplainedFailure = Boolean(child.exitCode) && lastLines.length > 0;
    return hasExplainedFailure
      ? lastLines.join('\n')
      : `${name} ended with ${child.signalCode ?? `code ${child.exitCode}`}. See ${logPath}.`;
  });
  return {
    ready,
    exited,
    async close() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
