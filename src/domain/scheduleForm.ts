import {FREE_WIND_DOWN} from './entitlement';
import {type Bedtime, hasConflict, iterateBedtimes} from './schedule';
import type {Night, Schedule} from './types';
import {type PlanningInput, planUpcomingNights} from './upcomingNights';

export const MAX_SCHEDULE_COUNT = 7;
export const SNOOZE_MINUTES = {min: 1, max: 10, step: 1};
export const LOCK_MINUTES = {min: 30, max: 600, step: 30};
export const WALL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const DAYTIME = {start: '06:00', end: '18:00'};

/** One week, plus the night on each side of it. */
const CONFLICT_SEARCH_DAY_COUNT = 9;

export type ScheduleDraft = Omit<Schedule, 'id' | 'active' | 'createdAt'>;

export interface ScheduleErrors {
  time?: 'invalidTime' | 'overlap' | 'limitReached';
  days?: 'noDays';
  snoozeMinutes?: 'snoozeOutOfRange';
  lockMinutes?: 'lockOutOfRange';
}

export const DEFAULT_DRAFT: ScheduleDraft = {
  time: '22:30',
  days: [0, 1, 2, 3, 4, 5, 6],
  defaultWindDown: FREE_WIND_DOWN,
  lockMinutes: 480,
  snoozeMinutes: 5,
};

function isInRange(value: number, range: {min: number; max: number}): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

function hasOverlap(draft: ScheduleDraft, other: Schedule): boolean {
  return (
    other.time === draft.time &&
    other.days.some(day => draft.days.includes(day))
  );
}

/** Returns one error per invalid field; an empty object means that `draft` is valid. */
export function validateSchedule(
  draft: ScheduleDraft,
  otherSchedules: Schedule[],
): ScheduleErrors {
  const errors: ScheduleErrors = {};
  if (!WALL_TIME_PATTERN.test(draft.time)) {
    errors.time = 'invalidTime';
  } else if (otherSchedules.some(other => hasOverlap(draft, other))) {
    errors.time = 'overlap';
  }
  if (draft.days.length === 0) {
    errors.days = 'noDays';
  }
  if (!isInRange(draft.snoozeMinutes, SNOOZE_MINUTES)) {
    errors.snoozeMinutes = 'snoozeOutOfRange';
  }
  if (!isInRange(draft.lockMinutes, LOCK_MINUTES)) {
    errors.lockMinutes = 'lockOutOfRange';
  }
  return errors;
}

/** A daytime bedtime is allowed, but is usually an AM/PM mistake. */
export function isDaytime(time: string): boolean {
  return time >= DAYTIME.start && time < DAYTIME.end;
}

/** Returns two schedules, one of them `schedule`, of which `later` is silenced by `earlier` on some night. */
export function findScheduleConflict(
  schedule: Schedule,
  otherSchedules: Schedule[],
  now: Date,
): {earlier: Schedule; later: Schedule} | null {
  const schedules = [schedule, ...otherSchedules];
  let remainingCount = schedules.length * CONFLICT_SEARCH_DAY_COUNT;
  let previous: Bedtime | null = null;
  for (const bedtime of iterateBedtimes(schedules, now)) {
    if (previous === null || !hasConflict(previous, bedtime)) {
      previous = bedtime;
    } else if (
      previous.schedule === schedule ||
      bedtime.schedule === schedule
    ) {
      return {earlier: previous.schedule, later: bedtime.schedule};
    }
    remainingCount -= 1;
    if (remainingCount === 0) {
      break;
    }
  }
  return null;
}

/** Returns `draft` as an active schedule, to preview when it would ring. */
export function toPreviewSchedule(
  draft: ScheduleDraft,
  id = 'draft',
): Schedule {
  return {...draft, id, active: true, createdAt: ''};
}

/** Returns the next night on which `schedule` would ring if it were saved. */
export function previewNextNight(
  schedule: Schedule,
  input: PlanningInput,
  now: Date,
): Night | undefined {
  const saved = input.schedules.find(({id}) => id === schedule.id);
  // Saving another time clears the schedule's moves.
  const overrides =
    saved?.time === schedule.time
      ? input.overrides
      : input.overrides.map(override => ({...override, shiftMinutes: 0}));
  const otherSchedules = input.schedules.filter(other => other !== saved);
  const upcoming = planUpcomingNights(
    {
      ...input,
      overrides,
      schedules: [...otherSchedules, schedule],
      freeScheduleId: schedule.id,
    },
    now,
  );
  return upcoming.find(
    night => night.scheduleId === schedule.id && night.state === 'pending',
  );
}
