import {createSelector} from '@reduxjs/toolkit';
import {findOverride} from '../../domain/overrides';
import type {LocalDate, Night} from '../../domain/types';
import {buildWeek} from '../../domain/week';
import type {RootState} from '../types';
import {selectNightDate} from './device';
import {
  selectPendingNight,
  selectRecentNights,
  selectRingingNight,
} from './nights';

export type HomeStatus =
  | {kind: 'empty' | 'off'}
  | {kind: 'ringing'; night: Night}
  | {kind: 'paused'; lastDate: LocalDate}
  | {kind: 'skipped'; night: Night}
  | {kind: 'countdown'; night: Night; shiftMinutes: number};

export const selectHomeStatus = createSelector(
  (state: RootState) => state.schedules.length > 0,
  selectRingingNight,
  selectPendingNight,
  (state: RootState) => state.nights.upcoming[0],
  (state: RootState) => state.overrides,
  selectNightDate,
  (
    hasSchedules,
    ringingNight,
    pendingNight,
    firstNight,
    {items, pause},
    nightDate,
  ): HomeStatus => {
    if (ringingNight) {
      return {kind: 'ringing', night: ringingNight};
    }
    if (!pendingNight) {
      return {kind: hasSchedules ? 'off' : 'empty'};
    }
    if (pause && pause.lastDate >= nightDate) {
      return {kind: 'paused', lastDate: pause.lastDate};
    }
    if (firstNight?.state === 'skipped') {
      return {kind: 'skipped', night: firstNight};
    }
    const shiftMinutes = findOverride(items, pendingNight)?.shiftMinutes ?? 0;
    return {kind: 'countdown', night: pendingNight, shiftMinutes};
  },
);

export const selectWeek = createSelector(
  selectNightDate,
  (state: RootState) => state.device.locale.firstWeekday,
  selectRecentNights,
  (state: RootState) => state.nights.upcoming,
  (nightDate, firstWeekday, recentNights, upcoming) =>
    buildWeek(nightDate, firstWeekday, [...recentNights, ...upcoming]),
);
