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
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { SYNC_TYPE_APPEARANCES } from '../../components/syncAppearances';
import { useModal } from '../../hooks/useModal';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';
import type { PairDraft, PairLocations } from '../../services/appServices';
import { LocationNotices } from './LocationNotices';

/** Allowed for every location, and never deletes a file. */
const DEFAULT_SYNC_TYPE: SyncType = 'upload_only';

interface SyncTypeSheetProps {
  locations: PairLocations;
  /** Undefined when the sheet creates a pair. */
  editedPair: FolderPair | undefined;
  onClosed: () => void;
  /** Called after `onClosed`. */
  onSaved?: () => void;
}

/** Copies by name, because `locations` may be a whole pair whose other fields are out of date. */
function createDraft(locations: PairLocations, syncType: SyncType): PairDraft {
  const { localUri, localStorage, remoteFolderId, remotePath, remoteAncestorIds } = locations;
  return { localUri, localStorage, remoteFolderId, remotePath, remoteAncestorIds, syncType };
}

export function SyncTypeSheet({
  locations,
  editedPair,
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
  const saving = useMutation({
    mutationFn: async () => {
      const draft = createDraft(locations, selectedType);
      await (editedPair ? pairs.updatePair(editedPair.id, draft) : pairs.addPair(draft));
    },
    onSuccess: () => closeModal(onSaved),
  });
  const changesToTwoWay = editedPair && !isTwoWay(editedPair.syncType) && isTwoWay(selectedType);

  function dismissUnlessSaving(): void {
    if (!saving.isPending) {
      closeModal();
    }
  }

  return (
    <BottomSheet
      {...modalProps}
      onDismiss={dismissUnlessSaving}
      title={t('syncType.title')}
      subtitle={describeLocations(locations)}
      footer={
        <>
          {saving.isError && <SaveFailedNotice />}
          <ButtonRow>
            <Button
              label={t('common.cancel')}
              variant="tonal"
              tone="neutral"
              isDisabled={saving.isPending}
              onPress={dismissUnlessSaving}
            />
            <Button
              label={t('common.save')}
              isDisabled={
                locationCheck.isDuplicate ||
                !isSyncTypeAllowed(selectedType, locations.localStorage)
              }
              isBusy={saving.isPending || saving.isSuccess}
              onPress={saving.mutate}
            />
          </ButtonRow>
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
