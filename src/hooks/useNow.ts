import {useEffect, useReducer} from 'react';
import {MINUTE_MS} from '../domain/instant';
import {useAppSelector} from './store';
import {useServices} from './useServices';

/** Returns the current time, and renders again at every multiple of `intervalMs` in the foreground. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const {clock} = useServices();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (isForeground) {
      const delayMs = intervalMs - (clock.now().getTime() % intervalMs);
      return clock.setTimer(countTick, delayMs);
    }
  }, [clock, intervalMs, isForeground, tickCount]);

  return clock.now();
}
