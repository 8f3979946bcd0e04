import {
  CancelledError,
  FileSystemError,
  OfflineError,
  TransientError,
  type FileSystem,
  type FileSystemErrorCode,
  type HttpDownloadRequest,
  type HttpRequest,
  type HttpResponse,
} from '@pairfold/domain';

/** One WebSocket carries every call, because a browser opens only six HTTP connections per host. */
export const BRIDGE_PATH = '/bridge';

export type SerializedRequest<Request> = Omit<Request, 'signal' | 'onProgress'>;

export interface HttpFunctions {
  sendRequest(requestId: number, request: SerializedRequest<HttpRequest>): Promise<HttpResponse>;
  downloadFile(
    requestId: number,
    request: SerializedRequest<HttpDownloadRequest>,
  ): Promise<HttpResponse>;
  abortRequest(requestId: number): void;
}

export interface FileLocation {
  /** The owner of the drive that holds `path`, or null for a path on the device. */
  accountId: string | null;
  path: string;
}

export interface ListedItem {
  name: string;
  isDirectory: boolean;
  size: number;
}

export type ItemContent =
  { type: 'text'; text: string } | { type: 'image'; dataUrl: string } | { type: 'other' };

/** The panel's changes, which bypass the app as those of another app or device would. */
export interface PanelFunctions {
  listItems(location: FileLocation): Promise<ListedItem[]>;
  readItem(location: FileLocation): ItemContent;
  writeItem(location: FileLocation, text: string): void;
  deleteItem(location: FileLocation): void;
  /** Null removes the limit. */
  setLinkSpeed(megabitsPerSecond: number | null): void;
}

export type ServerFunctions = FileSystem & HttpFunctions & PanelFunctions;

export interface ClientFunctions {
  reportProgress(requestId: number, byteCount: number): void;
}

interface SerializedError {
  errorName: string;
  message: string;
  code: FileSystemErrorCode;
}

function replaceError(_key: string, value: unknown): unknown {
  if (!(value instanceof Error)) {
    return value;
  }
  return { errorName: value.name, message: value.message, code: (value as FileSystemError).code };
}

function reviveError(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('errorName' in value)) {
    return value;
  }
  const { errorName, message, code } = value as SerializedError;
  switch (errorName) {
    case 'FileSystemError':
      return new FileSystemError(code, message);
    case 'OfflineError':
      return new OfflineError(message);
    case 'TransientError':
      return new TransientError(message);
    case 'CancelledError':
      return new CancelledError(message);
    default:
      return new Error(message);
  }
}

/** The birpc options of both ends. Errors keep the classes that the ports specify. */
export const CHANNEL_OPTIONS = {
  serialize: (message: unknown): string => JSON.stringify(message, replaceError),
  deserialize: (data: unknown): unknown => JSON.parse(String(data), reviveError),
  // A transfer can take any time, and the Node adapter has its own idle timeout.
  timeout: -1,
};
