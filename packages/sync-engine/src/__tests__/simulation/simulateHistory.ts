import assert from 'node:assert/strict';

import { vi } from 'vitest';

import { DriveFiles } from '@pairfold/dev/drive-model/driveFiles';
import { DriveModel } from '@pairfold/dev/drive-model/driveModel';
import { FileContent, generateContent } from '@pairfold/dev/fakes/fileContent';
import { isTwoWay, RESUMABLE_THRESHOLD_BYTES } from '@pairfold/domain';

import {
  createPair,
  LOCAL_ROOT,
  REMOTE_ROOT,
  START_TIME,
  STATE_DIRECTORY,
  TRASH_DIRECTORY,
} from '../pairFixture';
import { createDriveActor, createPhoneActor } from './actors';
import { INITIAL_PATHS } from './history';
import * as invariants from './invariants';
import { runWithEvents } from './runWithEvents';

const STEP_DURATION_MS = 700;
const MAX_FINAL_RUNS = 16;

/** Every history starts from the same synced state, so one run produces it for all of them. */
let initialStateFiles;

/** Replays `history` on two phones and one drive, and throws at the first violated invariant. */
export async function simulateHistory(history) {
  const { syncTypes, reportsDescendantChanges, initialFeedAction, steps } = history;
  vi.setSystemTime(START_TIME);
  const simulation = new Simulation(syncTypes, reportsDescendantChanges);
  for (const phone of simulation.phones) {
    if (initialStateFiles) {
      phone.fileSystem.files.writeFiles(STATE_DIRECTORY, initialStateFiles);
    } else {
      const pair = { ...phone.pair, syncType: 'two_way_confirm' };
      await phone.createEngine().runSync({ pair, runId: 'initial', trigger: 'auto' });
      initialStateFiles = phone.fileSystem.files.readTexts(STATE_DIRECTORY);
    }
    simulation.markSyncedVersions(phone);
  }
  simulation.controlFeed(initialFeedAction);
  for (const step of steps) {
    vi.setSystemTime(Date.now() + STEP_DURATION_MS);
    await simulation.applyStep(step);
  }
  await simulation.runUntilIdle();
}

/** The values that occur more often in `values` than in `otherValues`. */
function subtractMultiset(values, otherValues) {
  const countValue = (list, value) => list.filter((other) => other === value).length;
  return values.filter((value) => countValue(values, value) > countValue(otherValues, value));
}

class Simulation {
  model = new DriveModel();
  driveActor = createDriveActor(new DriveFiles(this.model), this.model, REMOTE_ROOT);
  phones;
  /** A description of each version that a person wrote, by MD5. Every version is unique. */
  versions = new Map();
  /** The versions, and the shorter ones that the drive acknowledges under `truncateTransfers`. */
  completeMd5s = new Set();
  /** The versions of which a person has deleted or overwritten a copy. */
  discardedMd5s = new Set();
  isFeedLagging = false;
  hasVacatedPath = false;

  constructor(syncTypes, reportsDescendantChanges) {
    this.model.reportsDescendantChanges = reportsDescendantChanges;
    this.phones = syncTypes.map((syncType, index) => {
      const options = { caseSensitive: index === 1, model: this.model, chunkSize: 2_000_000 };
      const fixture = createPair(syncType, options);
      fixture.fileSystem.files.createDirectory(TRASH_DIRECTORY);
      return {
        ...fixture,
        actor: createPhoneActor(fixture.fileSystem.files, LOCAL_ROOT),
        syncedMd5s: new Set(),
        createdIds: new Set(),
        report: { conflicts: [], heldDeletions: [] },
        hasHiddenEdit: false,
      };
    });
    for (const path of INITIAL_PATHS) {
      const content = this.createVersion({ path });
      this.listActors().forEach((actor) => actor.write({ path }, content, Date.now() - 60_000));
    }
  }

  listActors() {
    return [this.driveActor, ...this.phones.map(({ actor }) => actor)];
  }

  readTrashMd5s({ fileSystem }) {
    return Object.values(fileSystem.files.readMd5s(TRASH_DIRECTORY));
  }

  createVersion(edit, size = 10 + 2 * this.versions.size) {
    const number = this.versions.size;
    const content =
      size > RESUMABLE_THRESHOLD_BYTES
        ? generateContent(size, number)
        : FileContent.from(String(number).padEnd(size));
    this.versions.set(content.md5, `version ${number} of ${JSON.stringify(edit)}`);
    this.completeMd5s.add(content.md5);
    return content;
  }

  async applyStep(step) {
    const phone = this.phones[step.phone];
    if (step.type === 'run') {
      await this.runAndCheckConvergence(phone, step);
    } else if (step.type === 'changeSyncType') {
      phone.pair.syncType = step.syncType;
    } else if (step.type === 'corruptIndex') {
      phone.fileSystem.files.writeFile(`${STATE_DIRECTORY}/index/manifest.json`, '');
    } else if (step.type === 'feed') {
      this.controlFeed(step.action);
    } else {
      this.applyEdit(step);
    }
  }

  controlFeed(action) {
    const { changes } = this.model;
    if (action === 'invalidate') {
      changes.invalidateCursors();
    } else if (action === 'release') {
      changes.releaseChanges(2);
    } else {
      this.isFeedLagging = action === 'pause';
      changes[this.isFeedLagging ? 'pauseChanges' : 'resumeChanges']();
    }
  }

  /** Returns the MD5s that the edit added to, and removed from, the actor's side. */
  applyEdit(edit) {
    const phone = this.phones[edit.actor];
    const actor = phone?.actor ?? this.driveActor;
    const previousMd5s = actor.readMd5s();
    const listPaths = () => actor.listItems().map((item) => item.split(':')[0]);
    const previousPaths = this.hasVacatedPath ? [] : listPaths();

    if (edit.type === 'write') {
      actor.write(edit, this.createVersion(edit));
    } else if (edit.type === 'writeLarge') {
      const size = RESUMABLE_THRESHOLD_BYTES + 10 + 2 * this.versions.size;
      actor.write(edit, this.createVersion(edit, size));
    } else if (edit.type === 'writeSameStat') {
      const stat = phone.getLocalStat(edit.path);
      if (stat?.type === 'file') {
        actor.write(edit, this.createVersion(edit, stat.size), stat.modifiedAt);
        // Once it has synced, a move can also hide this edit on the other phone.
        this.phones.forEach((anyPhone) => (anyPhone.hasHiddenEdit = true));
      }
    } else {
      actor[edit.type](edit);
    }

    this.hasVacatedPath ||= new Set([...previousPaths, ...listPaths()]).size > listPaths().length;
    const currentMd5s = actor.readMd5s();
    const addedMd5s = subtractMultiset(currentMd5s, previousMd5s);
    const removedMd5s = subtractMultiset(previousMd5s, currentMd5s);
    removedMd5s.forEach((md5) => this.discardedMd5s.add(md5));
    return { addedMd5s, removedMd5s };
  }

  markSyncedVersions(phone) {
    const remoteMd5s = this.driveActor.readMd5s();
    const localMd5s = phone.actor.readMd5s();
    localMd5s.filter((md5) => remoteMd5s.includes(md5)).forEach((md5) => phone.syncedMd5s.add(md5));
    return [...localMd5s, ...remoteMd5s];
  }

  /** Performs one run, and checks the invariants that hold whatever happens during it. */
  async runPhone(phone, { choice = 'keep_both', events = [] } = {}) {
    const { pair, report } = phone;
    const unsyncedMd5s = new Set(
      this.markSyncedVersions(phone).filter((md5) => !phone.syncedMd5s.has(md5)),
    );
    const decisions = {
      conflictAnswers: report.conflicts.map((conflict) => ({ conflict, choice })),
      deletionAnswer: { deletions: report.heldDeletions, choice: 'delete' },
    };
    const onReport = (newReport) => (phone.report = newReport);
    const startRun = () =>
      phone.createEngine().runSync({ pair, runId: 'run', trigger: 'auto', decisions, onReport });
    const isTruncating = events.some(({ type }) => type === 'truncateTransfers');
    const observeSides = () => {
      if (isTruncating) {
        this.model.listFiles(null).forEach(({ md5 }) => this.completeMd5s.add(md5));
      }
      return this.markSyncedVersions(phone);
    };

    const { run, calls } = await runWithEvents(phone, startRun, events, (edit) => {
      observeSides();
      const { addedMd5s, removedMd5s } = this.applyEdit(edit);
      if (edit.actor === 'drive' || this.phones[edit.actor] === phone) {
        addedMd5s
          .filter((md5) => !phone.syncedMd5s.has(md5))
          .forEach((md5) => unsyncedMd5s.add(md5));
        // A transfer in flight can still complete, which syncs a version that is already gone.
        removedMd5s.forEach((md5) => unsyncedMd5s.delete(md5) && phone.syncedMd5s.add(md5));
      }
    });

    const requiredMd5s = [...unsyncedMd5s].filter((md5) => this.versions.has(md5));
    const sideMd5s = observeSides();
    invariants.assertContentKept(
      requiredMd5s,
      [sideMd5s, this.readTrashMd5s(phone)],
      this.versions,
    );
    invariants.assertVersionsComplete(sideMd5s, this.completeMd5s);
    calls
      .filter(({ method }) => method === 'upload' || method === 'createFolder')
      .forEach(({ fileId }) => phone.createdIds.add(fileId));
    invariants.assertNoDuplicate(this.model.listFiles(null), phone.createdIds);
    invariants.assertDirectionRespected(pair.syncType, calls);
    if (!this.hasVacatedPath) {
      invariants.assertNothingDeleted(calls);
    }
    return run;
  }

  async runAndCheckConvergence(phone, step?) {
    const run = await this.runPhone(phone, step);
    if (!step?.events?.length && !this.isFeedLagging) {
      assert.ok(run.failed === 0 && !run.errorCode, `Convergence: ${JSON.stringify(phone.report)}`);
      if (run.result === 'success' && !phone.hasHiddenEdit) {
        if (isTwoWay(phone.pair.syncType) && phone.report.unsyncedItems.length === 0) {
          invariants.assertSidesEqual(phone.actor.listItems(), this.driveActor.listItems());
        }
        if (!invariants.isRunIdle(run)) {
          invariants.assertRunIdle(await this.runPhone(phone));
        }
      }
    }
    return run;
  }

  /** Syncs both phones without faults until they stop changing the drive. */
  async runUntilIdle() {
    this.controlFeed('resume');
    const currentPhones = new Set();
    for (let runCount = 0; currentPhones.size < this.phones.length; runCount += 1) {
      assert.ok(runCount < MAX_FINAL_RUNS, 'Convergence: the phones keep changing the drive');
      const phone = this.phones[runCount % this.phones.length];
      const changeCount = this.model.changes.entries.length;
      const { result } = await this.runAndCheckConvergence(phone);
      if (this.model.changes.entries.length > changeCount) {
        currentPhones.clear();
      }
      if (result === 'success') {
        currentPhones.add(phone);
      }
    }

    // Stronger than the rule for one run: only a person can make a version disappear everywhere.
    const requiredMd5s = [...this.versions.keys()].filter((md5) => !this.discardedMd5s.has(md5));
    const locations = [
      ...this.listActors().map((actor) => actor.readMd5s()),
      ...this.phones.map((phone) => this.readTrashMd5s(phone)),
    ];
    invariants.assertContentKept(requiredMd5s, locations, this.versions);
  }
}
