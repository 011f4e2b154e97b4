import {addMinutes} from '../../domain/instant';
import {
  findOverride,
  type MoveError,
  type PauseError,
  validateMove,
  validatePause,
} from '../../domain/overrides';
import type {LocalDate, Night, WindDownType} from '../../domain/types';
import {selectNightDate} from '../selectors/device';
import {selectOpenNight, selectRecentNights} from '../selectors/nights';
import {nightsChanged} from '../slices/nights';
import {nightOverridden, pauseChanged} from '../slices/overrides';
import type {AppThunk} from '../types';

export const chooseWindDown =
  (windDown: WindDownType): AppThunk =>
  (dispatch, getState) => {
    const night = selectOpenNight(getState());
    if (!night) {
      return;
    }
    const {date, scheduleId} = night;
    dispatch(nightOverridden({date, scheduleId, windDown}));
    if (night.state === 'ringing') {
      dispatch(nightsChanged({saved: [{...night, windDown}]}));
    }
  };

/** Moves an upcoming night to `shiftMinutes` from its schedule's time; 0 undoes a move. */
export const moveNight =
  (night: Night, shiftMinutes: number): AppThunk<MoveError | null> =>
  (dispatch, getState, {clock}) => {
    const state = getState();
    const currentShift =
      findOverride(state.overrides.items, night)?.shiftMinutes ?? 0;
    const error = validateMove(
      {usualAt: addMinutes(night.scheduledAt, -currentShift), shiftMinutes},
      [...selectRecentNights(state), ...state.nights.upcoming].filter(
        other => other.id !== night.id,
      ),
      clock.now().toISOString(),
    );
    if (error === null) {
      const {date, scheduleId} = night;
      dispatch(nightOverridden({date, scheduleId, shiftMinutes}));
    }
    return error;
  };

/** Applies to every bedtime that is still ahead on the night of `date`. */
export const setNightSkipped =
  ({date}: Night, skipped: boolean): AppThunk =>
  (dispatch, getState) => {
    for (const night of getState().nights.upcoming) {
      if (night.date === date) {
        dispatch(
          nightOverridden({date, scheduleId: night.scheduleId, skipped}),
        );
      }
    }
  };

/** Pauses every schedule from the current night through the night dated `lastDate`. */
export const pauseSchedules =
  (lastDate: LocalDate): AppThunk<PauseError | null> =>
  (dispatch, getState) => {
    const pause = {firstDate: selectNightDate(getState()), lastDate};
    const error = validatePause(pause);
    if (error === null) {
      dispatch(pauseChanged(pause));
    }
    return error;
  };
