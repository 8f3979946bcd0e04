import type { Settings } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import { minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { WaitingForWifiNotice } from '../../components/WaitingForWifiNotice';
import { useAppStore } from '../../hooks/useAppStore';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/joinDetails';
import { ConnectionNotice } from './ConnectionNotice';
import { LiveProgress } from './LiveProgress';
import { OverdueNotice } from './OverdueNotice';
import { StoragePermissionNotice } from './StoragePermissionNotice';

function describeSchedule(
  t: TFunction,
  { intervalMinutes, wifiOnly, chargingOnly }: Settings,
): string {
  return joinDetails(
    intervalMinutes < minutesInHour
      ? t('pairList.autoSync.everyMinutes', { value: intervalMinutes })
      : t('pairList.autoSync.everyHours', { count: intervalMinutes / minutesInHour }),
    wifiOnly && t('pairList.autoSync.wifiOnly'),
    chargingOnly && t('pairList.autoSync.chargingOnly'),
  );
}

export function AutoSyncCard(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useAppStore('configuration', (state) => state.settings);
  const isWaiting = useAppStore('queue', ({ waitingPairIds }) => waitingPairIds.length > 0);
  const { mutate: setAutoSync } = useSaveMutation((autoSync: boolean) =>
    services.settings.updateSettings({ autoSync }),
  );
  return (
    <Card style={styles.card}>
      <SwitchRow
        icon={Timer}
        title={t('pairList.autoSync.title')}
        subtitle={settings.autoSync ? describeSchedule(t, settings) : t('pairList.autoSync.off')}
        isOn={settings.autoSync}
        onChange={setAutoSync}
        style={styles.switchRow}
      />
      <LiveProgress />
      <StoragePermissionNotice />
      {isWaiting && <WaitingForWifiNotice />}
      <ConnectionNotice />
      <OverdueNotice />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.card, overflow: 'hidden' },
  // The touch target and its ripple extend over the card's padding.
  switchRow: { margin: -spacing.card, paddingVertical: spacing.card },
});
