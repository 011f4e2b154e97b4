import {nanoid} from '@reduxjs/toolkit';
import {
  type ScheduleDraft,
  type ScheduleErrors,
  validateSchedule,
} from '../../domain/scheduleForm';
import type {Schedule} from '../../domain/types';
import {selectIsPremium} from '../selectors/entitlement';
import {selectCanAddSchedule} from '../selectors/schedules';
import {shiftsCleared} from '../slices/overrides';
import {scheduleSaved} from '../slices/schedules';
import {settingsChanged} from '../slices/settings';
import type {AppThunk} from '../types';

const SCHEDULE_ID_LENGTH = 8;

/** Creates a schedule, or updates `existing`. Returns the errors; with any error nothing is saved. */
export const saveSchedule =
  (draft: ScheduleDraft, existing?: Schedule): AppThunk<ScheduleErrors> =>
  (dispatch, getState, {clock}) => {
    const state = getState();
    const errors = validateSchedule(
      draft,
      state.schedules.filter(({id}) => id !== existing?.id),
    );
    if (!existing && !selectCanAddSchedule(state)) {
      errors.time ??= 'limitReached';
    }
    if (Object.keys(errors).length > 0) {
      return errors;
    }
    if (!existing) {
      // After the next lapse the user chooses again, among all schedules.
      dispatch(settingsChanged({freeScheduleId: null}));
    } else if (existing.time !== draft.time) {
      dispatch(shiftsCleared({scheduleId: existing.id}));
    }
    dispatch(
      scheduleSaved({
        ...draft,
        id: existing?.id ?? nanoid(SCHEDULE_ID_LENGTH),
        active: existing?.active ?? true,
        createdAt: existing?.createdAt ?? clock.now().toISOString(),
      }),
    );
    return errors;
  };

/** For a free user, the toggled schedule becomes the one that can ring. A premium user's toggle clears that choice. */
export const toggleSchedule =
  (schedule: Schedule, active: boolean): AppThunk =>
  (dispatch, getState) => {
    const freeScheduleId = selectIsPremium(getState()) ? null : schedule.id;
    dispatch(settingsChanged({freeScheduleId}));
    dispatch(scheduleSaved({...schedule, active}));
  };
