import type { Request } from 'express';

export type RequestFault =
  /** A JSON error, and no effect. */
  | { type: 'error'; status: number; reason: string }
  /** An HTML page, and no effect. */
  | { type: 'html'; status: number }
  /** The connection drops before the request has an effect. */
  | { type: 'lost_request' }
  /** The request takes effect, and then the connection drops. */
  | { type: 'lost_response' }
  /** The connection drops after half of the body. */
  | { type: 'dropped_body' }
  /** Half of the body is sent as if it were complete. */
  | { type: 'truncated_body' };

export interface FaultRule {
  fault: RequestFault;
  /** Defaults to every request. */
  matchRequest?: (request: Request) => boolean;
  /** The number of matching requests to let through first. */
  skipCount?: number;
  /** The number of requests to fail. Defaults to 1. */
  count?: number;
}

/** Faults of the HTTP layer. Lag, rejected cursors and expired URIs are on the `DriveModel`. */
export interface ServerFaults {
  rules: FaultRule[];
  /** Caps the pages of listings and changes, whatever `pageSize` requests. */
  maxPageSize: number;
  /** An empty page precedes each page of a listing. */
  insertsEmptyPages: boolean;
  /** The parents that a query with several parents silently ignores. */
  omittedParents: 'none' | 'some' | 'all';
  /** Caps the bytes that are accepted from each chunk. */
  maxAcceptedBytes: number;
  /** The next chunks make their upload lose every byte, and get a 308 without `Range`. */
  discardedChunkCount: number;
  /** Each upload is stored and acknowledged without its last byte. */
  truncateUploads: boolean;
}

export function createServerFaults(): ServerFaults {
  return {
    rules: [],
    maxPageSize: 1000,
    insertsEmptyPages: false,
    omittedParents: 'none',
    maxAcceptedBytes: Infinity,
    discardedChunkCount: 0,
    truncateUploads: false,
  };
}

/** Counts `request` against the rules, and returns the first fault that is due. */
export function takeFault({ rules }: ServerFaults, request: Request): RequestFault | undefined {
  for (const rule of rules) {
    const { skipCount = 0, count = 1, matchRequest } = rule;
    if (count === 0 || matchRequest?.(request) === false) {
      continue;
    }
    if (skipCount === 0) {
      rule.count = count - 1;
      return rule.fault;
    }
    rule.skipCount = skipCount - 1;
  }
  return undefined;
}
