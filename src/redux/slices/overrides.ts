import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {findOverride} from '../../domain/overrides';
import type {NightOverride, Pause} from '../../domain/types';
import {scheduleDeleted} from './schedules';

/** Old overrides are dropped by count, not by date, so a wrong clock cannot remove a skip. */
const MAX_OVERRIDE_COUNT = 30;

interface OverridesState {
  items: NightOverride[];
  pause: Pause | null;
}

const initialState: OverridesState = {items: [], pause: null};

export const overridesSlice = createSlice({
  name: 'overrides',
  initialState,
  reducers: {
    /** Merges the payload into the override of the same night. */
    nightOverridden(state, {payload}: PayloadAction<NightOverride>) {
      const override = findOverride(state.items, payload);
      if (override) {
        Object.assign(override, payload);
      } else {
        state.items = [...state.items, payload].slice(-MAX_OVERRIDE_COUNT);
      }
    },
    shiftsCleared(state, {payload}: PayloadAction<{scheduleId: string}>) {
      for (const override of state.items) {
        if (override.scheduleId === payload.scheduleId) {
          delete override.shiftMinutes;
        }
      }
    },

    pauseChanged(state, {payload}: PayloadAction<Pause | null>) {
      state.pause = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(scheduleDeleted, (state, {payload}) => {
      state.items = state.items.filter(item => item.scheduleId !== payload);
    }),
});

export const {nightOverridden, shiftsCleared, pauseChanged} =
  overridesSlice.actions;
