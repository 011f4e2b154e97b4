import {getNightOutcome, type NightOutcome} from './night';
import type {LocalDate, Night} from './types';

const FREE_NIGHT_COUNT = 7;
const TREND_NIGHT_COUNT = 30;

/** When a date has several nights, the outcome that comes first here stands for it. */
const OUTCOME_PRECEDENCE: NightOutcome[] = [
  'missed',
  'late',
  'unresolved',
  'onTime',
  'skipped',
  'paused',
];

export interface VisibleHistory {
  /** Newest first. */
  nights: Night[];
  /** Older nights that the free tier does not show. */
  hiddenCount: number;
}

export interface Trend {
  /** The latest on-time, late and missed nights, newest first. */
  nights: Night[];
  onTimeCount: number;
  /** Over the nights that ended in bed; null without one. */
  medianLateMinutes: number | null;
}

/** Paused nights do not count, so a holiday does not hide every real night. */
function listFreeNights(nights: Night[]): Night[] {
  let nightCount = 0;
  const endIndex = nights.findIndex(night => {
    nightCount += night.state === 'paused' ? 0 : 1;
    return nightCount > FREE_NIGHT_COUNT;
  });
  return endIndex === -1 ? nights : nights.slice(0, endIndex);
}

/** `nights` is newest first. */
export function getVisibleHistory(
  nights: Night[],
  isPremium: boolean,
): VisibleHistory {
  const visibleNights = isPremium ? nights : listFreeNights(nights);
  return {
    nights: visibleNights,
    hiddenCount: nights.length - visibleNights.length,
  };
}

function getMedian(values: number[]): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined
    ? null
    : Math.round((lower + upper) / 2);
}

/** `nights` is newest first. Skipped, paused and unresolved nights are left out. */
export function getTrend(nights: Night[]): Trend {
  const scoredNights = nights
    .filter(night => night.state === 'done' || night.state === 'missed')
    .slice(0, TREND_NIGHT_COUNT);
  return {
    nights: scoredNights,
    onTimeCount: scoredNights.filter(
      night => getNightOutcome(night) === 'onTime',
    ).length,
    medianLateMinutes: getMedian(
      scoredNights
        .filter(night => night.state === 'done')
        .map(night => night.lateMinutes),
    ),
  };
}

/** Returns the outcome that stands for `date`, or null when `nights` has none on it. */
export function getDateOutcome(
  nights: Night[],
  date: LocalDate,
): NightOutcome | null {
  const outcomes = nights
    .filter(night => night.date === date)
    .map(getNightOutcome);
  return OUTCOME_PRECEDENCE.find(outcome => outcomes.includes(outcome)) ?? null;
}
