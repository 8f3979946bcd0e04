import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../components/iconComponent';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useStoragePermission } from '../../hooks/useStoragePermission';
import { useSystemRequest } from '../../hooks/useSystemRequest';

interface CheckResult {
  status: string;
  /** Absent when the check passes. */
  fix?: { label: string; onPress: () => void };
}

export interface SyncCheck extends CheckResult {
  title: string;
  icon: IconComponent;
}

function useStorageCheck(): CheckResult {
  const { t } = useTranslation();
  const { permissionStatus, requestPermission } = useStoragePermission();
  if (permissionStatus === 'granted') {
    return { status: t('help.storage.granted') };
  }
  return {
    status: t('help.storage.denied'),
    fix: { label: t('pair.action.grantAccess'), onPress: requestPermission },
  };
}

function useNotificationCheck(): CheckResult {
  const { t } = useTranslation();
  const { device } = useServices();
  const hasPermission = useAppStore('device', (state) => state.hasNotificationPermission);
  const enableNotifications = useSystemRequest(() => device.enableNotifications());
  if (hasPermission) {
    return { status: t('help.notifications.granted') };
  }
  return {
    status: t('help.notifications.denied'),
    fix: { label: t('help.notifications.fix'), onPress: enableNotifications },
  };
}

function useBatteryCheck(): CheckResult {
  const { t } = useTranslation();
  const { device } = useServices();
  const isRestricted = useAppStore('device', (state) => state.isBatteryRestricted);
  const openBatterySettings = useSystemRequest(() => device.openBatterySettings());
  if (!isRestricted) {
    return { status: t('help.battery.unrestricted') };
  }
  return {
    status: t('help.battery.restricted'),
    fix: { label: t('help.battery.fix'), onPress: openBatterySettings },
  };
}

function useNetworkCheck(): CheckResult {
  const { t } = useTranslation();
  const { device, settings, stores } = useServices();
  const showSnackbar = useSnackbar();
  const networkStatus = useAppStore('device', (state) => state.networkStatus);
  const isWifiOnly = useAppStore('configuration', (state) => state.settings.wifiOnly);
  const allowMetered = useSaveMutation(() => settings.updateSettings({ wifiOnly: false })).mutate;
  const refreshStatus = useSystemRequest(async () => {
    await device.refreshStatus();
    if (stores.device.getState().networkStatus === 'offline') {
      showSnackbar(t('help.network.stillOffline'));
    }
  });
  if (networkStatus === 'offline') {
    return {
      status: t('help.network.offline'),
      fix: { label: t('help.network.checkAgain'), onPress: refreshStatus },
    };
  }
  if (networkStatus === 'metered' && isWifiOnly) {
    return {
      status: t('pair.status.waiting'),
      fix: { label: t('help.network.allowMetered'), onPress: allowMetered },
    };
  }
  return { status: t(`help.network.${networkStatus}`) };
}

function useAutoSyncCheck(): CheckResult {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useRootNavigation();
  const { settings, sync } = useServices();
  const { autoSync, lastAutoRunAt } = useAppStore('configuration', (state) => state.settings);
  const enableAutoSync = useSaveMutation(() => settings.updateSettings({ autoSync: true })).mutate;

  function startSync(): void {
    navigation.popTo('Tabs', { screen: 'PairList' });
    void sync.syncAll();
  }

  if (!autoSync) {
    return {
      status: t('help.autoSync.off'),
      fix: { label: t('help.autoSync.turnOn'), onPress: enableAutoSync },
    };
  }
  if (settings.isAutoSyncOverdue()) {
    return {
      status: t('help.autoSync.overdue'),
      fix: { label: t('help.autoSync.syncNow'), onPress: startSync },
    };
  }
  return {
    status: lastAutoRunAt
      ? t('help.autoSync.lastRun', { time: formatDayAndTime(lastAutoRunAt) })
      : t('help.autoSync.neverRun'),
  };
}

export function useSyncChecks(): SyncCheck[] {
  const { t } = useTranslation();
  return [
    { title: t('help.storage.title'), icon: FolderOpen, ...useStorageCheck() },
    { title: t('help.notifications.title'), icon: Bell, ...useNotificationCheck() },
    { title: t('help.battery.title'), icon: BatteryMedium, ...useBatteryCheck() },
    { title: t('help.network.title'), icon: Wifi, ...useNetworkCheck() },
    { title: t('help.autoSync.title'), icon: Timer, ...useAutoSyncCheck() },
  ];
}
