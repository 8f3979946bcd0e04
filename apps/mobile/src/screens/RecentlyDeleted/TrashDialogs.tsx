import type { TrashEntry } from '@pairfold/domain';
import { max } from 'date-fns/max';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumField } from '../../components/listAggregation';
import { MutationDialog } from '../../components/MutationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

interface TrashDialogProps {
  entries: TrashEntry[];
  /** Also called after a failure, which can leave part of the change applied. */
  reloadEntries: () => void;
  onClosed: () => void;
}

export function RestoreAllDialog({
  entries,
  reloadEntries,
  onClosed,
}: TrashDialogProps): ReactElement {
  const { t } = useTranslation();
  const { trash } = useServices();
  const showSnackbar = useSnackbar();
  const count = entries.length;
  return (
    <MutationDialog
      title={t('recentlyDeleted.restoreAll.title', { count })}
      icon={ArchiveRestore}
      tone="tertiary"
      message={t('recentlyDeleted.restoreAll.message')}
      confirmLabel={t('recentlyDeleted.restore.action')}
      failureMessage={t('recentlyDeleted.restoreAll.failed')}
      mutationFn={() => trash.restoreEntries(entries).finally(reloadEntries)}
      onClosed={onClosed}
      onSuccess={() => showSnackbar(t('recentlyDeleted.restoreAll.done', { count }))}
    />
  );
}

export function DeleteAllDialog({
  entries,
  reloadEntries,
  onClosed,
}: TrashDialogProps): ReactElement {
  const { t } = useTranslation();
  const { trash } = useServices();
  const size = useFormatters().formatSize(sumField(entries, 'size'));
  // A run can trash more files, which the user has not seen, while the dialog is open.
  const trashedUntil = max(entries.map(({ trashedAt }) => trashedAt)).toISOString();
  return (
    <MutationDialog
      title={t('recentlyDeleted.deleteAll.title')}
      icon={Trash2}
      tone="error"
      message={t('recentlyDeleted.deleteAll.message', { count: entries.length, size })}
      confirmLabel={t('recentlyDeleted.deleteAll.action')}
      failureMessage={t('recentlyDeleted.deleteAll.failed')}
      mutationFn={() => trash.deleteAllEntries(trashedUntil).finally(reloadEntries)}
      onClosed={onClosed}
    />
  );
}
