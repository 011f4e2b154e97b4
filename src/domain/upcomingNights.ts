import {
  getActiveSchedules,
  getAvailableWindDown,
  isPremiumAt,
} from './entitlement';
import {addMinutes, getUtcOffsetMinutes} from './instant';
import {findOverride, isPaused} from './overrides';
import {
  type Bedtime,
  dropConflicts,
  hasConflict,
  iterateBedtimes,
} from './schedule';
import type {
  Entitlement,
  IsoInstant,
  Night,
  NightOverride,
  NightState,
  Pause,
  Schedule,
} from './types';

/** The number of ringing nights that are planned ahead. */
const PLANNED_NIGHT_COUNT = 14;

export interface PlanningInput {
  schedules: Schedule[];
  overrides: NightOverride[];
  pause: Pause | null;
  entitlement: Entitlement | null;
  freeScheduleId: string | null;
  /** Whether apps are selected and the system allows locking them. */
  canLock: boolean;
  /** Every recorded night from two nights before `now` onwards. */
  recentNights: Night[];
}

function getNightId({schedule, date}: Bedtime): string {
  return `${schedule.id}:${date}`;
}

function getOverride(
  {schedule, date}: Bedtime,
  input: PlanningInput,
): NightOverride | undefined {
  return findOverride(input.overrides, {scheduleId: schedule.id, date});
}

function getShiftedInstant(bedtime: Bedtime, input: PlanningInput): IsoInstant {
  const shiftMinutes = getOverride(bedtime, input)?.shiftMinutes ?? 0;
  return addMinutes(bedtime.scheduledAt, shiftMinutes);
}

function getPlannedState(bedtime: Bedtime, input: PlanningInput): NightState {
  if (isPaused(input.pause, bedtime.date)) {
    return 'paused';
  }
  return getOverride(bedtime, input)?.skipped ? 'skipped' : 'pending';
}

function planNight(bedtime: Bedtime, input: PlanningInput): Night {
  const {schedule, date} = bedtime;
  const scheduledAt = getShiftedInstant(bedtime, input);
  const state = getPlannedState(bedtime, input);
  const isPremium = isPremiumAt(input.entitlement, scheduledAt);
  const hasLock = state === 'pending' && isPremium && input.canLock;
  const windDown =
    getOverride(bedtime, input)?.windDown ?? schedule.defaultWindDown;
  return {
    id: getNightId(bedtime),
    date,
    scheduleId: schedule.id,
    scheduledAt,
    utcOffsetMinutes: getUtcOffsetMinutes(scheduledAt),
    snoozeMinutes: schedule.snoozeMinutes,
    alarmRepeats: 0,
    inBedAt: null,
    lateMinutes: 0,
    checkMethod: 'none',
    windDown:
      state === 'pending' ? getAvailableWindDown(windDown, isPremium) : null,
    windDownCompleted: false,
    lockStart: hasLock ? scheduledAt : null,
    lockEnd: hasLock ? addMinutes(scheduledAt, schedule.lockMinutes) : null,
    unlockedAt: null,
    state,
  };
}

/**
 * Returns the next 14 nights that will ring, with the skipped and paused nights
 * before and between them. Premium is evaluated at each night's own time, so a
 * lapse takes effect while the app is closed.
 */
export function planUpcomingNights(input: PlanningInput, now: Date): Night[] {
  const {schedules, entitlement, freeScheduleId, recentNights} = input;
  const recordedIds = new Set(recentNights.map(night => night.id));

  // A recorded bedtime stays eligible, so that it still silences a later one.
  function isEligible(bedtime: Bedtime): boolean {
    const scheduledAt = getShiftedInstant(bedtime, input);
    const isPremium = isPremiumAt(entitlement, scheduledAt);
    return (
      getActiveSchedules(schedules, isPremium, freeScheduleId).includes(
        bedtime.schedule,
      ) &&
      (scheduledAt > now.toISOString() || recordedIds.has(getNightId(bedtime)))
    );
  }

  const bedtimes = iterateBedtimes(
    schedules.filter(schedule => schedule.active),
    now,
  );
  const upcoming: Night[] = [];
  let pendingCount = 0;
  for (const bedtime of dropConflicts(bedtimes, isEligible)) {
    const night = planNight(bedtime, input);
    const otherNights = [...recentNights, ...upcoming.slice(-1)];
    if (
      recordedIds.has(night.id) ||
      otherNights.some(other => hasConflict(other, night))
    ) {
      continue;
    }
    upcoming.push(night);
    pendingCount += night.state === 'pending' ? 1 : 0;
    if (pendingCount === PLANNED_NIGHT_COUNT) {
      break;
    }
  }
  return upcoming;
}
