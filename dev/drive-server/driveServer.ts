import { createServer, type Server } from 'node:http';

import express, { type RequestHandler, type Router } from 'express';

import { listenOnLoopback, type LoopbackServer } from '../node/loopbackServer';
import { createMemoryDrive, openPersistedDrive, type AccountDrive } from './accountDrive';
import { createServerFaults, type ServerFaults } from './faults';
import { createFile, deleteFile, generateIds, getAbout, getFile, updateFile } from './fileRoutes';
import { Link, UNLIMITED_LINK, type LinkSettings } from './link';
import { getStartPageToken, listChanges, listFiles } from './listRoutes';
import {
  createRequestHandler,
  type PipelineContext,
  type TrafficCounters,
} from './requestPipeline';
import { UPLOAD_PATH, uploadFile } from './uploadRoutes';

const DEFAULT_ACCOUNT_ID = 'default';
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

const ROUTES = [
  ['get', '/drive/v3/about', getAbout],
  ['get', '/drive/v3/changes', listChanges],
  ['get', '/drive/v3/changes/startPageToken', getStartPageToken],
  ['get', '/drive/v3/files', listFiles],
  ['post', '/drive/v3/files', createFile],
  ['get', '/drive/v3/files/generateIds', generateIds],
  ['get', '/drive/v3/files/:fileId', getFile],
  ['patch', '/drive/v3/files/:fileId', updateFile],
  ['delete', '/drive/v3/files/:fileId', deleteFile],
  ['post', UPLOAD_PATH, uploadFile],
  ['put', UPLOAD_PATH, uploadFile],
  ['patch', `${UPLOAD_PATH}/:fileId`, uploadFile],
] as const;

export interface DriveServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Persists the drives there. By default they are in memory. */
  dataDirectory?: string;
  /** Express middleware that runs before the Drive routes, with the request body unread. */
  extraHandler?: RequestHandler;
  /**
   * Returns null for a token that is not valid, and throws `UnauthorizedError` for one without
   * the drive scope. By default, every token belongs to one account.
   */
  resolveAccountId?: (accessToken: string) => string | null | Promise<string | null>;
}

export interface DriveServer extends LoopbackServer {
  /** Each account has its own drive, which is created on first use. */
  getDrive: (accountId?: string) => Pick<AccountDrive, 'model' | 'files'>;
  /** `faults`, `link` and `counters` may be changed at any time. */
  faults: ServerFaults;
  link: LinkSettings;
  counters: TrafficCounters;
  httpServer: Server;
}

function createDriveRouter(context: PipelineContext): Router {
  const router = express.Router();
  for (const [method, path, handleRoute] of ROUTES) {
    router[method](path, createRequestHandler(context, handleRoute));
  }
  return router;
}

/** Serves the part of the Drive v3 REST API that Pairfold and rclone use, on loopback. */
export async function startDriveServer(options: DriveServerOptions = {}): Promise<DriveServer> {
  const { port, dataDirectory, extraHandler, resolveAccountId } = options;
  const drives = new Map<string, AccountDrive>();

  function getDrive(accountId = DEFAULT_ACCOUNT_ID): AccountDrive {
    const drive =
      drives.get(accountId) ??
      (dataDirectory ? openPersistedDrive(accountId, dataDirectory) : createMemoryDrive(accountId));
    drives.set(accountId, drive);
    return drive;
  }

  const context: PipelineContext = {
    link: new Link({ ...UNLIMITED_LINK }),
    faults: createServerFaults(),
    counters: { requestCount: 0, receivedBytes: 0, sentBytes: 0 },
    async findDrive(accessToken) {
      const accountId = resolveAccountId ? await resolveAccountId(accessToken) : DEFAULT_ACCOUNT_ID;
      return accountId === null ? null : getDrive(accountId);
    },
  };

  const app = express().disable('x-powered-by');
  if (extraHandler) {
    app.use(extraHandler);
  }
  app.use(createDriveRouter(context));
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const { url, close } = await listenOnLoopback(httpServer, port);

  return {
    url,
    getDrive,
    faults: context.faults,
    link: context.link.settings,
    counters: context.counters,
    httpServer,
    async close() {
      await close();
      drives.forEach((drive) => drive.flushState?.());
    },
  };
}
