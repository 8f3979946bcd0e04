import { RETENTION_DAYS } from '@pairfold/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTrashEntries } from '../../hooks/useTrashEntries';

export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const entryCount = useTrashEntries().data?.length ?? 0;
  return (
    <RowGroup>
      <ListRow
        title={t('recentlyDeleted.title')}
        subtitle={
          entryCount > 0
            ? t('activity.trashSummary', { count: entryCount, days: RETENTION_DAYS })
            : t('activity.trashRetention', { days: RETENTION_DAYS })
        }
        icon={ArchiveRestore}
        tone="tertiary"
        hasChevron
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </RowGroup>
  );
}
