import type { FolderPair } from '@pairfold/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { getPairIcon } from '../../components/directoryIcons';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useModal } from '../../hooks/useModal';
import { usePairLabels } from '../../hooks/usePairLabels';
import { usePairSyncControl } from '../../hooks/usePairSyncControl';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export type PairMenuStep = 'actions' | 'sync_type' | 'removal';

interface PairActionSheetProps {
  pair: FolderPair;
  onOpenStep: (step: PairMenuStep) => void;
  onClosed: () => void;
}

export function PairActionSheet({
  pair,
  onOpenStep,
  onClosed,
}: PairActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { getPairName, describeLocations } = usePairLabels();
  const { isActive, isAvailable, toggleSync } = usePairSyncControl(pair);
  const { modalProps, closeModal } = useModal(onClosed);
  return (
    <BottomSheet
      {...modalProps}
      icon={getPairIcon(pair)}
      title={getPairName(pair)}
      subtitle={describeLocations(pair)}
    >
      <RowGroup variant="plain">
        <ListRow
          icon={isActive ? CircleStop : RefreshCw}
          tone="neutral"
          title={isActive ? t('pair.action.stop') : t('pair.action.sync')}
          disabled={!isAvailable}
          onPress={() => closeModal(toggleSync)}
        />
        <ListRow
          icon={Pencil}
          tone="neutral"
          title={t('pair.action.edit')}
          onPress={() =>
            closeModal(() => navigation.navigate('LocalPicker', { editedPairId: pair.id }))
          }
        />
        <ListRow
          icon={ArrowUpDown}
          tone="neutral"
          title={t('pair.action.changeSyncType')}
          value={t(`pair.syncType.${pair.syncType}.label`)}
          onPress={() => closeModal(() => onOpenStep('sync_type'))}
        />
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('pair.action.viewLog')}
          onPress={() => closeModal(() => navigation.navigate('Log', { pairId: pair.id }))}
        />
        <ListRow
          icon={Trash2}
          tone="error"
          title={t('pair.action.remove')}
          titleColor="error"
          subtitle={t('pair.removal.hint')}
          onPress={() => closeModal(() => onOpenStep('removal'))}
        />
      </RowGroup>
    </BottomSheet>
  );
}
