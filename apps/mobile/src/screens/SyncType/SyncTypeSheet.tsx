import {
  isSyncTypeAllowed,
  isTwoWay,
  SYNC_TYPES,
  type FolderPair,
  type SyncType,
} from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ModalActions } from '../../components/ModalActions';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { SYNC_TYPE_APPEARANCES } from '../../components/syncAppearances';
import { useModal } from '../../hooks/useModal';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';
import type { PairLocations } from '../../services/appServices';
import { LocationNotices } from './LocationNotices';

/** Allowed for every location, and never deletes a file. */
const DEFAULT_SYNC_TYPE: SyncType = 'upload_only';

interface SyncTypeSheetProps {
  locations: PairLocations;
  /** Undefined when the sheet creates a pair. */
  editedPair: FolderPair | undefined;
  savePair: (syncType: SyncType) => Promise<unknown>;
  onClosed: () => void;
  /** Called after `onClosed`. */
  onSaved?: () => void;
}

export function SyncTypeSheet({
  locations,
  editedPair,
  savePair,
  onClosed,
  onSaved,
}: SyncTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pairs } = useServices();
  const { describeLocations } = usePairLabels();
  const { modalProps, closeModal } = useModal(onClosed);
  const [selectedType, setSelectedType] = useState(editedPair?.syncType ?? DEFAULT_SYNC_TYPE);
  // Checked once: after the save, a new pair would be a duplicate of itself.
  const [locationCheck] = useState(() => pairs.checkLocations(locations, editedPair?.id));
  const saving = useMutation({ mutationFn: savePair, onSuccess: () => closeModal(onSaved) });
  const changesToTwoWay = editedPair && !isTwoWay(editedPair.syncType) && isTwoWay(selectedType);

  return (
    <BottomSheet
      {...modalProps}
      isBusy={saving.isPending}
      title={t('syncType.title')}
      subtitle={describeLocations(locations)}
      footer={
        <>
          {saving.isError && <SaveFailedNotice />}
          <ModalActions
            label={t('common.save')}
            isDisabled={
              locationCheck.isDuplicate || !isSyncTypeAllowed(selectedType, locations.localStorage)
            }
            isBusy={saving.isPending || saving.isSuccess}
            onPress={() => saving.mutate(selectedType)}
            onCancel={modalProps.onDismiss}
          />
        </>
      }
    >
      <LocationNotices {...locationCheck} localStorage={locations.localStorage} />
      {changesToTwoWay && (
        <Notice tone="tertiary" icon={Info} message={t('syncType.changeToTwoWay')} />
      )}
      <View role="radiogroup" style={styles.options}>
        {SYNC_TYPES.map((syncType) => {
          const isAllowed = isSyncTypeAllowed(syncType, locations.localStorage);
          return (
            <RadioRow
              key={syncType}
              {...SYNC_TYPE_APPEARANCES[syncType]}
              title={t(`pair.syncType.${syncType}.label`)}
              subtitle={t(`pair.syncType.${syncType}.description`)}
              isSelected={isAllowed && syncType === selectedType}
              isDisabled={!isAllowed || locationCheck.isDuplicate}
              onSelect={() => setSelectedType(syncType)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.smallGap },
});
