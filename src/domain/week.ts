import {getDateOutcome} from './history';
import {addDays, getIndexInWeek} from './localDate';
import {getNightOutcome, type NightOutcome} from './night';
import type {LocalDate, Night} from './types';

export interface WeekDay {
  date: LocalDate;
  status: NightOutcome | 'tonight' | 'upcoming' | 'none';
}

/** Returns the seven nights of the week that contains `nightDate`. */
export function buildWeek(
  nightDate: LocalDate,
  firstWeekday: number,
  nights: Night[],
): WeekDay[] {
  const dayIndex = getIndexInWeek(nightDate, firstWeekday);
  return Array.from({length: 7}, (_, index) => {
    const date = addDays(nightDate, index - dayIndex);
    const isUnresolved = nights.some(
      night => night.date === date && getNightOutcome(night) === 'unresolved',
    );
    if (isUnresolved) {
      return {date, status: date === nightDate ? 'tonight' : 'upcoming'};
    }
    return {date, status: getDateOutcome(nights, date) ?? 'none'};
  });
}
