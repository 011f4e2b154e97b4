import moment from 'moment';
import {addDays, getIndexInWeek} from './localDate';
import type {LocalDate} from './types';

const DAYS_PER_WEEK = 7;

/** Returns the first date of the month that contains `date`. */
export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
}

/** Returns the weeks of a month as rows of seven cells, with null outside the month. */
export function buildMonthGrid(
  monthStart: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const dayCount = moment.utc(monthStart).daysInMonth();
  const leadingCellCount = getIndexInWeek(monthStart, firstWeekday);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({length: weekCount}, (_, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_, columnIndex) => {
      const dayIndex =
        weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount
        ? addDays(monthStart, dayIndex)
        : null;
    }),
  );
}
