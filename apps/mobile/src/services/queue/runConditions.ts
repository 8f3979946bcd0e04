import type { NetworkStatus } from '../../ports/networkMonitor';
import type { AppStores } from '../../stores/appStores';
import type { ServiceContext } from '../serviceContext';
import type { SyncJob, UnmetCondition } from './syncJob';

export function findNetworkCondition(
  stores: AppStores,
  job: SyncJob,
  networkStatus: NetworkStatus,
): UnmetCondition | null {
  if (networkStatus === 'metered') {
    const { wifiOnly } = stores.configuration.getState().settings;
    return wifiOnly && !job.options.allowsMeteredNetwork ? 'metered' : null;
  }
  return networkStatus === 'offline' ? 'offline' : null;
}

/** Resolves with the reason why `job` may not transfer now, or with null when it may. */
export async function findUnmetCondition(
  { stores, networkMonitor, backgroundScheduler }: ServiceContext,
  job: SyncJob,
): Promise<UnmetCondition | null> {
  const { chargingOnly } = stores.configuration.getState().settings;
  if (chargingOnly && job.options.trigger === 'auto' && !(await backgroundScheduler.isCharging())) {
    return 'not_charging';
  }
  return findNetworkCondition(stores, job, await networkMonitor.getStatus());
}
