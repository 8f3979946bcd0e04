import { Platform, type PlatformAndroidStatic } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';

import { version } from '../../package.json';
import type { DeviceInfo } from '../ports/deviceInfo';

const { Release, Manufacturer, Model } = (Platform as PlatformAndroidStatic).constants;

export const deviceInfo: DeviceInfo = {
  // Gradle takes `versionName` from the same field.
  appVersion: version,
  androidVersion: Release,
  model: `${Manufacturer} ${Model}`,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  uses24HourClock,
};
