import {
  RETENTION_DAYS,
  type DeletionChoice,
  type HeldDeletion,
  type SyncSide,
} from '@pairfold/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useModal } from '../../hooks/useModal';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';

interface DeleteDialogProps {
  deletions: HeldDeletion[];
  onConfirmed: () => void;
  onClosed: () => void;
}

interface DeletionActionsProps {
  pairId: string;
  deletions: HeldDeletion[];
}

function listAffectedSides(deletions: HeldDeletion[]): SyncSide[] {
  return [...new Set(deletions.map(({ side }) => side))];
}

function DeleteDialog({ deletions, onConfirmed, onClosed }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { modalProps, closeModal } = useModal(onClosed);
  return (
    <ConfirmDialog
      {...modalProps}
      title={t('deletionReview.confirmation.title', { count: deletions.length })}
      icon={Trash2}
      tone="error"
      message={listAffectedSides(deletions)
        .map((side) => t(`deletionReview.${side}.recovery`, { days: RETENTION_DAYS }))
        .join('\n')}
      confirmLabel={t('deletionReview.confirmation.action')}
      onConfirm={() => closeModal(onConfirmed)}
    />
  );
}

export function DeletionActions({ pairId, deletions }: DeletionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { decisions } = useServices();
  // A snapshot, because a run can hold more deletions while the dialog is open.
  const [dialogDeletions, setDialogDeletions] = useState<HeldDeletion[] | null>(null);
  const sides = listAffectedSides(deletions);
  const onlySide = sides.length === 1 ? sides[0] : undefined;

  function answerDeletions(shownDeletions: HeldDeletion[], choice: DeletionChoice): void {
    navigation.goBack();
    void decisions.answerDeletions(pairId, shownDeletions, choice);
  }

  return (
    <>
      <Button
        label={onlySide ? t(`deletionReview.${onlySide}.keep`) : t('deletionReview.keepAll')}
        onPress={() => answerDeletions(deletions, 'keep')}
      />
      <Button
        label={t('deletionReview.delete', { count: deletions.length })}
        variant="tonal"
        tone="error"
        onPress={() => setDialogDeletions(deletions)}
      />
      {dialogDeletions && (
        <DeleteDialog
          deletions={dialogDeletions}
          onConfirmed={() => answerDeletions(dialogDeletions, 'delete')}
          onClosed={() => setDialogDeletions(null)}
        />
      )}
    </>
  );
}
