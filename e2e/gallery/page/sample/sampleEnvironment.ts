import type { FakeDependencies } from '@pairfold/dev/fakes/createFakeDependencies';
import type { AppServices } from '@pairfold/mobile/src/services/appServices';

export const MINUTES_PER_DAY = 24 * 60;

export interface SampleEnvironment {
  services: AppServices;
  fakes: FakeDependencies;
  /** Sets the clock, which keeps running, to `minutes` before the time of the screenshot. */
  setMinutesAgo: (minutes: number) => Promise<void>;
  /** Never settles. As a hook of a fake, it holds the call. */
  waitForever: () => Promise<never>;
}
