import type {
  AccessTokenProvider,
  HttpClient,
  HttpDownloadRequest,
  HttpRequest,
  HttpResponse,
} from '@pairfold/domain';

// Drive compresses a response only when the user agent contains "gzip".
const USER_AGENT = 'Pairfold (gzip)';

export const FILES_PATH = '/drive/v3/files';

export type QueryParameters = Record<string, string | number | undefined>;

export interface DriveApiOptions {
  /** The origin in front of `/drive/v3`, such as `https://www.googleapis.com`. */
  baseUrl: string;
  httpClient: HttpClient;
  tokenProvider: AccessTokenProvider;
}

/** An `HttpClient` that authorizes each request, and repeats it once after a rejected token. */
export interface DriveApi extends HttpClient {
  buildUrl(path: string, parameters: QueryParameters): string;
  isDriveUrl(url: string): boolean;
}

export function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}

export function encodeJsonBody(
  value: object,
  headers?: Record<string, string>,
): Pick<HttpRequest, 'headers' | 'body'> {
  return {
    headers: { 'Content-Type': 'application/json; charset=UTF-8', ...headers },
    body: [{ type: 'text', text: JSON.stringify(value) }],
  };
}

export function createDriveApi({ baseUrl, httpClient, tokenProvider }: DriveApiOptions): DriveApi {
  const origin = baseUrl.replace(/\/+$/, '');

  async function sendAuthorized<Request extends HttpRequest | HttpDownloadRequest>(
    request: Request,
    sendRequest: (request: Request) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const sendWithToken = (token: string): Promise<HttpResponse> =>
      sendRequest({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}`, 'User-Agent': USER_AGENT },
      });
    const token = await tokenProvider.getAccessToken();
    const response = await sendWithToken(token);
    return response.status === 401
      ? sendWithToken(await tokenProvider.refreshAccessToken(token))
      : response;
  }

  return {
    buildUrl(path, parameters) {
      const query = Object.entries(parameters).flatMap(([name, value]) =>
        value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
      );
      return `${origin}${path}?${query.join('&')}`;
    },
    isDriveUrl: (url) => url.startsWith(`${origin}/`),
    sendRequest: (request) =>
      sendAuthorized(request, (authorized) => httpClient.sendRequest(authorized)),
    downloadFile: (request) =>
      sendAuthorized(request, (authorized) => httpClient.downloadFile(authorized)),
  };
}
