import moment from 'moment';
import {MINUTE_MS} from '../../../src/domain/instant';
import type {FakePhone} from '../../../test/fakes/createFakePhone';

const TICK_INTERVAL_MS = 100;
const MAX_FOREGROUND_JUMP_MS = 15 * MINUTE_MS;
const MORNING = {hour: 7, minute: 30, second: 0, millisecond: 0};

export interface TimeControls {
  isRunning(): boolean;
  /** A running clock follows real time. */
  setRunning(isRunning: boolean): void;
  /** Returns when the next pending alarm rings, or null without one. */
  getNextAlarm(): Date | null;
  advanceBy(durationMs: number): Promise<void>;
  /** Rejects when no alarm is pending. */
  advanceToAlarm(): Promise<void>;
  advanceToMorning(): Promise<void>;
}

export function createTimeControls(
  {clock, lifecycle, notifier}: FakePhone,
  onChange: () => void,
): TimeControls {
  let isRunning = false;
  let lastTickMs = performance.now();
  let queue = Promise.resolve();

  /**
   * The app spends a long jump in the background, as on a phone that was put down,
   * so that the timers of an open screen do not fire for hours.
   */
  async function jumpBy(durationMs: number): Promise<void> {
    if (durationMs > MAX_FOREGROUND_JUMP_MS && lifecycle.isForeground()) {
      lifecycle.setForeground(false);
      await clock.advanceBy(durationMs - 1);
      lifecycle.setForeground(true);
      await clock.advanceBy(1);
    } else {
      await clock.advanceBy(durationMs);
    }
  }

  /** Jumps run one at a time, so `getDurationMs` sees the result of the previous one. */
  function enqueueJump(getDurationMs: () => number): Promise<void> {
    const jump = queue.then(() => jumpBy(getDurationMs())).finally(onChange);
    // The caller receives the error through `jump`; later jumps must still run.
    queue = jump.catch(() => {});
    return jump;
  }

  function getNextAlarm(): Date | null {
    const alarm = notifier.getPending().find(({alert}) => alert !== 'notice');
    return alarm?.triggerAt ?? null;
  }

  function getMsUntilAlarm(): number {
    const nextAlarm = getNextAlarm();
    if (!nextAlarm) {
      throw new Error('No alarm is pending.');
    }
    return nextAlarm.getTime() - clock.now().getTime();
  }

  function getMsUntilMorning(): number {
    const now = clock.now();
    const morning = moment(now).set(MORNING);
    return (morning.isAfter(now) ? morning : morning.add(1, 'day')).diff(now);
  }

  async function runTick(): Promise<void> {
    const elapsedMs = Math.floor(performance.now() - lastTickMs);
    lastTickMs += elapsedMs;
    await enqueueJump(() => (isRunning ? elapsedMs : 0));
    setTimeout(runTick, TICK_INTERVAL_MS);
  }
  setTimeout(runTick, TICK_INTERVAL_MS);

  return {
    isRunning: () => isRunning,
    setRunning(value) {
      isRunning = value;
    },
    getNextAlarm,
    advanceBy: durationMs => enqueueJump(() => durationMs),
    advanceToAlarm: () => enqueueJump(getMsUntilAlarm),
    advanceToMorning: () => enqueueJump(getMsUntilMorning),
  };
}
