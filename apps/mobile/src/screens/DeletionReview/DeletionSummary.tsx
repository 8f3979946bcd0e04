import type { HeldDeletion } from '@pairfold/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { groupItems, sumField } from '../../components/listAggregation';
import { Notice } from '../../components/Notice';
import { StatTiles } from '../../components/StatTiles';
import { useFormatters } from '../../hooks/useFormatters';

interface DeletionSummaryProps {
  deletions: HeldDeletion[];
  indexedFileCount: number;
}

export function DeletionSummary({
  deletions,
  indexedFileCount,
}: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSize } = useFormatters();
  const deletedFraction = Math.min(deletions.length / indexedFileCount, 1);
  return (
    <>
      {groupItems(deletions, ({ side }) => side).map(([side, sideDeletions]) => (
        <Notice
          key={side}
          tone="warning"
          icon={ShieldAlert}
          title={t(`deletionReview.${side}.cause`, { count: sideDeletions.length })}
          message={t(`deletionReview.${side}.status`)}
        />
      ))}
      <Card>
        <StatTiles
          stats={[
            { label: t('deletionReview.files'), value: formatNumber(deletions.length) },
            { label: t('deletionReview.size'), value: formatSize(sumField(deletions, 'size')) },
            { label: t('deletionReview.fraction'), value: formatPercent(deletedFraction) },
          ]}
        />
      </Card>
    </>
  );
}
