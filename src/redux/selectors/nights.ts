import {createSelector} from '@reduxjs/toolkit';
import {addDays} from '../../domain/localDate';
import {getEarlyCheckInStart} from '../../domain/night';
import type {LocalDate, Night} from '../../domain/types';
import type {PlanningInput} from '../../domain/upcomingNights';
import type {RootState} from '../types';
import {selectNightDate} from './device';
import {selectCanLock} from './lockAccess';

/** Covers the current week, and any night whose lock is still running. */
const RECENT_DAY_COUNT = 7;

function listNightsSince(nights: Night[], firstDate: LocalDate): Night[] {
  let startIndex = nights.length;
  while ((nights[startIndex - 1]?.date ?? '') >= firstDate) {
    startIndex -= 1;
  }
  return nights.slice(startIndex);
}

/** The nights in progress and those resolved in the last week, without reading older ones. */
export const selectRecentNights = createSelector(
  (state: RootState) => state.nights.recordedByYear,
  (state: RootState) => state.nights.inProgress,
  selectNightDate,
  (recordedByYear, inProgress, nightDate): Night[] => {
    const firstDate = addDays(nightDate, -RECENT_DAY_COUNT);
    return [
      ...Object.values(recordedByYear).flatMap(nights =>
        listNightsSince(nights, firstDate),
      ),
      ...inProgress,
    ];
  },
);

export function selectPlanningInput(state: RootState): PlanningInput {
  return {
    schedules: state.schedules,
    overrides: state.overrides.items,
    pause: state.overrides.pause,
    entitlement: state.account.entitlement,
    freeScheduleId: state.settings.freeScheduleId,
    canLock: selectCanLock(state),
    recentNights: selectRecentNights(state),
  };
}

export function selectRingingNight(state: RootState): Night | undefined {
  return state.nights.inProgress.find(night => night.state === 'ringing');
}

/** The next night that will ring. */
export function selectPendingNight(state: RootState): Night | undefined {
  return state.nights.upcoming.find(night => night.state === 'pending');
}

/** The night whose wind-down can be chosen: the ringing one, or else the next. */
export function selectOpenNight(state: RootState): Night | undefined {
  return selectRingingNight(state) ?? selectPendingNight(state);
}

/** The night that a passed bed check would resolve. */
export function selectCheckInNight(state: RootState): Night | undefined {
  const night = selectOpenNight(state);
  return night && getEarlyCheckInStart(night) <= state.device.now
    ? night
    : undefined;
}
