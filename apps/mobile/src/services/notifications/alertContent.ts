import type { FolderPair, SyncErrorCode } from '@pairfold/domain';
import type { i18n } from 'i18next';

import { createPairLabels } from '../../i18n/createPairLabels';
import type { AlertNotification } from '../../ports/notifier';
import type { NotifiedProblems } from '../../stores/backgroundStore';
import type { ServiceContext } from '../serviceContext';

export const SIGNED_OUT_ALERT_ID = 'signed_out';

/** Errors with one cause for all pairs, which therefore share one notification. */
const SHARED_ERRORS = ['unauthorized', 'drive_forbidden', 'drive_full', 'device_full'] as const;
/** The errors that a later run cannot overcome without the user. */
const ACTIONABLE_ERRORS = [
  ...SHARED_ERRORS,
  'local_root_inaccessible',
  'remote_root_missing',
  'item_limit_exceeded',
  'depth_limit_exceeded',
] as const;

export type AlertKind = 'conflicts' | 'deletions' | (typeof ACTIONABLE_ERRORS)[number];
export type AlertContent = Omit<AlertNotification, 'channelName'>;

export function findErrorAlertKind(errorCode: SyncErrorCode | null): AlertKind | undefined {
  return ACTIONABLE_ERRORS.find((actionableError) => actionableError === errorCode);
}

export function listAlertKinds(problems: NotifiedProblems): AlertKind[] {
  const kinds = [
    problems.conflictPaths.length > 0 ? 'conflicts' : undefined,
    problems.heldDeletionCount > 0 ? 'deletions' : undefined,
    findErrorAlertKind(problems.errorCode),
  ] as const;
  return kinds.filter((kind) => kind !== undefined);
}

export function getAlertId(kind: AlertKind, pairId: string): string {
  return SHARED_ERRORS.some((errorCode) => errorCode === kind) ? kind : `${kind}:${pairId}`;
}

export function createPairAlert(
  { i18n: { t }, storageAccess }: ServiceContext,
  kind: AlertKind,
  { id: pairId, localUri }: FolderPair,
  problems: NotifiedProblems,
): AlertContent {
  const id = getAlertId(kind, pairId);
  const name = createPairLabels(t, storageAccess.primaryStoragePath).getPairName({ localUri });
  switch (kind) {
    case 'conflicts':
      return {
        id,
        title: t('notifications.conflictsTitle', { name, count: problems.conflictPaths.length }),
        body: t('notifications.conflictsBody'),
        target: { screen: 'conflicts', pairId },
      };
    case 'deletions':
      return {
        id,
        title: t('notifications.deletionsTitle', { name, count: problems.heldDeletionCount }),
        body: t('notifications.deletionsBody'),
        target: { screen: 'deletion_review', pairId },
      };
    default:
      return {
        id,
        title: t(`pair.error.${kind}.title`),
        body: t(`notifications.errorBody.${kind}`, { name }),
        target: { screen: 'pair_detail', pairId },
      };
  }
}

export function createSignedOutAlert({ t }: i18n): AlertContent {
  return {
    id: SIGNED_OUT_ALERT_ID,
    title: t('notifications.signedOutTitle'),
    body: t('notifications.signedOutBody'),
    target: { screen: 'account' },
  };
}
