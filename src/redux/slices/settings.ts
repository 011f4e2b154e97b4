import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../domain/types';

const initialState: Settings = {
  alarmSound: 'chimes',
  voiceCues: true,
  onboarded: false,
  quietMode: false,
  advanceNoticeMinutes: 30,
  breathingMinutes: 5,
  sleepSound: 'rain',
  soundTimerMinutes: 30,
  freeScheduleId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(settings, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
