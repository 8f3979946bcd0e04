import { RETENTION_DAYS } from '@pairfold/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function EmptyLog({ isSingleRun }: { isSingleRun: boolean }): ReactElement {
  const { t } = useTranslation();
  const textGroup = isSingleRun ? 'emptyRun' : 'empty';
  return (
    <EmptyState
      icon={ScrollText}
      title={t(`log.${textGroup}.title`)}
      message={t(`log.${textGroup}.message`, { days: RETENTION_DAYS })}
    />
  );
}

export function NoErrorsState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('log.noErrors.title')}
      message={t('log.noErrors.message')}
      action={{ label: t('log.noErrors.action'), variant: 'outlined', onPress: onShowAll }}
    />
  );
}
