import type {IsoInstant} from './types';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function addMilliseconds(
  instant: IsoInstant,
  milliseconds: number,
): IsoInstant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function addMinutes(instant: IsoInstant, minutes: number): IsoInstant {
  return addMilliseconds(instant, minutes * MINUTE_MS);
}

/** Returns the fractional minutes from `start` to `end`; negative when `end` is earlier. */
export function getElapsedMinutes(start: IsoInstant, end: IsoInstant): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

/** Returns the UTC offset of the current time zone at `instant`. */
export function getUtcOffsetMinutes(instant: IsoInstant): number {
  // Subtraction, unlike negation, yields 0 rather than -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Rounds up, so a countdown shows 1 minute until the instant has come. */
export function getMinutesUntil(instant: IsoInstant, now: Date): number {
  return Math.max(0, Math.ceil(getElapsedMinutes(now.toISOString(), instant)));
}

interface DurationPart {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** Returns the largest unit of `totalMinutes` and the unit below it. */
export function splitMinutes(totalMinutes: number): DurationPart[] {
  const totalHours = Math.floor(totalMinutes / 60);
  const days: DurationPart = {unit: 'days', count: Math.floor(totalHours / 24)};
  const hours: DurationPart = {unit: 'hours', count: totalHours % 24};
  const minutes: DurationPart = {unit: 'minutes', count: totalMinutes % 60};
  if (days.count > 0) {
    return [days, hours];
  }
  return hours.count > 0 ? [hours, minutes] : [minutes];
}
