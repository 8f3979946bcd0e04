export interface DeviceInfo {
  appVersion: string;
  androidVersion: string;
  model: string;
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}
