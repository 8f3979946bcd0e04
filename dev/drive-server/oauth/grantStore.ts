import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { EpochMs } from '@pairfold/domain';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

const FORMAT_VERSION = 1;

export interface Grant {
  accountId: string;
  scopes: string[];
}

interface IssuedToken extends Grant {
  token: string;
}

interface GrantState {
  version: number;
  refreshTokens: IssuedToken[];
  accessTokens: (IssuedToken & { expiresAt: EpochMs })[];
}

export interface GrantStore {
  issueAccessToken: (grant: Grant) => string;
  issueRefreshToken: (grant: Grant) => string;
  findAccessGrant: (accessToken: string) => Grant | undefined;
  findRefreshGrant: (refreshToken: string) => Grant | undefined;
  hasRefreshToken: (accountId: string) => boolean;
  /** Invalidates every token of the account, on all of its devices. */
  revokeGrant: (accountId: string) => void;
}

function loadState(statePath: string | undefined): GrantState {
  if (!statePath || !existsSync(statePath)) {
    return { version: FORMAT_VERSION, refreshTokens: [], accessTokens: [] };
  }
  const state = JSON.parse(readFileSync(statePath, 'utf8')) as GrantState;
  if (state.version !== FORMAT_VERSION) {
    throw new Error(`${statePath} has version ${state.version}, expected ${FORMAT_VERSION}`);
  }
  return state;
}

export function createGrantStore(dataDirectory?: string): GrantStore {
  const statePath = dataDirectory && join(dataDirectory, 'oauth-grants.json');
  let state = loadState(statePath);

  function updateState(changes: Partial<GrantState>): void {
    state = { ...state, ...changes };
    if (statePath) {
      mkdirSync(dirname(statePath), { recursive: true });
      writeFileSync(`${statePath}.tmp`, JSON.stringify(state));
      renameSync(`${statePath}.tmp`, statePath);
    }
  }

  function getUnexpiredAccessTokens(): GrantState['accessTokens'] {
    return state.accessTokens.filter(({ expiresAt }) => expiresAt > Date.now());
  }

  return {
    issueAccessToken({ accountId, scopes }) {
      const token = `test-access-token-${randomUUID()}`;
      const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
      updateState({
        accessTokens: [...getUnexpiredAccessTokens(), { token, accountId, scopes, expiresAt }],
      });
      return token;
    },
    issueRefreshToken({ accountId, scopes }) {
      const token = `test-refresh-token-${randomUUID()}`;
      updateState({ refreshTokens: [...state.refreshTokens, { token, accountId, scopes }] });
      return token;
    },
    findAccessGrant: (accessToken) =>
      getUnexpiredAccessTokens().find(({ token }) => token === accessToken),
    findRefreshGrant: (refreshToken) =>
      state.refreshTokens.find(({ token }) => token === refreshToken),
    hasRefreshToken: (accountId) =>
      state.refreshTokens.some((grant) => grant.accountId === accountId),
    revokeGrant: (accountId) =>
      updateState({
        refreshTokens: state.refreshTokens.filter((grant) => grant.accountId !== accountId),
        accessTokens: state.accessTokens.filter((grant) => grant.accountId !== accountId),
      }),
  };
}
