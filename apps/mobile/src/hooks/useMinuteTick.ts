import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 60_000;

/** Renders the caller again every minute, for output that depends on the current time. */
export function useMinuteTick(): void {
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, TICK_INTERVAL_MS);
    // Android pauses timers while the app is in the background.
    const subscription = AppState.addEventListener('change', forceRender);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
