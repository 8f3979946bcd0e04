import type { FolderPair, UnsyncedItem } from '@pairfold/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SYNC_RESULT_APPEARANCES, SYNC_TYPE_APPEARANCES } from '../../components/syncAppearances';
import { WaitingForWifiNotice } from '../../components/WaitingForWifiNotice';
import { usePairCondition } from '../../hooks/usePairCondition';
import { useServices } from '../../hooks/useServices';

interface UnsyncedFooterProps {
  pair: FolderPair;
  items: UnsyncedItem[];
}

/** Shows the state of the run that a fix started, or offers to transfer all missing files. */
export function UnsyncedFooter({ pair, items }: UnsyncedFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { decisions } = useServices();
  const condition = usePairCondition(pair);

  if (condition === 'disabled') {
    return <Notice {...SYNC_TYPE_APPEARANCES.disabled} message={t('unsyncedFiles.disabled')} />;
  }
  if (condition === 'waiting') {
    return <WaitingForWifiNotice />;
  }
  if (condition === 'queued' || condition === 'syncing') {
    return <Notice {...SYNC_RESULT_APPEARANCES.running} title={t('pair.result.running')} />;
  }

  // Only one-way types list files as missing, so every missing item has the same reason.
  const missingItems = items.filter((item) => item.category === 'missing');
  const missingPaths = missingItems.map(({ relativePath }) => relativePath);
  const missingReason = missingItems[0]?.reason;
  if (!missingReason || missingPaths.length === 1) {
    return null;
  }
  return (
    <Button
      label={t(`unsyncedFiles.retransferAll.${missingReason}`, { count: missingPaths.length })}
      onPress={() => void decisions.retransferMissingFiles(pair.id, missingPaths)}
    />
  );
}
