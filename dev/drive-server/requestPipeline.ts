import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';

import type { Request, RequestHandler, Response } from 'express';
import applyMask from 'json-mask';

import { FileContent } from '../fakes/fileContent';
import type { AccountDrive } from './accountDrive';
import type { ApiRequest, RouteHandler } from './apiRequest';
import { BLOCK_BYTES } from './contentStorage';
import { takeFault, type RequestFault, type ServerFaults } from './faults';
import type { Link } from './link';
import { ApiError, createErrorReply, type Reply } from './reply';

const ERROR_PAGE = '<!DOCTYPE html><title>Error</title><p>The request could not be processed.</p>';

/** Drive API traffic. Bytes are those of the bodies, after compression. */
export interface TrafficCounters {
  requestCount: number;
  receivedBytes: number;
  sentBytes: number;
}

export interface PipelineContext {
  link: Link;
  faults: ServerFaults;
  counters: TrafficCounters;
  /** Resolves with null for a token that is not valid. */
  findDrive(accessToken: string): Promise<AccountDrive | null>;
}

function receiveBody(
  { link, counters }: PipelineContext,
  request: Request,
): AsyncGenerator<Buffer> {
  // A route that stops reading, on invalid input, must still be able to send its error.
  const blocks = request.iterator({ destroyOnReturn: false });
  return link.throttleBlocks<Buffer>('upload', blocks, (byteCount) => {
    counters.receivedBytes += byteCount;
  });
}

function sendBody(
  { link, counters }: PipelineContext,
  content: FileContent,
): AsyncGenerator<Uint8Array> {
  return link.throttleBlocks('download', content.readBlocks(BLOCK_BYTES), (byteCount) => {
    counters.sentBytes += byteCount;
  });
}

async function runHandler(
  context: PipelineContext,
  handleRoute: RouteHandler,
  { request, body }: Pick<ApiRequest, 'request' | 'body'>,
  fault: RequestFault | undefined,
): Promise<Reply> {
  if (fault?.type === 'error') {
    throw new ApiError(fault.status, fault.reason, 'Injected fault');
  }
  if (fault?.type === 'html') {
    const headers = { 'Content-Type': 'text/html' };
    return { status: fault.status, headers, content: FileContent.from(ERROR_PAGE) };
  }
  const accessToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  const drive = accessToken ? await context.findDrive(accessToken) : null;
  if (!drive) {
    throw new ApiError(401, 'authError', 'The access token is missing or not valid');
  }
  const parameters = request.query as ApiRequest['parameters'];
  if (request.method !== 'GET' && !parameters.upload_id && !context.link.admitWrite()) {
    throw new ApiError(403, 'userRateLimitExceeded', 'The write rate limit is exceeded');
  }
  const fileId = String(request.params.fileId ?? '');
  return handleRoute({ ...drive, request, parameters, fileId, body, faults: context.faults });
}

/** Sets the status and headers on `response`, and returns the body to send. */
function encodeReply(request: Request, response: Response, reply: Reply): FileContent {
  const { status = 200, headers = {}, json, content = FileContent.EMPTY } = reply;
  response.status(status).set(headers);
  if (!json) {
    return content;
  }
  const { fields = reply.defaultFields } = request.query as ApiRequest['parameters'];
  const text = JSON.stringify(fields && status < 400 ? applyMask(json, fields) : json);
  response.type('json');
  if (['Accept-Encoding', 'User-Agent'].every((name) => request.get(name)?.includes('gzip'))) {
    response.set('Content-Encoding', 'gzip');
    return FileContent.from(gzipSync(text));
  }
  return FileContent.from(text);
}

/** Wraps a route in what all routes share: latency, faults, authorization, masks and bandwidth. */
export function createRequestHandler(
  context: PipelineContext,
  handleRoute: RouteHandler,
): RequestHandler {
  async function serveRequest(request: Request, response: Response): Promise<void> {
    context.counters.requestCount += 1;
    const fault = takeFault(context.faults, request);
    await context.link.waitForLatency();
    if (fault?.type === 'lost_request') {
      return void response.destroy();
    }

    const body = receiveBody(context, request);
    const reply = await runHandler(context, handleRoute, { request, body }, fault).catch(
      createErrorReply,
    );
    while (!(await body.next()).done) {
      // A refused body still crosses the link.
    }
    if (fault?.type === 'lost_response') {
      return void response.destroy();
    }

    const content = encodeReply(request, response, reply);
    const isDropped = fault?.type === 'dropped_body';
    const isHalved = isDropped || fault?.type === 'truncated_body';
    const sentContent = isHalved ? content.slice(0, Math.floor(content.size / 2)) : content;
    response.set('Content-Length', String(isDropped ? content.size : sentContent.size));
    if (isDropped) {
      response.set('Connection', 'close');
    }
    await pipeline(sendBody(context, sentContent), response);
  }

  // Errors of the route are replies by now. What remains is a client that has disconnected.
  return (request, response) => serveRequest(request, response).catch(() => response.destroy());
}
