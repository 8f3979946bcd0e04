import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

export interface Command {
  executable: string;
  argumentList: string[];
  /** Replaces the inherited environment. */
  environment?: NodeJS.ProcessEnv;
}

export interface ProcessResult {
  /** Null when a signal ended the process. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningProcess {
  child: ChildProcess;
  result: Promise<ProcessResult>;
}

export function startProcess({ executable, argumentList, environment }: Command): RunningProcess {
  const child = spawn(executable, argumentList, {
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
    ([stdout, stderr]) => ({ exitCode: child.exitCode, stdout, stderr }),
  );
  return { child, result };
}
