import type { FolderPair, SyncErrorCode } from '@pairfold/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SYNC_ERROR_ICONS } from '../../components/syncAppearances';
import { WaitingForWifiNotice } from '../../components/WaitingForWifiNotice';
import { usePairReport } from '../../hooks/usePair';
import { usePairCondition } from '../../hooks/usePairCondition';
import { canSyncPair } from '../../hooks/usePairSyncControl';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useSyncErrorAction } from '../../hooks/useSyncErrorAction';

interface ErrorNoticeProps {
  pair: FolderPair;
  errorCode: SyncErrorCode;
}

function ErrorNotice({ pair, errorCode }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const action = useSyncErrorAction(pair, errorCode, () => void sync.syncPair(pair.id));
  return (
    <Notice
      tone="error"
      icon={SYNC_ERROR_ICONS[errorCode]}
      title={t(`pair.error.${errorCode}.title`)}
      message={t(`pair.error.${errorCode}.message`)}
      action={action}
    />
  );
}

/** Everything that the pair needs from the user, each with the action that provides it. */
export function PairNotices({ pair }: { pair: FolderPair }): ReactElement {
  const { t } = useTranslation();
  const { decisions } = useServices();
  const navigation = useRootNavigation();
  const condition = usePairCondition(pair);
  const { conflicts, heldDeletions } = usePairReport(pair.id);

  return (
    <>
      {condition === 'waiting' && <WaitingForWifiNotice />}
      {condition === 'error' && (
        <ErrorNotice pair={pair} errorCode={pair.lastError ?? 'unexpected'} />
      )}
      {canSyncPair(pair) && conflicts.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('pair.status.conflicts', { count: conflicts.length })}
          message={t('pairDetail.conflictsHint')}
          action={{
            label: t('pairDetail.resolveConflicts'),
            onPress: () => decisions.promptConflicts(pair.id),
          }}
        />
      )}
      {canSyncPair(pair) && heldDeletions.length > 0 && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('pair.status.deletions_held', { count: heldDeletions.length })}
          message={t('pairDetail.deletionsHint')}
          action={{
            label: t('pairDetail.reviewDeletions'),
            onPress: () => navigation.navigate('DeletionReview', { pairId: pair.id }),
          }}
        />
      )}
    </>
  );
}
