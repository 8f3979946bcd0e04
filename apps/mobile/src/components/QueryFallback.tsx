import { getErrorCode } from '@pairfold/sync-engine';
import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './Screen';
import { SkeletonRows } from './SkeletonRows';

/** Replaces a list while its `query` has no data: skeleton rows, or the error with Retry. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {query.isError ? (
        <ErrorState
          errorCode={getErrorCode(query.error)}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: () => void query.refetch() }}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScrollContent>
  );
}
