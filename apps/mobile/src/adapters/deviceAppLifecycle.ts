import { AppState } from 'react-native';

import type { AppLifecycle } from '../ports/appLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
