import type { Account, AccountPlan, DriveAccessToken, IsoDateTime } from '@pairfold/domain';
import { addSeconds } from 'date-fns/addSeconds';
import pLimit from 'p-limit';

import type { SecureStore } from '../../ports/secureStore';

const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

interface SessionToken {
  accessToken: string;
  tokenExpiresAt: IsoDateTime;
}

/** One sign-in. The object keeps its identity until sign-out, so late results can detect it. */
export interface Session extends SessionToken {
  account: Account;
  plan: AccountPlan;
}

interface SessionRecord {
  session: Session | null;
  /** Lets the Account screen explain a sign-out that happened in an earlier process. */
  isRefreshRefused: boolean;
}

interface SessionStore {
  /** Rejects when the keystore cannot be read. */
  readRecord(): Promise<SessionRecord>;
  writeSession(session: Session): Promise<void>;
  /** Replaces the session and its token. */
  writeRefusal(): Promise<void>;
  removeRecord(): Promise<void>;
}

export function createSessionToken(token: DriveAccessToken): SessionToken {
  return {
    accessToken: token.accessToken,
    tokenExpiresAt: addSeconds(Date.now(), token.expiresInSeconds).toISOString(),
  };
}

export function createSessionStore(secureStore: SecureStore): SessionStore {
  // Without ordering, a slow write of a refreshed token could undo the removal at sign-out.
  const runInOrder = pLimit(1);

  function writeRecord(record: SessionRecord): Promise<void> {
    const json = JSON.stringify({ version: FORMAT_VERSION, ...record });
    return runInOrder(() => secureStore.setItem(SESSION_KEY, json));
  }

  return {
    async readRecord() {
      const json = await runInOrder(() => secureStore.getItem(SESSION_KEY));
      const record = json ? (JSON.parse(json) as SessionRecord & { version: number }) : null;
      return record?.version === FORMAT_VERSION
        ? record
        : { session: null, isRefreshRefused: false };
    },
    writeSession: (session) => writeRecord({ session, isRefreshRefused: false }),
    writeRefusal: () => writeRecord({ session: null, isRefreshRefused: true }),
    removeRecord: () => runInOrder(() => secureStore.removeItem(SESSION_KEY)),
  };
}
