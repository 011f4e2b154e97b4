import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {findOverride} from '../../domain/overrides';
import type {LocalDate, NightOverride, Pause} from '../../domain/types';
import {scheduleDeleted} from './schedules';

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
        state.items.push(payload);
      }
    },
    shiftsCleared(state, {payload}: PayloadAction<{scheduleId: string}>) {
      for (const override of state.items) {
        if (override.scheduleId === payload.scheduleId) {
          delete override.shiftMinutes;
        }
      }
    },
    overridesExpired(state, {payload}: PayloadAction<{before: LocalDate}>) {
      state.items = state.items.filter(({date}) => date >= payload.before);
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

export const {nightOverridden, shiftsCleared, overridesExpired, pauseChanged} =
  overridesSlice.actions;
