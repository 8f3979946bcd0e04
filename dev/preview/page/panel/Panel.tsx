import type { AppStores } from '@pairfold/mobile/src/stores/appStores';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { BridgeServer } from '../../bridge/bridgeClient';
import type { SimulatedDevice } from '../device/simulatedDevice';
import { BackgroundSection } from './BackgroundSection';
import { ConditionsSection } from './ConditionsSection';
import { FilesSection } from './FilesSection';
import { NotificationsSection } from './NotificationsSection';

const REQUEST_OPTIONS = { retry: false, networkMode: 'always', gcTime: 0 } as const;
const queryClient = new QueryClient({
  defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
});

interface PanelProps {
  server: BridgeServer;
  device: SimulatedDevice;
  stores: AppStores;
}

export function Panel({ server, device, stores }: PanelProps): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <ConditionsSection />
      <BackgroundSection device={device} stores={stores} />
      <NotificationsSection notifier={device.notifier} />
      <FilesSection server={server} />
    </QueryClientProvider>
  );
}
