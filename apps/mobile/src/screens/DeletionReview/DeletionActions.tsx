import { RETENTION_DAYS, type DeletionChoice, type SyncSide } from '@pairfold/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useModal } from '../../hooks/useModal';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';

interface DeletionScope {
  /** The sides that would lose files. */
  sides: SyncSide[];
  fileCount: number;
}

interface DeleteDialogProps extends DeletionScope {
  onConfirmed: () => void;
  onClosed: () => void;
}

function DeleteDialog({
  sides,
  fileCount,
  onConfirmed,
  onClosed,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { modalProps, closeModal } = useModal(onClosed);
  return (
    <ConfirmDialog
      {...modalProps}
      title={t('deletionReview.confirmation.title', { count: fileCount })}
      icon={Trash2}
      tone="error"
      message={sides
        .map((side) => t(`deletionReview.${side}.recovery`, { days: RETENTION_DAYS }))
        .join('\n')}
      confirmLabel={t('deletionReview.confirmation.action')}
      onConfirm={() => closeModal(onConfirmed)}
    />
  );
}

export function DeletionActions({
  pairId,
  sides,
  fileCount,
}: DeletionScope & { pairId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { decisions } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const onlySide = sides.length === 1 ? sides[0] : undefined;

  function answerDeletions(choice: DeletionChoice): void {
    navigation.goBack();
    void decisions.answerDeletions(pairId, choice);
  }

  return (
    <>
      <Button
        label={onlySide ? t(`deletionReview.${onlySide}.keep`) : t('deletionReview.keepAll')}
        onPress={() => answerDeletions('keep')}
      />
      <Button
        label={t('deletionReview.delete', { count: fileCount })}
        variant="tonal"
        tone="error"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          sides={sides}
          fileCount={fileCount}
          onConfirmed={() => answerDeletions('delete')}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
