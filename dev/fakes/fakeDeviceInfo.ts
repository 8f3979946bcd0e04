import type { DeviceInfo } from '@pairfold/mobile/src/ports/deviceInfo';

export interface FakeDeviceInfo extends DeviceInfo {
  languageTags: string[];
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  const fake: FakeDeviceInfo = {
    languageTags: ['en-US'],
    appVersion: '1.0.0',
    androidVersion: '16',
    model: 'Test phone',
    getLanguageTags: () => fake.languageTags,
    uses24HourClock: () => true,
  };
  return fake;
}
