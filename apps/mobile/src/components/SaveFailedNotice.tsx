import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Stays beside a form's Save button, where a sheet or the keyboard would cover the snackbar. */
export function SaveFailedNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="error" icon={CircleAlert} message={t('common.saveFailed')} />;
}
