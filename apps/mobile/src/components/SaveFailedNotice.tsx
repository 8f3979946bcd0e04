import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** For a sheet or dialog, whose window would cover the snackbar. */
export function SaveFailedNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="error" icon={CircleAlert} message={t('common.saveFailed')} />;
}
