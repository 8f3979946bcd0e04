export type HttpBodyPart =
  { type: 'text'; text: string } | { type: 'file'; path: string; offset: number; length: number };

interface HttpRequestBase {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the number of body bytes that this request has transferred so far. */
  onProgress?: (byteCount: number) => void;
}

export interface HttpRequest extends HttpRequestBase {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** Sent concatenated. File parts stream without entering the JavaScript heap. */
  body?: HttpBodyPart[];
}

export interface HttpDownloadRequest extends HttpRequestBase {
  targetPath: string;
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  bodyText: string;
}

/**
 * Resolves for every HTTP status, 308 included. Rejects with `OfflineError` when no connection
 * can be made, `TransientError` on a timeout or dropped connection, `CancelledError` on abort,
 * and `FileSystemError` when a file part is missing or short or `targetPath` cannot be written.
 */
export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /**
   * Performs a GET. A 200 body replaces `targetPath` and a 206 body is appended to it; the bytes
   * received before a rejection stay there. Any other body is returned as `bodyText`.
   */
  downloadFile(request: HttpDownloadRequest): Promise<HttpResponse>;
}
