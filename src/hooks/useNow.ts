import {useEffect, useReducer} from 'react';
import {MINUTE_MS} from '../domain/instant';
import {useAppSelector} from './store';
import {useServices} from './useServices';

/** Returns the current time, and renders again at every multiple of `intervalMs` in the foreground. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const {clock} = useServices();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let cancelTimer: () => void;
    function scheduleTick(): void {
      const delayMs = intervalMs - (clock.now().getTime() % intervalMs);
      cancelTimer = clock.setTimer(() => {
        requestRender();
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => cancelTimer();
  }, [clock, intervalMs, isForeground]);

  return clock.now();
}
