import type { IsoDateTime } from './time';

export const INTERVAL_MINUTES_OPTIONS = [15, 30, 60, 180, 360, 720] as const;
export type IntervalMinutes = (typeof INTERVAL_MINUTES_OPTIONS)[number];

export interface Settings {
  autoSync: boolean;
  intervalMinutes: IntervalMinutes;
  wifiOnly: boolean;
  chargingOnly: boolean;
  lastAutoRunAt: IsoDateTime | null;
}

export const DEFAULT_SETTINGS: Settings = {
  autoSync: false,
  intervalMinutes: 60,
  wifiOnly: true,
  chargingOnly: false,
  lastAutoRunAt: null,
};
