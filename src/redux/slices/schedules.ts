import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schedule} from '../../domain/types';

/** In creation order. */
const initialState: Schedule[] = [];

export const schedulesSlice = createSlice({
  name: 'schedules',
  initialState,
  reducers: {
    scheduleSaved(schedules, {payload}: PayloadAction<Schedule>) {
      const index = schedules.findIndex(({id}) => id === payload.id);
      schedules[index === -1 ? schedules.length : index] = payload;
    },
    scheduleDeleted: (schedules, {payload}: PayloadAction<string>) =>
      schedules.filter(({id}) => id !== payload),
  },
});

export const {scheduleSaved, scheduleDeleted} = schedulesSlice.actions;
