import {addMinutes} from './instant';
import {addDays} from './localDate';
import {hasConflict} from './schedule';
import type {IsoInstant, LocalDate, Night, NightOverride, Pause} from './types';

export const SHIFT_MINUTES = {min: -120, max: 120, step: 15};
const MAX_PAUSE_DAY_COUNT = 90;

export type MoveError = 'tooFar' | 'inPast' | 'conflict';
export type PauseError = 'endsInPast' | 'tooLong';

export function findOverride(
  overrides: NightOverride[],
  night: Pick<Night, 'scheduleId' | 'date'>,
): NightOverride | undefined {
  return overrides.find(
    ({scheduleId, date}) =>
      scheduleId === night.scheduleId && date === night.date,
  );
}

export function isPaused(pause: Pause | null, date: LocalDate): boolean {
  return pause !== null && pause.firstDate <= date && date <= pause.lastDate;
}

export function getLatestPauseDate(firstDate: LocalDate): LocalDate {
  return addDays(firstDate, MAX_PAUSE_DAY_COUNT - 1);
}

export function validatePause(pause: Pause): PauseError | null {
  if (pause.lastDate < pause.firstDate) {
    return 'endsInPast';
  }
  return pause.lastDate > getLatestPauseDate(pause.firstDate)
    ? 'tooLong'
    : null;
}

interface Move {
  /** The schedule's own time on that night. */
  usualAt: IsoInstant;
  shiftMinutes: number;
}

export function validateMove(
  {usualAt, shiftMinutes}: Move,
  otherNights: Night[],
  now: IsoInstant,
): MoveError | null {
  const scheduledAt = addMinutes(usualAt, shiftMinutes);
  if (shiftMinutes < SHIFT_MINUTES.min || shiftMinutes > SHIFT_MINUTES.max) {
    return 'tooFar';
  }
  if (scheduledAt <= now) {
    return 'inPast';
  }
  return otherNights.some(other => hasConflict(other, {scheduledAt}))
    ? 'conflict'
    : null;
}
