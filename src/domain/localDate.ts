import moment from 'moment';
import type {IsoInstant, LocalDate} from './types';

const DATE_FORMAT = 'YYYY-MM-DD';

/** A wall time before this hour belongs to the night of the previous date. */
const NIGHT_END_HOUR = 6;
const NIGHT_END_TIME = '06:00';

// Calendar arithmetic runs in UTC, where every day has 24 hours.
function parseDate(date: LocalDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function getElapsedDays(start: LocalDate, end: LocalDate): number {
  return parseDate(end).diff(parseDate(start), 'days');
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseDate(date).day();
}

/** Returns 0 to 6: the position of `date` in a week that starts on `firstWeekday`. */
export function getIndexInWeek(date: LocalDate, firstWeekday: number): number {
  return (getWeekday(date) - firstWeekday + 7) % 7;
}

export function getLocalDate(instant: Date): LocalDate {
  return moment(instant).format(DATE_FORMAT);
}

export function getWallTime(instant: Date): string {
  return moment(instant).format('HH:mm');
}

/** Returns the date of the night that contains `instant`. */
export function getNightDate(instant: Date): LocalDate {
  const date = getLocalDate(instant);
  return instant.getHours() < NIGHT_END_HOUR ? addDays(date, -1) : date;
}

export function isAfterMidnight(time: string): boolean {
  return time < NIGHT_END_TIME;
}

/**
 * Returns the instant of wall time `time` (`HH:MM`) on calendar date `date`.
 * A nonexistent time shifts forward; a repeated time is its first occurrence.
 */
export function toInstant(date: LocalDate, time: string): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );
}

/** Returns the instant of wall time `time` in the night dated `nightDate`. */
export function getNightInstant(
  nightDate: LocalDate,
  time: string,
): IsoInstant {
  const date = isAfterMidnight(time) ? addDays(nightDate, 1) : nightDate;
  return toInstant(date, time).toISOString();
}

/** Returns the first instant after `now` that has another night date. */
export function getNextNightStart(now: Date): IsoInstant {
  return getNightInstant(addDays(getNightDate(now), 1), NIGHT_END_TIME);
}

/** Adds `minutes` to wall time `time`, wrapping at midnight. */
export function addWallMinutes(time: string, minutes: number): string {
  return moment.utc(time, 'HH:mm').add(minutes, 'minutes').format('HH:mm');
}
