import type { Request } from 'express';

import type { DriveModel } from '../drive-model/driveModel';
import type { ContentStorage } from './contentStorage';
import type { ServerFaults } from './faults';
import { ApiError, type Reply } from './reply';

/** An authorized request, with the drive of its account. */
export interface ApiRequest {
  request: Request;
  parameters: Record<string, string | undefined>;
  /** From the path. Empty for a route without one. */
  fileId: string;
  /** Arrives at the speed of the link. */
  body: AsyncIterable<Buffer>;
  model: DriveModel;
  storage: ContentStorage;
  faults: ServerFaults;
}

export type RouteHandler = (apiRequest: ApiRequest) => Reply | Promise<Reply>;

export function parseInteger(text: string | undefined, name: string, minimum = 0): number {
  if (!/^\d+$/.test(text ?? '') || Number(text) < minimum) {
    throw new ApiError(400, 'invalid', `${name} is ${text}, expected an integer from ${minimum}`);
  }
  return Number(text);
}

export function getPageSize({ parameters, faults }: ApiRequest): number {
  return Math.min(parseInteger(parameters.pageSize ?? '100', 'pageSize', 1), faults.maxPageSize);
}
