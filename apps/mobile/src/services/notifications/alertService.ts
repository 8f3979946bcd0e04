import { EMPTY_PAIR_REPORT, type SyncRun, type SyncTrigger } from '@pairfold/domain';
import pLimit from 'p-limit';

import type { NotifiedProblems } from '../../stores/backgroundStore';
import { getPair } from '../pairs/pairRecords';
import { isRunComplete } from '../queue/runHistory';
import type { ServiceContext } from '../serviceContext';
import {
  createPairAlert,
  createSignedOutAlert,
  findErrorAlertKind,
  getAlertId,
  listAlertKinds,
  SIGNED_OUT_ALERT_ID,
  type AlertContent,
  type AlertKind,
} from './alertContent';

const NO_PROBLEMS: NotifiedProblems = { conflictPaths: [], heldDeletionCount: 0, errorCode: null };

/** Posts a notification once for each problem, and removes it with the problem. Never rejects. */
export interface AlertService {
  /** `trigger` is `manual` also when the user has asked for a run that started automatically. */
  updatePairAlerts(run: SyncRun, trigger: SyncTrigger): Promise<void>;
  clearPairAlerts(pairId: string): Promise<void>;
  showSignedOutAlert(): Promise<void>;
  cancelSignedOutAlert(): Promise<void>;
}

export function createAlertService(context: ServiceContext): AlertService {
  const { stores, persisted, notifier, appLifecycle, i18n, errorLog } = context;
  const backgroundStore = persisted.background.store;
  // Two pairs that end together must not both post the notification that they share.
  const runExclusively = pLimit(1);

  async function runUpdate(update: () => Promise<void>): Promise<void> {
    await runExclusively(() => errorLog.runGuarded('updateAlerts', update));
  }

  function showAlert(content: AlertContent): Promise<void> {
    return notifier.showAlert({ ...content, channelName: i18n.t('notifications.alertChannel') });
  }

  function getNotifiedProblems(pairId: string): NotifiedProblems {
    return backgroundStore.getState().notifiedProblemsByPairId[pairId] ?? NO_PROBLEMS;
  }

  function listNotifiedAlertIds(): string[] {
    return Object.entries(backgroundStore.getState().notifiedProblemsByPairId).flatMap(
      ([pairId, problems]) => listAlertKinds(problems).map((kind) => getAlertId(kind, pairId)),
    );
  }

  function getProblems(run: SyncRun): NotifiedProblems {
    const report = stores.reports.getState().reportsByPairId[run.pairId] ?? EMPTY_PAIR_REPORT;
    // An offline or cancelled run does not show that the previous error is gone.
    const isErrorKnown = isRunComplete(run) || findErrorAlertKind(run.errorCode) !== undefined;
    return {
      conflictPaths: report.conflicts.map(({ relativePath }) => relativePath),
      heldDeletionCount: report.heldDeletions.length,
      errorCode: isErrorKnown ? run.errorCode : getNotifiedProblems(run.pairId).errorCode,
    };
  }

  function isNewProblem(kind: AlertKind, pairId: string, problems: NotifiedProblems): boolean {
    const notified = getNotifiedProblems(pairId);
    if (kind === 'conflicts') {
      const notifiedPaths = new Set(notified.conflictPaths);
      return problems.conflictPaths.some((path) => !notifiedPaths.has(path));
    }
    if (kind === 'deletions') {
      return problems.heldDeletionCount > notified.heldDeletionCount;
    }
    return !listNotifiedAlertIds().includes(getAlertId(kind, pairId));
  }

  async function saveNotifiedProblems(pairId: string, problems: NotifiedProblems): Promise<void> {
    const obsoleteAlertIds = new Set(listNotifiedAlertIds());
    const notifiedProblemsByPairId = {
      ...backgroundStore.getState().notifiedProblemsByPairId,
      [pairId]: problems,
    };
    if (listAlertKinds(problems).length === 0) {
      delete notifiedProblemsByPairId[pairId];
    }
    backgroundStore.setState({ notifiedProblemsByPairId });
    listNotifiedAlertIds().forEach((alertId) => obsoleteAlertIds.delete(alertId));
    await Promise.all([...obsoleteAlertIds].map((alertId) => notifier.cancelAlert(alertId)));
  }

  async function updatePairAlerts(run: SyncRun, trigger: SyncTrigger): Promise<void> {
    // A forced sign-out has its own notification.
    if (stores.account.getState().status !== 'signed_in') {
      return;
    }
    const pair = getPair(stores, run.pairId);
    const problems = getProblems(run);
    const isResultOnScreen = trigger === 'manual' && appLifecycle.isInForeground();
    for (const kind of listAlertKinds(problems)) {
      if (!isResultOnScreen && isNewProblem(kind, pair.id, problems)) {
        await showAlert(createPairAlert(context, kind, pair, problems));
      }
    }
    await saveNotifiedProblems(pair.id, problems);
  }

  return {
    updatePairAlerts: (run, trigger) => runUpdate(() => updatePairAlerts(run, trigger)),
    clearPairAlerts: (pairId) => runUpdate(() => saveNotifiedProblems(pairId, NO_PROBLEMS)),
    async showSignedOutAlert() {
      if (!appLifecycle.isInForeground()) {
        await runUpdate(() => showAlert(createSignedOutAlert(i18n)));
      }
    },
    cancelSignedOutAlert: () => runUpdate(() => notifier.cancelAlert(SIGNED_OUT_ALERT_ID)),
  };
}
