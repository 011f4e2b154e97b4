import {SILENCE_DURATION_MS} from '../../domain/bedCheck';
import {FREE_WIND_DOWN} from '../../domain/entitlement';
import {addMilliseconds} from '../../domain/instant';
import {checkInNight, getRingTimeout} from '../../domain/night';
import {hasConflict} from '../../domain/schedule';
import {TEST_RING_DELAY_MS} from '../../domain/testRun';
import type {CheckMethod} from '../../domain/types';
import {advanceState} from '../reconciler/advanceState';
import {selectIsTestRinging, selectLatestRing} from '../selectors/alarm';
import {selectCheckInNight, selectRecentNights} from '../selectors/nights';
import {
  alarmClosed,
  notificationPressed,
  rezonedNightChanged,
  silenceChanged,
} from '../slices/alarm';
import {nightsChanged} from '../slices/nights';
import {testAlarmEnded, testRunEnded, testRunStarted} from '../slices/testRun';
import type {AppThunk} from '../types';
import {startWindDown} from './playback';

/** Closing the screen leaves a real alarm repeating, and ends a test alarm. */
export const closeAlarm = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const ringAt = selectLatestRing(state);
  if (selectIsTestRinging(state)) {
    dispatch(testAlarmEnded());
  } else if (ringAt !== null) {
    dispatch(alarmClosed({ringAt}));
  }
};

/** Reopens the alarm, including one that rang at the local time of a new zone. */
export const handleNotificationPress = (): AppThunk => (dispatch, getState) => {
  dispatch(advanceState());
  const {alarm, device} = getState();
  const night = alarm.rezonedNight;
  dispatch(notificationPressed(device.now));
  dispatch(rezonedNightChanged(null));
  if (
    night &&
    device.now < getRingTimeout(night) &&
    !selectRecentNights(getState()).some(other => hasConflict(other, night))
  ) {
    dispatch(nightsChanged({saved: [{...night, state: 'ringing'}]}));
  }
};

export const silenceAlarm =
  (): AppThunk =>
  (dispatch, _getState, {clock}) => {
    const now = clock.now().toISOString();
    dispatch(silenceChanged(addMilliseconds(now, SILENCE_DURATION_MS)));
  };

/** Records a passed bed check and starts the wind-down that was chosen ahead of time. */
export const checkIn =
  (checkMethod: Exclude<CheckMethod, 'none'>): AppThunk =>
  (dispatch, getState) => {
    dispatch(advanceState());
    const state = getState();
    const night = selectCheckInNight(state);
    if (selectIsTestRinging(state)) {
      dispatch(testAlarmEnded());
      void dispatch(startWindDown({nightId: null, type: FREE_WIND_DOWN}));
    } else if (night) {
      const type = night.windDown ?? FREE_WIND_DOWN;
      dispatch(testRunEnded());
      dispatch(
        nightsChanged({
          saved: [checkInNight(night, checkMethod, state.device.now)],
        }),
      );
      void dispatch(startWindDown({nightId: night.id, type}));
    }
  };

export const startTestRun =
  (): AppThunk =>
  (dispatch, _getState, {clock}) => {
    const now = clock.now().toISOString();
    dispatch(
      testRunStarted({ringAt: addMilliseconds(now, TEST_RING_DELAY_MS)}),
    );
  };
