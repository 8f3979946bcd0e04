import type { AppServices, SyncCommands } from '../appServices';
import type { ServiceContext } from '../serviceContext';

/** Sets the notifier's event handler, and passes the pressed notification's target to the UI. */
export function createNotificationRouter(
  { stores, notifier, errorLog }: ServiceContext,
  sync: SyncCommands,
): AppServices['notifications'] {
  notifier.setEventHandler((event) => {
    if (event.type === 'stop') {
      void sync.stopAll();
    } else {
      stores.prompts.setState({ notificationTarget: event.target });
    }
  });

  return {
    async loadLaunchTarget() {
      const target = await errorLog.runGuarded('getLaunchTarget', () => notifier.getLaunchTarget());
      if (target) {
        stores.prompts.setState({ notificationTarget: target });
      }
    },
    clearTarget: () => stores.prompts.setState({ notificationTarget: null }),
  };
}
