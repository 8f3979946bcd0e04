import { vi } from 'vitest';

import { FileSystemError, ForbiddenError, TransientError } from '@pairfold/domain';

import { clearTimers, STATE_DIRECTORY } from '../pairFixture';

export const DRIVE_WRITES = ['upload', 'uploadChunk', 'createFolder', 'moveFile', 'trash'];
const LOCAL_WRITES = ['movePath', 'deleteEmptyDirectory', 'createDirectory'];

/** An upload reads the local stat between its last check of the drive and its write. */
function canEditBefore({ method }, { actor }) {
  const isWrite = [...DRIVE_WRITES, ...LOCAL_WRITES].includes(method);
  return !isWrite && !(actor === 'drive' && method === 'getStat');
}

/**
 * Performs one run while `events` happen. Resolves with the SyncRun, or null after a kill, and with
 * every call that the engine made.
 *
 * Drive has no conditional write, so no edit may fall between an operation's last check and its
 * write. Before an edit, each running operation is therefore paused at its next call that is not a
 * write. An operation that omits its last check gets no such protection.
 */
export async function runWithEvents({ fileSystem, drive }, startRun, events, applyEdit) {
  const calls = [];
  const requests = [];
  const pendingEdits = [];
  const pausedCalls = [];
  const waitForever = () => new Promise(() => {});
  let outcome;

  const hasEvent = (type, field, index) =>
    events.some((event) => event.type === type && event[field] === index);
  const hasRequestEvent = (type, call) => hasEvent(type, 'requestIndex', requests.indexOf(call));

  async function beforeCall(call) {
    const index = calls.push(call) - 1;
    if (hasEvent('killBefore', 'callIndex', index)) {
      outcome = { run: null };
    }
    pendingEdits.push(...events.filter((event) => event.edit && event.callIndex === index));
    if (pendingEdits.length > 0 && pendingEdits.every(({ edit }) => canEditBefore(call, edit))) {
      await new Promise((resolve) => pausedCalls.push(resolve));
    }
    return outcome ? waitForever() : index;
  }

  fileSystem.hooks.beforeCall = async (call) => {
    // Reads of the engine's own state are not counted, so that more events meet an operation.
    if (call.path.startsWith(STATE_DIRECTORY) && /^(read|get)/.test(call.method)) {
      return;
    }
    if (hasEvent('failFileSystemCall', 'callIndex', await beforeCall(call))) {
      if (call.method !== 'notifyMediaScanner') {
        throw new FileSystemError('io_failure', `Injected failure of ${call.method}`);
      }
    }
  };
  drive.hooks.beforeCall = async (call) => {
    requests.push(call);
    await beforeCall(call);
    drive.faults.offline ||= hasRequestEvent('goOffline', call);
    drive.faults.truncateUploads ||= hasRequestEvent('truncateTransfers', call);
    drive.faults.truncateDownloads = drive.faults.truncateUploads;
    if (hasRequestEvent('failRequest', call)) {
      throw new TransientError(`Injected failure of ${call.method}`);
    }
    if (hasRequestEvent('refuseRequest', call)) {
      throw new ForbiddenError(`Injected refusal of ${call.method}`);
    }
  };
  drive.hooks.afterCall = async (call) => {
    if (hasRequestEvent('killAfterRequest', call)) {
      outcome = { run: null };
      await waitForever();
    }
    if (hasRequestEvent('loseResponse', call)) {
      throw new TransientError(`Injected loss of the response to ${call.method}`);
    }
  };

  startRun().then((run) => (outcome ??= { run }));
  for (;;) {
    await new Promise((resolve) => setImmediate(resolve));
    if (outcome) {
      break;
    }
    if (pendingEdits.length > 0) {
      pendingEdits.splice(0).forEach(({ edit }) => applyEdit(edit));
      pausedCalls.splice(0).forEach((resumeCall) => resumeCall());
    } else if (vi.getTimerCount() > 0) {
      vi.advanceTimersToNextTimer();
    } else {
      throw new Error('The run is deadlocked');
    }
  }
  clearTimers();
  Object.assign(drive.faults, { offline: false, truncateUploads: false, truncateDownloads: false });
  return { run: outcome.run, calls };
}
