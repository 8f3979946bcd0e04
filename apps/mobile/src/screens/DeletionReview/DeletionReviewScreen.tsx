import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PairScreenHeader } from '../../components/PairScreenHeader';
import { Screen, ScrollContent } from '../../components/Screen';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { usePairReport } from '../../hooks/usePair';
import type { RootScreenProps } from '../../navigation/routes';
import { DeletionActions } from './DeletionActions';
import { DeletionList } from './DeletionList';
import { DeletionSummary } from './DeletionSummary';

export function DeletionReviewScreen({ route }: RootScreenProps<'DeletionReview'>): ReactElement {
  const { t } = useTranslation();
  const { pairId } = route.params;
  const { heldDeletions, fileCount } = usePairReport(pairId);
  const [directoryStack, setDirectoryStack] = useState<string[]>([]);
  const directoryPath = directoryStack.at(-1) ?? '';
  const isAtRoot = directoryStack.length === 0;
  const closeDirectory = isAtRoot
    ? undefined
    : (): void => setDirectoryStack(directoryStack.slice(0, -1));
  useHardwareBack(closeDirectory);

  const header = (
    <PairScreenHeader
      pairId={pairId}
      title={isAtRoot ? t('deletionReview.title') : directoryPath}
      onBack={closeDirectory}
    />
  );
  if (heldDeletions.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t('deletionReview.empty.title')}
            message={t('deletionReview.empty.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  // The actions cover every held file, so a subdirectory does not offer them.
  return (
    <Screen
      header={header}
      footer={isAtRoot && <DeletionActions pairId={pairId} deletions={heldDeletions} />}
    >
      <DeletionList
        key={directoryPath}
        deletions={heldDeletions}
        directoryPath={directoryPath}
        onOpenDirectory={(path) => setDirectoryStack([...directoryStack, path])}
        header={
          isAtRoot ? (
            <DeletionSummary deletions={heldDeletions} indexedFileCount={fileCount} />
          ) : undefined
        }
      />
    </Screen>
  );
}
