import type { DriveFile, EpochMs } from '@pairfold/domain';

import { FileContent } from '../fakes/fileContent';

/** The file that an upload creates, or replaces when `existingFileId` is set. */
export interface UploadTarget {
  parentId: string;
  name: string;
  generatedId?: string;
  existingFileId?: string;
  modifiedTime?: EpochMs;
}

export interface UploadSession {
  id: string;
  target: UploadTarget;
  /** Null until the client states it. */
  totalBytes: number | null;
  /** The bytes accepted so far. */
  content: FileContent;
  /** Set once the upload is complete. */
  file: DriveFile | null;
}

export class UploadSessions {
  private readonly sessions = new Map<string, UploadSession>();

  constructor(private readonly generateId: () => string) {}

  createSession(target: UploadTarget, totalBytes: number | null): UploadSession {
    const id = `upload-${this.generateId()}`;
    const session = { id, target, totalBytes, content: FileContent.EMPTY, file: null };
    this.sessions.set(id, session);
    return session;
  }

  findSession(sessionId: string): UploadSession | undefined {
    return this.sessions.get(sessionId);
  }

  listSessions(): UploadSession[] {
    return [...this.sessions.values()];
  }

  expireSessions(): void {
    this.sessions.clear();
  }
}
