import { resolveLanguage } from '../i18n/resolveLanguage';
import type { Preferences } from '../stores/appStores';
import type { SettingsService } from './appServices';
import type { AutoSyncSchedule } from './autoSync/autoSyncSchedule';
import type { SyncPermissions } from './device/syncPermissions';
import { isAutomaticJob } from './queue/syncJob';
import type { SyncQueue } from './queue/syncQueue';
import type { ServiceContext } from './serviceContext';

export interface SettingsConsumers {
  queue: SyncQueue;
  schedule: AutoSyncSchedule;
  permissions: SyncPermissions;
}

export async function applyLanguage({ stores, i18n, deviceInfo }: ServiceContext): Promise<void> {
  const { preferences } = stores.configuration.getState();
  const language = resolveLanguage(preferences.language, deviceInfo.getLanguageTags());
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}

/** Makes the queue and the system's periodic task follow the saved settings. Never rejects. */
export async function applySettings(
  { stores }: ServiceContext,
  { queue, schedule, permissions }: SettingsConsumers,
): Promise<void> {
  if (stores.configuration.getState().settings.autoSync) {
    // The first automatic run cannot show a permission dialog.
    void permissions.requestPermissions();
  } else {
    void queue.abortJobs('stopped', isAutomaticJob);
  }
  await Promise.all([queue.refreshNetworkStatus(), schedule.applySchedule()]);
}

export function createSettingsService(
  context: ServiceContext,
  consumers: SettingsConsumers,
): SettingsService {
  const { configuration } = context.persisted;

  function savePreferences(changes: Partial<Preferences>): Promise<void> {
    return configuration.saveChange(({ preferences }) => ({
      preferences: { ...preferences, ...changes },
    }));
  }

  return {
    async updateSettings(changes) {
      await configuration.saveChange(({ settings }) => ({ settings: { ...settings, ...changes } }));
      await applySettings(context, consumers);
    },
    async setLanguage(language) {
      await savePreferences({ language });
      await applyLanguage(context);
    },
    dismissAutoSyncOffer: () => savePreferences({ isAutoSyncOfferDismissed: true }),
    isAutoSyncOverdue: () => consumers.schedule.isOverdue(),
  };
}
