import type {Clock} from '../types';

export function createClock(): Clock {
  return {
    now: () => new Date(),

    setTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
