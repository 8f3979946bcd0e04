import type { FolderPair, SyncErrorCode } from '@pairfold/domain';
import { getErrorCode } from '@pairfold/sync-engine';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PairScreenHeader } from '../../components/PairScreenHeader';
import { Screen, ScrollContent } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useLastRun, usePair } from '../../hooks/usePair';
import { useServices } from '../../hooks/useServices';
import { useSyncErrorAction } from '../../hooks/useSyncErrorAction';
import type { RootScreenProps } from '../../navigation/routes';
import { PlannedChangeList } from './PlannedChangeList';

interface PreviewErrorProps {
  pair: FolderPair;
  errorCode: SyncErrorCode;
  onRetry: () => void;
}

function PreviewError({ pair, errorCode, onRetry }: PreviewErrorProps): ReactElement {
  return <ErrorState errorCode={errorCode} action={useSyncErrorAction(pair, errorCode, onRetry)} />;
}

export function SyncPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'SyncPreview'>): ReactElement {
  const { t } = useTranslation();
  const { pairs, sync } = useServices();
  const { pairId } = route.params;
  const pair = usePair(pairId);
  const lastRun = useLastRun(pairId);
  // A run that ends, or a location that an error's action replaces, changes the plan.
  const query = useQuery({
    queryKey: ['syncPreview', pairId, lastRun?.id, pair?.localUri, pair?.remoteFolderId],
    queryFn: ({ signal }) => pairs.previewSync(pairId, signal),
  });
  const preview = query.isError ? { errorCode: getErrorCode(query.error) } : query.data;
  const changes = !query.isFetching && preview?.errorCode === null ? preview.changes : [];
  const header = <PairScreenHeader pairId={pairId} title={t('syncPreview.title')} />;

  function reloadPreview(): void {
    void query.refetch();
  }

  function startSync(): void {
    navigation.goBack();
    void sync.syncPair(pairId);
  }

  function renderStatus(): ReactElement {
    // The engine plans a preview only after the pair's current run.
    if (pair?.status === 'syncing') {
      return (
        <EmptyState
          icon={RefreshCw}
          title={t('pair.result.running')}
          message={t('syncPreview.waitingForRun')}
        />
      );
    }
    if (!pair || !preview || query.isFetching) {
      return <SkeletonRows />;
    }
    if (preview.errorCode !== null) {
      return <PreviewError pair={pair} errorCode={preview.errorCode} onRetry={reloadPreview} />;
    }
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('syncPreview.empty.title')}
        message={t('syncPreview.empty.message')}
        action={{
          label: t('syncPreview.empty.action'),
          variant: 'outlined',
          onPress: reloadPreview,
        }}
      />
    );
  }

  if (changes.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>{renderStatus()}</ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('syncPreview.syncNow')} icon={RefreshCw} onPress={startSync} />}
    >
      <PlannedChangeList changes={changes} />
    </Screen>
  );
}
