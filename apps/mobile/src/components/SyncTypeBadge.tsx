import type { SyncType } from '@pairfold/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';
import { SYNC_TYPE_APPEARANCES } from './syncAppearances';

export function SyncTypeBadge({ syncType }: { syncType: SyncType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...SYNC_TYPE_APPEARANCES[syncType]} label={t(`pair.syncType.${syncType}.label`)} />
  );
}
