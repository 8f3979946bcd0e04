import type { SyncErrorCode } from '@pairfold/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { SYNC_ERROR_ICONS } from './syncAppearances';

interface ErrorStateProps {
  errorCode: SyncErrorCode;
  action: ButtonProps;
}

export function ErrorState({ errorCode, action }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SYNC_ERROR_ICONS[errorCode]}
      tone={errorCode === 'offline' ? 'primary' : 'error'}
      title={t(`pair.error.${errorCode}.title`)}
      message={t(`pair.error.${errorCode}.message`)}
      action={action}
    />
  );
}
