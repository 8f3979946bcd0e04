import type { AppLifecycle } from '@pairfold/mobile/src/ports/appLifecycle';

import { createListenerSet } from './listenerSet';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { addListener, notifyListeners } = createListenerSet<boolean>();
  let isCurrentlyInForeground = true;
  return {
    isInForeground: () => isCurrentlyInForeground,
    addListener,
    setForeground(isInForeground) {
      isCurrentlyInForeground = isInForeground;
      notifyListeners(isInForeground);
    },
  };
}
