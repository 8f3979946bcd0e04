import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';

const REPORTED_LINE_COUNT = 15;
const LOG_POLL_INTERVAL_MS = 100;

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
  /** Resolves when the process ends, with a message that gives the cause. */
  exited: Promise<string>;
  close(): Promise<void>;
}

/** Runs a server in its own Node process, with its output in a log file. */
export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  const { name, nodeArguments, readyText, logPath } = options;
  // A pipe would break when this process crashes, and the server could then not finish stopping.
  const logFile = openSync(logPath, 'w');
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', logFile, logFile],
    env: { ...process.env, FORCE_COLOR: undefined, NO_COLOR: '1' },
  });
  closeSync(logFile);
  process.once('exit', () => child.kill('SIGTERM'));
  const readLog = (): string => readFileSync(logPath, 'utf8').trim();

  const ready = new Promise<void>((resolve) => {
    const timer = setInterval(() => {
      if (readLog().includes(readyText)) {
        clearInterval(timer);
        resolve();
      }
    }, LOG_POLL_INTERVAL_MS);
    child.once('exit', () => clearInterval(timer));
  });
  const exited = once(child, 'exit').then(() =>
    child.exitCode
      ? readLog().split('\n').slice(-REPORTED_LINE_COUNT).join('\n')
      : `${name} ended with ${child.signalCode ?? 'code 0'}. See ${logPath}.`,
  );
  return {
    ready,
    exited,
    async close() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
