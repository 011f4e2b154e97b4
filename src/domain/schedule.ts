import {getElapsedMinutes} from './instant';
import {addDays, getNightDate, getNightInstant, getWeekday} from './localDate';
import {RING_TIMEOUT_MINUTES} from './night';
import type {IsoInstant, LocalDate, Schedule} from './types';

/** Covers the longest pause followed by 14 nights of a weekly schedule. */
const SEARCH_DAY_COUNT = 200;

/** One occurrence of a schedule, before any override. */
export interface Bedtime {
  schedule: Schedule;
  date: LocalDate;
  scheduledAt: IsoInstant;
}

/** Yields every occurrence of `schedules` in time order, from the night before `now`. */
export function* iterateBedtimes(
  schedules: Schedule[],
  now: Date,
): Generator<Bedtime> {
  if (schedules.length === 0) {
    return;
  }
  const firstDate = addDays(getNightDate(now), -1);
  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const weekday = getWeekday(date);
    yield* schedules
      .filter(schedule => schedule.days.includes(weekday))
      .map(schedule => ({
        schedule,
        date,
        scheduledAt: getNightInstant(date, schedule.time),
      }))
      .sort((a, b) => getElapsedMinutes(b.scheduledAt, a.scheduledAt));
  }
}

/** Two bedtimes conflict when both could be ringing at once. */
export function hasConflict(
  first: {scheduledAt: IsoInstant},
  second: {scheduledAt: IsoInstant},
): boolean {
  const gapMinutes = getElapsedMinutes(first.scheduledAt, second.scheduledAt);
  return Math.abs(gapMinutes) < RING_TIMEOUT_MINUTES;
}

/** Yields the `bedtimes` that ring: of two that conflict, the earlier one stands. */
export function* dropConflicts(
  bedtimes: Iterable<Bedtime>,
  isEligible: (bedtime: Bedtime) => boolean,
): Generator<Bedtime> {
  let previous: Bedtime | null = null;
  for (const bedtime of bedtimes) {
    if (isEligible(bedtime) && !(previous && hasConflict(previous, bedtime))) {
      previous = bedtime;
      yield bedtime;
    }
  }
}

export function getNextBedtime(
  schedules: Schedule[],
  now: Date,
): {date: LocalDate; scheduledAt: IsoInstant} | null {
  const bedtimes = dropConflicts(
    iterateBedtimes(schedules, now),
    bedtime => bedtime.schedule.active,
  );
  for (const {date, scheduledAt} of bedtimes) {
    if (scheduledAt > now.toISOString()) {
      return {date, scheduledAt};
    }
  }
  return null;
}
