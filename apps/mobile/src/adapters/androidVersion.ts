import { Platform } from 'react-native';

const API_LEVELS_BY_RELEASE = { 10: 29, 11: 30, 15: 35 } as const;

export function isAndroidAtLeast(release: keyof typeof API_LEVELS_BY_RELEASE): boolean {
  return Number(Platform.Version) >= API_LEVELS_BY_RELEASE[release];
}
