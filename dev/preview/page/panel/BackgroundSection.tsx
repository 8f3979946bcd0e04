import type { AppStores } from '@pairfold/mobile/src/stores/appStores';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { SimulatedDevice } from '../device/simulatedDevice';

interface BackgroundSectionProps {
  device: SimulatedDevice;
  stores: AppStores;
}

async function runBackgroundTask({ device, stores }: BackgroundSectionProps): Promise<void> {
  if (!device.backgroundScheduler.periodicTask) {
    throw new Error('No task is scheduled. Turn on Auto Sync first.');
  }
  // The app ignores a trigger that arrives before its interval has elapsed.
  stores.configuration.setState(({ settings }) => ({
    settings: { ...settings, lastAutoRunAt: null },
  }));
  device.appLifecycle.setForeground(false);
  try {
    await device.backgroundScheduler.triggerTask();
  } finally {
    device.appLifecycle.setForeground(true);
  }
}

export function BackgroundSection(props: BackgroundSectionProps): ReactElement {
  const task = useMutation({ mutationFn: () => runBackgroundTask(props) });
  return (
    <section>
      <h2>Background</h2>
      <div className="row">
        <span className="fill">The next Auto Sync, with the app closed</span>
        <button disabled={task.isPending} onClick={() => task.mutate()}>
          Run background task
        </button>
      </div>
      {task.error && <p role="alert">{task.error.message}</p>}
    </section>
  );
}
