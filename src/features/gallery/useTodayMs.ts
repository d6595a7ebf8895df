import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Returns the start of the local day. It is read again when the app returns to the foreground. */
export function useTodayMs(): number {
  const { clock, lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () => startOfDay(clock.getTimeMs()).getTime());
}
