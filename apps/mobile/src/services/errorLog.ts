import { FileSystemError, type IsoDateTime } from '@pairfold/domain';

const MAX_RECORD_COUNT = 50;

/** Omits the error's message, which can contain file names, URLs and tokens. */
interface ErrorRecord {
  at: IsoDateTime;
  operation: string;
  errorName: string;
  errorCode: string | null;
}

/** Failures of work that no screen awaits, kept in memory for diagnostics. */
export interface ErrorLog {
  recordError: (operation: string, error: unknown) => void;
  /** Resolves with the result of `task`, or records its rejection and resolves with null. */
  runGuarded: <Result>(operation: string, task: () => Promise<Result>) => Promise<Result | null>;
  getRecords: () => ErrorRecord[];
}

export function createErrorLog(): ErrorLog {
  let records: ErrorRecord[] = [];

  function recordError(operation: string, error: unknown): void {
    const record = {
      at: new Date().toISOString(),
      operation,
      errorName: error instanceof Error ? error.name : typeof error,
      errorCode: error instanceof FileSystemError ? error.code : null,
    };
    records = [...records, record].slice(-MAX_RECORD_COUNT);
  }

  return {
    recordError,
    async runGuarded(operation, task) {
      try {
        return await task();
      } catch (error) {
        recordError(operation, error);
        return null;
      }
    },
    getRecords: () => records,
  };
}
