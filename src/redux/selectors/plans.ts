import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {getNextNightStart} from '../../domain/localDate';
import {buildLockPlan, containsInstant} from '../../domain/lockPlan';
import {
  buildNotificationPlan,
  type PlannedNotification,
} from '../../domain/notificationPlan';
import type {IsoInstant} from '../../domain/types';
import type {RootState} from '../types';
import {selectCanLock} from './lockAccess';
import {selectRecentNights, selectRingingNight} from './nights';

export function selectNotificationPlan(
  state: RootState,
): PlannedNotification[] {
  const ringingNight = selectRingingNight(state);
  const {testRun} = state;
  return buildNotificationPlan({
    nights: [
      ...(ringingNight ? [ringingNight] : []),
      ...state.nights.upcoming.filter(night => night.state === 'pending'),
    ],
    advanceNoticeMinutes: state.settings.advanceNoticeMinutes,
    silencedUntil: state.alarm.silencedUntil,
    testRingAt: testRun && !testRun.isAlarmOver ? testRun.ringAt : null,
  });
}

export const selectLockPlan = createSelector(
  selectCanLock,
  selectRecentNights,
  (state: RootState) => state.nights.upcoming,
  (state: RootState) => state.device.now,
  (canLock, recentNights, upcoming, now) =>
    buildLockPlan(canLock ? [...recentNights, ...upcoming] : [], now),
  {memoize: lruMemoize},
);

/** The end of the running lock, or null while apps are open. */
export function selectLockedUntil(state: RootState): IsoInstant | null {
  const [window] = selectLockPlan(state).windows;
  return window && containsInstant(window, state.device.now)
    ? window.endAt
    : null;
}

/** The end of the running lock, or of one that starts later in the current night. */
export function selectNextLockEnd(state: RootState): IsoInstant | null {
  const [window] = selectLockPlan(state).windows;
  const nextNightStart = getNextNightStart(new Date(state.device.now));
  return window && window.startAt < nextNightStart ? window.endAt : null;
}
