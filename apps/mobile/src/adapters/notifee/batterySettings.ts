import notifee from '@notifee/react-native';

export function isBatteryRestricted(): Promise<boolean> {
  return notifee.isBatteryOptimizationEnabled();
}

export function openBatterySettings(): Promise<void> {
  return notifee.openBatteryOptimizationSettings();
}
