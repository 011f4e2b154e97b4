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
