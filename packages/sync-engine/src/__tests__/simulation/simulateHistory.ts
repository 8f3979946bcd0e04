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
import { createDriveActor, createDeviceActor } from './actors';
import { INITIAL_PATHS } from './history';
import * as invariants from './invariants';
import { runWithEvents } from './runWithEvents';

const STEP_DURATION_MS = 700;
const MAX_FINAL_RUNS = 16;

/** Every history starts from the same synced state, so one run produces it for all of them. */
let initialStateFiles;

/** Replays `history` on two devices and one drive, and throws at the first violated invariant. */
export async function simulateHistory(history) {
  const { syncTypes, reportsDescendantChanges, initialFeedAction, steps } = history;
  vi.setSystemTime(START_TIME);
  const simulation = new Simulation(syncTypes, reportsDescendantChanges);
  for (const device of simulation.devices) {
    if (initialStateFiles) {
      device.fileSystem.files.writeFiles(STATE_DIRECTORY, initialStateFiles);
    } else {
      const pair = { ...device.pair, syncType: 'two_way_confirm' };
      await device.createEngine().runSync({ pair, runId: 'initial', trigger: 'auto' });
      initialStateFiles = device.fileSystem.files.readTexts(STATE_DIRECTORY);
    }
    simulation.markSyncedVersions(device);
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
  devices;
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
    this.devices = syncTypes.map((syncType, index) => {
      const options = { caseSensitive: index === 1, model: this.model, chunkSize: 2_000_000 };
      const fixture = createPair(syncType, options);
      fixture.fileSystem.files.createDirectory(TRASH_DIRECTORY);
      return {
        ...fixture,
        actor: createDeviceActor(fixture.fileSystem.files, LOCAL_ROOT),
        syncedMd5s: new Set(),
        /** The versions that a person put on this device. Any other one there came from the drive. */
        addedMd5s: new Set(),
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
    return [this.driveActor, ...this.devices.map(({ actor }) => actor)];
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
    const device = this.devices[step.device];
    if (step.type === 'run') {
      await this.runAndCheckConvergence(device, step);
    } else if (step.type === 'changeSyncType') {
      device.pair.syncType = step.syncType;
    } else if (step.type === 'corruptIndex') {
      device.fileSystem.files.writeFile(`${STATE_DIRECTORY}/index/manifest.json`, '');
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
    const device = this.devices[edit.actor];
    const actor = device?.actor ?? this.driveActor;
    const previousMd5s = actor.readMd5s();
    const listPaths = () => actor.listItems().map((item) => item.split(':')[0]);
    const previousPaths = this.hasVacatedPath ? [] : listPaths();

    if (edit.type === 'write') {
      actor.write(edit, this.createVersion(edit));
    } else if (edit.type === 'writeLarge') {
      const size = RESUMABLE_THRESHOLD_BYTES + 10 + 2 * this.versions.size;
      actor.write(edit, this.createVersion(edit, size));
    } else if (edit.type === 'writeSameStat') {
      const stat = device.getLocalStat(edit.path);
      if (stat?.type === 'file') {
        actor.write(edit, this.createVersion(edit, stat.size), stat.modifiedAt);
        // Once it has synced, a move can also hide this edit on the other device.
        this.devices.forEach((anyDevice) => (anyDevice.hasHiddenEdit = true));
      }
    } else {
      actor[edit.type](edit);
    }

    this.hasVacatedPath ||= subtractMultiset(previousPaths, listPaths()).length > 0;
    const currentMd5s = actor.readMd5s();
    const addedMd5s = subtractMultiset(currentMd5s, previousMd5s);
    const removedMd5s = subtractMultiset(previousMd5s, currentMd5s);
    addedMd5s.forEach((md5) => device?.addedMd5s.add(md5));
    removedMd5s.forEach((md5) => this.discardedMd5s.add(md5));
    return { addedMd5s, removedMd5s };
  }

  markSyncedVersions(device) {
    const remoteMd5s = this.driveActor.readMd5s();
    const localMd5s = device.actor.readMd5s();
    // Behind a lagging feed, a downloaded version can already be in the drive's trash.
    localMd5s
      .filter((md5) => remoteMd5s.includes(md5) || !device.addedMd5s.has(md5))
      .forEach((md5) => device.syncedMd5s.add(md5));
    return [...localMd5s, ...remoteMd5s];
  }

  /** Performs one run, and checks the invariants that hold whatever happens during it. */
  async runDevice(device, { choice = 'keep_both', events = [] } = {}) {
    const { pair, report } = device;
    const unsyncedMd5s = new Set(
      this.markSyncedVersions(device).filter((md5) => !device.syncedMd5s.has(md5)),
    );
    const decisions = {
      conflictAnswers: report.conflicts.map((conflict) => ({ conflict, choice })),
      deletionAnswer: { deletions: report.heldDeletions, choice: 'delete' },
    };
    const onReport = (newReport) => (device.report = newReport);
    const startRun = () =>
      device.createEngine().runSync({ pair, runId: 'run', trigger: 'auto', decisions, onReport });
    const isTruncating = events.some(({ type }) => type === 'truncateTransfers');
    const observeSides = () => {
      if (isTruncating) {
        this.model.listFiles(null).forEach(({ md5 }) => this.completeMd5s.add(md5));
      }
      return this.markSyncedVersions(device);
    };

    const { run, calls } = await runWithEvents(device, startRun, events, (edit) => {
      observeSides();
      const { addedMd5s, removedMd5s } = this.applyEdit(edit);
      if (edit.actor === 'drive' || this.devices[edit.actor] === device) {
        addedMd5s
          .filter((md5) => !device.syncedMd5s.has(md5))
          .forEach((md5) => unsyncedMd5s.add(md5));
        // A transfer in flight can still complete, which syncs a version that is already gone.
        removedMd5s.forEach((md5) => unsyncedMd5s.delete(md5) && device.syncedMd5s.add(md5));
      }
    });

    const requiredMd5s = [...unsyncedMd5s].filter((md5) => this.versions.has(md5));
    const sideMd5s = observeSides();
    invariants.assertContentKept(
      requiredMd5s,
      [sideMd5s, this.readTrashMd5s(device)],
      this.versions,
    );
    invariants.assertVersionsComplete(sideMd5s, this.completeMd5s);
    calls
      .filter(({ method }) => method === 'upload' || method === 'createFolder')
      .forEach(({ fileId }) => device.createdIds.add(fileId));
    invariants.assertNoDuplicate(this.model.listFiles(null), device.createdIds);
    invariants.assertDirectionRespected(pair.syncType, calls);
    if (!this.hasVacatedPath) {
      invariants.assertNothingDeleted(calls);
    }
    return run;
  }

  async runAndCheckConvergence(device, step?) {
    const run = await this.runDevice(device, step);
    if (!step?.events?.length && !this.isFeedLagging) {
      assert.ok(
        run.failed === 0 && !run.errorCode,
        `Convergence: ${JSON.stringify(device.report)}`,
      );
      if (run.result === 'success' && !device.hasHiddenEdit) {
        if (isTwoWay(device.pair.syncType) && device.report.unsyncedItems.length === 0) {
          invariants.assertSidesEqual(device.actor.listItems(), this.driveActor.listItems());
        }
        if (!invariants.isRunIdle(run)) {
          invariants.assertRunIdle(await this.runDevice(device));
        }
      }
    }
    return run;
  }

  /** Syncs both devices without faults until they stop changing the drive. */
  async runUntilIdle() {
    this.controlFeed('resume');
    const currentDevices = new Set();
    for (let runCount = 0; currentDevices.size < this.devices.length; runCount += 1) {
      assert.ok(runCount < MAX_FINAL_RUNS, 'Convergence: the devices keep changing the drive');
      const device = this.devices[runCount % this.devices.length];
      const changeCount = this.model.changes.entries.length;
      const { result } = await this.runAndCheckConvergence(device);
      if (this.model.changes.entries.length > changeCount) {
        currentDevices.clear();
      }
      if (result === 'success') {
        currentDevices.add(device);
      }
    }

    // Stronger than the rule for one run: only a person can make a version disappear everywhere.
    const requiredMd5s = [...this.versions.keys()].filter((md5) => !this.discardedMd5s.has(md5));
    const locations = [
      ...this.listActors().map((actor) => actor.readMd5s()),
      ...this.devices.map((device) => this.readTrashMd5s(device)),
    ];
    invariants.assertContentKept(requiredMd5s, locations, this.versions);
  }
}
