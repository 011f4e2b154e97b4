import {addMinutes, getElapsedMinutes} from './instant';
import type {CheckMethod, IsoInstant, Night} from './types';

export const RING_TIMEOUT_MINUTES = 180;
export const ON_TIME_LIMIT_MINUTES = 30;
const EARLY_CHECK_IN_MINUTES = 180;
const MAX_REPEAT_COUNT = 30;

export type NightOutcome =
  'onTime' | 'late' | 'missed' | 'skipped' | 'paused' | 'unresolved';

export function getNightOutcome(night: Night): NightOutcome {
  switch (night.state) {
    case 'done':
      return night.lateMinutes <= ON_TIME_LIMIT_MINUTES ? 'onTime' : 'late';
    case 'missed':
    case 'skipped':
    case 'paused':
      return night.state;
    default:
      return 'unresolved';
  }
}

export function getNightYear(night: Night): string {
  return night.date.slice(0, 4);
}

export function getRingTimeout(night: Night): IsoInstant {
  return addMinutes(night.scheduledAt, RING_TIMEOUT_MINUTES);
}

export function getEarlyCheckInStart(night: Night): IsoInstant {
  return addMinutes(night.scheduledAt, -EARLY_CHECK_IN_MINUTES);
}

/** No repeat falls at or after the ring timeout. */
export function getMaxRepeatCount(night: Night): number {
  return Math.min(
    MAX_REPEAT_COUNT,
    Math.ceil(RING_TIMEOUT_MINUTES / night.snoozeMinutes) - 1,
  );
}

/** `repeatIndex` 0 is the first ring. */
export function getRingInstant(night: Night, repeatIndex: number): IsoInstant {
  return addMinutes(night.scheduledAt, repeatIndex * night.snoozeMinutes);
}

/** Returns the next repeat of a ringing night, or null after the last one. */
export function getNextRepeat(night: Night): IsoInstant | null {
  return night.alarmRepeats < getMaxRepeatCount(night)
    ? getRingInstant(night, night.alarmRepeats + 1)
    : null;
}

function getLateMinutes(night: Night, instant: IsoInstant): number {
  return Math.max(0, Math.floor(getElapsedMinutes(night.scheduledAt, instant)));
}

export function getDueRepeatCount(night: Night, now: IsoInstant): number {
  return Math.min(
    getMaxRepeatCount(night),
    Math.floor(getLateMinutes(night, now) / night.snoozeMinutes),
  );
}

export function checkInNight(
  night: Night,
  checkMethod: CheckMethod,
  now: IsoInstant,
): Night {
  return {
    ...night,
    state: 'inBed',
    checkMethod,
    inBedAt: now,
    lateMinutes: getLateMinutes(night, now),
    alarmRepeats: getDueRepeatCount(night, now),
  };
}
