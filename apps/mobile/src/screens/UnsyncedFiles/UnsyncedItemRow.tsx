import type { FolderPair, UnsyncedItem, UnsyncedReason } from '@pairfold/domain';
import type { Tone } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { getFileIcon } from '../../components/fileIcons';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import { createExclusionPattern } from './exclusionPattern';

type FixKind = 'retry' | 'free_space' | 'exclude' | 'upload' | 'download';

const FIX_KINDS: Record<UnsyncedReason, FixKind> = {
  transfer_failed: 'retry',
  checksum_mismatch: 'retry',
  changed_during_sync: 'retry',
  local_unreadable: 'retry',
  local_unwritable: 'retry',
  drive_forbidden: 'retry',
  drive_full: 'retry',
  device_full: 'free_space',
  online_document: 'exclude',
  shortcut: 'exclude',
  name_collision: 'retry',
  special_file: 'exclude',
  missing_local: 'download',
  missing_remote: 'upload',
};

const CATEGORY_TONES: Record<UnsyncedItem['category'], Tone> = {
  failed: 'error',
  missing: 'warning',
  unsupported: 'neutral',
};

interface UnsyncedItemRowProps {
  pair: FolderPair;
  item: UnsyncedItem;
}

export function UnsyncedItemRow({ pair, item }: UnsyncedItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { decisions, pairs, sync } = useServices();
  const { relativePath, category, reason } = item;
  const { filters } = pair;
  const pattern = createExclusionPattern(relativePath);
  const exclusion = useSaveMutation(() =>
    pairs.updatePair(pair.id, {
      filters: { ...filters, patterns: [...filters.patterns, pattern] },
    }),
  );
  const fixKind = FIX_KINDS[reason];
  const fixLabel = t(`unsyncedFiles.fix.${fixKind}`);
  const rowProps = {
    title: relativePath,
    isTitlePath: true,
    icon: getFileIcon(relativePath),
    tone: CATEGORY_TONES[category],
  };

  function applyFix(): void {
    switch (fixKind) {
      case 'retry':
        void sync.syncPair(pair.id);
        break;
      case 'free_space':
        navigation.navigate('RecentlyDeleted');
        break;
      case 'exclude':
        exclusion.mutate();
        break;
      case 'upload':
      case 'download':
        void decisions.retransferMissingFiles(pair.id, [relativePath]);
    }
  }

  if (filters.patterns.includes(pattern)) {
    return <ListRow {...rowProps} subtitle={t('unsyncedFiles.excluded')} />;
  }
  return (
    <ActionRow
      {...rowProps}
      subtitle={t(`unsyncedFiles.reason.${reason}`)}
      action={{
        label: fixLabel,
        accessibilityLabel: t('unsyncedFiles.fixLabel', { action: fixLabel, path: relativePath }),
        isDisabled: pair.syncType === 'disabled' || pair.status === 'syncing',
        onPress: applyFix,
      }}
    />
  );
}
