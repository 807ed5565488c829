import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, SECOND, type Day } from '@/lib/days';

function onTick(listener: () => void) {
  // Android's service keeps timers running all night, and each render would be queued until the app returns.
  const timer = setInterval(() => AppState.currentState !== 'background' && listener(), SECOND);
  // Otherwise a returning parent would first see the time at which they left.
  const resumed = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    resumed.remove();
  };
}

/** The present, rounded down to a whole `step`. The caller renders again once each step. */
export function useNow(step: number): number {
  const read = useCallback(() => Math.floor(Date.now() / step) * step, [step]);
  return useSyncExternalStore(onTick, read);
}

const readToday = () => dayOf(Date.now());

export const useToday = (): Day => useSyncExternalStore(onTick, readToday);
