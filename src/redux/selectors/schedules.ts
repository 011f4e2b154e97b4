import {createSelector} from '@reduxjs/toolkit';
import {
  FREE_SCHEDULE_COUNT,
  getActiveSchedules,
} from '../../domain/entitlement';
import {MAX_SCHEDULE_COUNT} from '../../domain/scheduleForm';
import type {Schedule} from '../../domain/types';
import type {RootState} from '../types';
import {selectIsPremium} from './entitlement';

export function selectSchedules(state: RootState): Schedule[] {
  return state.schedules;
}

/** The schedules that ring, after the free limit. */
export const selectActiveSchedules = createSelector(
  selectSchedules,
  selectIsPremium,
  (state: RootState) => state.settings.freeScheduleId,
  getActiveSchedules,
);

export function selectCanAddSchedule(state: RootState): boolean {
  const limit = selectIsPremium(state)
    ? MAX_SCHEDULE_COUNT
    : FREE_SCHEDULE_COUNT;
  return state.schedules.length < limit;
}

/** True after a lapse has silenced a schedule, until the user has chosen the one that rings. */
export function selectNeedsScheduleChoice(state: RootState): boolean {
  const enabledCount = state.schedules.filter(({active}) => active).length;
  return (
    state.settings.freeScheduleId === null &&
    enabledCount > selectActiveSchedules(state).length
  );
}
