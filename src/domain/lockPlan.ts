import {MINUTE_MS} from './instant';
import {getLocalDate, getWallTime, toInstant} from './localDate';
import type {
  IsoInstant,
  LockActivity,
  LockSelection,
  LockWindow,
  Night,
} from './types';

/** iOS locks nothing when more apps than this are selected. */
export const MAX_LOCKED_APP_COUNT = 50;
export const EMERGENCY_UNLOCK_WAIT_SECONDS = 60;

// The limits of iOS on monitored activities.
const MAX_ACTIVITY_COUNT = 20;
const MIN_ACTIVITY_MINUTES = 15;

interface LockPlan {
  /** Disjoint and in time order. */
  windows: LockWindow[];
  activities: LockActivity[];
}

export function isLockableSelection(selection: LockSelection | null): boolean {
  return selection !== null && selection.appCount <= MAX_LOCKED_APP_COUNT;
}

/** Ends a running lock at `now` and removes one that has not started. */
export function endLock(night: Night, now: IsoInstant): Night {
  if (!night.lockStart || !night.lockEnd || night.lockEnd <= now) {
    return night;
  }
  return night.lockStart > now
    ? {...night, lockStart: null, lockEnd: null}
    : {...night, lockEnd: now};
}

export function getLockWindow(night: Night): LockWindow | null {
  return night.lockStart && night.lockEnd
    ? {startAt: night.lockStart, endAt: night.lockEnd}
    : null;
}

export function containsInstant(
  window: LockWindow | null,
  instant: IsoInstant,
): boolean {
  return window !== null && window.startAt <= instant && instant < window.endAt;
}

/** There is one blocklist, so the first of two overlapping windows to end would unlock both. */
function mergeWindows(windows: LockWindow[]): LockWindow[] {
  const merged: LockWindow[] = [];
  for (const window of windows) {
    const previous = merged.at(-1);
    if (!previous || window.startAt > previous.endAt) {
      merged.push({...window});
    } else if (window.endAt > previous.endAt) {
      previous.endAt = window.endAt;
    }
  }
  return merged;
}

/** When clocks go back, a callback for a repeated time fires only at its first occurrence. */
function isRepeatedWallTime(instant: Date): boolean {
  const firstOccurrence = toInstant(
    getLocalDate(instant),
    getWallTime(instant),
  );
  return instant.getTime() - firstOccurrence.getTime() >= MINUTE_MS;
}

function getWallMinutesBetween(start: Date, end: Date): number {
  const offsetChange = start.getTimezoneOffset() - end.getTimezoneOffset();
  return (end.getTime() - start.getTime()) / MINUTE_MS + offsetChange;
}

/** Returns the first instant from the end of `window` on at which iOS can end an activity. */
function getActivityEnd(window: LockWindow): Date {
  const start = new Date(window.startAt);
  let end = new Date(window.endAt);
  while (
    isRepeatedWallTime(end) ||
    getWallMinutesBetween(start, end) < MIN_ACTIVITY_MINUTES
  ) {
    end = new Date(end.getTime() + MINUTE_MS);
  }
  return end;
}

function toActivity(window: LockWindow): LockActivity {
  const start = new Date(window.startAt);
  const end = getActivityEnd(window);
  return {
    name: `lock-${getWallTime(start)}-${getWallTime(end)}`.replaceAll(':', ''),
    start: {hour: start.getHours(), minute: start.getMinutes()},
    end: {hour: end.getHours(), minute: end.getMinutes()},
  };
}

export function buildLockPlan(nights: Night[], now: IsoInstant): LockPlan {
  const windows = nights
    .flatMap(night => getLockWindow(night) ?? [])
    .filter(window => window.endAt > now)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .slice(0, MAX_ACTIVITY_COUNT);
  // Activities come from unmerged windows: a merged one can exceed a day.
  const activitiesByName = new Map(
    windows.map(toActivity).map(activity => [activity.name, activity]),
  );
  return {
    windows: mergeWindows(windows),
    activities: [...activitiesByName.values()],
  };
}
