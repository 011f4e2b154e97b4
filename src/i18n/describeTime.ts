import type {TFunction} from 'i18next';
import type {Formatter} from '../domain/formatter';
import {getMinutesUntil, splitMinutes} from '../domain/instant';
import {
  getElapsedDays,
  getNightDate,
  getWallTime,
  getWeekday,
  isAfterMidnight,
} from '../domain/localDate';
import {isDaytime} from '../domain/scheduleForm';
import type {LocalDate, Night} from '../domain/types';

type NightTime = Pick<Night, 'date' | 'scheduledAt'>;

const WEEKDAY_SET_NAMES: Record<
  string,
  'everyNight' | 'weekdays' | 'workNights' | 'weekends'
> = {
  '0123456': 'everyNight',
  '12345': 'weekdays',
  '01234': 'workNights',
  '06': 'weekends',
};

/** Returns the two largest units: "1 h 16 min", "2 days 3 h". */
export function describeDuration(totalMinutes: number, t: TFunction): string {
  return splitMinutes(totalMinutes)
    .filter(({count}, index) => index === 0 || count > 0)
    .map(({unit, count}) => t(`duration.${unit}`, {count}))
    .join(' ');
}

/** Returns "Tonight", "Friday", "Friday night" for a time after midnight, or a date beyond this week. */
export function describeNight(
  {date, scheduledAt}: NightTime,
  nightDate: LocalDate,
  formatter: Formatter,
  t: TFunction,
): string {
  const time = getWallTime(new Date(scheduledAt));
  const dayCount = getElapsedDays(nightDate, date);
  if (dayCount <= 0) {
    return t(isDaytime(time) ? 'night.today' : 'night.tonight');
  }
  const day =
    dayCount < 7
      ? formatter.formatWeekday(getWeekday(date), 'long')
      : formatter.formatDate(date, 'short');
  return isAfterMidnight(time) ? t('night.nightOf', {day}) : day;
}

/** Returns "Rings tonight, in 1 h 16 min". */
export function describeNextRing(
  night: NightTime,
  now: Date,
  formatter: Formatter,
  t: TFunction,
): string {
  const nightDate = getNightDate(now);
  const name = describeNight(night, nightDate, formatter, t);
  return t('night.ringsIn', {
    night: night.date <= nightDate ? name.toLowerCase() : name,
    duration: describeDuration(getMinutesUntil(night.scheduledAt, now), t),
  });
}

/** Returns "Every night", "Monday to Friday" or a list of weekdays. */
export function describeDays(
  days: number[],
  formatter: Formatter,
  t: TFunction,
): string {
  const name = WEEKDAY_SET_NAMES[[...days].sort().join('')];
  if (name) {
    return t(`night.days.${name}`);
  }
  return formatter.weekdays
    .filter(weekday => days.includes(weekday))
    .map(weekday => formatter.formatWeekday(weekday, 'short'))
    .join(', ');
}
