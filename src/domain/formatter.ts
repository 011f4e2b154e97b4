import {getUtcOffsetMinutes, MINUTE_MS} from './instant';
import {addDays} from './localDate';
import type {IsoInstant, LocalDate, LocaleSettings} from './types';

const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  /** Wednesday 13 Jan */
  long: {weekday: 'long', day: 'numeric', month: 'short'},
  /** Wed 13 Jan */
  short: {weekday: 'short', day: 'numeric', month: 'short'},
  /** January 2027 */
  month: {month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatter {
  /** The seven weekdays (0 is Sunday), starting on the phone's first day of the week. */
  weekdays: number[];
  /** `utcOffsetMinutes` defaults to the current time zone's offset at `instant`. */
  formatTime(instant: IsoInstant, utcOffsetMinutes?: number): string;
  /** `time` is `HH:MM`. */
  formatWallTime(time: string): string;
  formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string;
  formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string;
}

export function createFormatter(locale: LocaleSettings): Formatter {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'}
    : {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'};

  // Callers shift `timestamp` to wall time, so a cached format survives a time zone change.
  function formatUtc(
    timestamp: number,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const cacheKey = JSON.stringify(options);
    const format =
      formats.get(cacheKey) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        timeZone: 'UTC',
      });
    formats.set(cacheKey, format);
    return format.format(timestamp);
  }

  return {
    weekdays: Array.from(
      {length: 7},
      (_, index) => (locale.firstWeekday + index) % 7,
    ),
    formatTime: (instant, utcOffsetMinutes = getUtcOffsetMinutes(instant)) =>
      formatUtc(
        Date.parse(instant) + utcOffsetMinutes * MINUTE_MS,
        timeOptions,
      ),
    formatWallTime: time =>
      formatUtc(Date.parse(`${REFERENCE_SUNDAY}T${time}:00Z`), timeOptions),
    formatDate: (date, style) =>
      formatUtc(Date.parse(date), DATE_STYLES[style]),
    formatWeekday: (weekday, width) =>
      formatUtc(Date.parse(addDays(REFERENCE_SUNDAY, weekday)), {
        weekday: width,
      }),
  };
}
