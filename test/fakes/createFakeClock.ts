import type {Clock, Unsubscribe} from '../../src/services/types';

export interface FakeClock extends Clock {
  /** Calls `callback` when the wall clock reaches `date`, as a system alarm does. */
  setWallTimer(callback: () => void, date: Date): Unsubscribe;
  /** Fires the due timers in order. Promise chains settle before and after each one. */
  advanceBy(durationMs: number): Promise<void>;
  advanceTo(date: Date | string): Promise<void>;
  /** Changes the wall clock as a user would. Timers from `setTimer` keep their remaining delay. */
  setTime(date: Date | string): Promise<void>;
}

interface Timer {
  dueMs: number;
  isWallTimer: boolean;
  callback: () => void;
}

/**
 * Resolves in a later task, after every queued promise continuation has run.
 * Unlike `setTimeout`, a message has no minimum delay and Jest does not fake it.
 */
function flushPromises(): Promise<void> {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createFakeClock(now: Date | string): FakeClock {
  let nowMs = new Date(now).getTime();
  const timers = new Set<Timer>();

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(limitMs: number): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= limitMs && (!next || timer.dueMs < next.dueMs)) {
        next = timer;
      }
    }
    return next;
  }

  async function advanceBy(durationMs: number): Promise<void> {
    if (!(durationMs >= 0)) {
      throw new Error(`durationMs is ${durationMs}: use setTime to go back.`);
    }
    const targetMs = nowMs + durationMs;
    await flushPromises();
    let timer = findNextTimer(targetMs);
    while (timer) {
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueMs);
      timer.callback();
      await flushPromises();
      timer = findNextTimer(targetMs);
    }
    nowMs = Math.max(nowMs, targetMs);
  }

  return {
    now: () => new Date(nowMs),
    setTimer: (callback, delayMs) =>
      addTimer({dueMs: nowMs + delayMs, isWallTimer: false, callback}),
    setWallTimer: (callback, date) =>
      addTimer({dueMs: date.getTime(), isWallTimer: true, callback}),
    advanceBy,
    advanceTo: date => advanceBy(new Date(date).getTime() - nowMs),
    setTime(date) {
      const offsetMs = new Date(date).getTime() - nowMs;
      nowMs += offsetMs;
      for (const timer of timers) {
        if (!timer.isWallTimer) {
          timer.dueMs += offsetMs;
        }
      }
      return advanceBy(0);
    },
  };
}
