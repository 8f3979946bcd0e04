import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useMinuteTick } from '../../hooks/useMinuteTick';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';

export function OverdueNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useServices();
  const navigation = useRootNavigation();
  // The result depends on the configuration and on the current time.
  const isOverdue = useAppStore('configuration', () => settings.isAutoSyncOverdue());
  useMinuteTick();
  if (!isOverdue) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={ClockAlert}
      title={t('pairList.overdue.title')}
      action={{ label: t('pairList.overdue.action'), onPress: () => navigation.navigate('Help') }}
    />
  );
}
