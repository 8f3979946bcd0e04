import { useCallback, useSyncExternalStore, type ReactElement } from 'react';

import type { FakeNotifier } from '../../../fakes/fakeNotifier';

export function NotificationsSection({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const addListener = useCallback(
    (listener: () => void) => notifier.addChangeListener(listener),
    [notifier],
  );
  const alerts = useSyncExternalStore(addListener, () => notifier.visibleAlerts);
  const progress = useSyncExternalStore(addListener, () => notifier.progress);
  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      {progress && (
        <div className="row">
          <span className="fill">
            <strong>{progress.title}</strong> {progress.body}
          </span>
          <progress value={progress.fraction ?? undefined} />
          <button onClick={() => notifier.pressStop()}>{progress.stopLabel}</button>
        </div>
      )}
      {alerts.map(({ id, title, body }) => (
        <p key={id}>
          <button className="link" onClick={() => notifier.pressAlert(id)}>
            <strong>{title}</strong> {body}
          </button>
        </p>
      ))}
      {!progress && alerts.length === 0 && <div className="row">None</div>}
    </section>
  );
}
