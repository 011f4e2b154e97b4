import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoInstant, Night} from '../../domain/types';
import {foregroundChanged} from './device';

interface AlarmState {
  /** The ring at which the user closed the Alarm screen; the next ring reopens it. */
  closedRingAt: IsoInstant | null;
  /** When a notification was last pressed, which stops its sound. */
  pressedAt: IsoInstant | null;
  silencedUntil: IsoInstant | null;
  /** A night that a zone change removed from the plan. Only a pressed notification proves that it rang. */
  rezonedNight: Night | null;
}

const initialState: AlarmState = {
  closedRingAt: null,
  pressedAt: null,
  silencedUntil: null,
  rezonedNight: null,
};

export const alarmSlice = createSlice({
  name: 'alarm',
  initialState,
  reducers: {
    alarmClosed(alarm, {payload}: PayloadAction<{ringAt: IsoInstant}>) {
      alarm.closedRingAt = payload.ringAt;
    },
    notificationPressed(alarm, {payload}: PayloadAction<IsoInstant>) {
      alarm.pressedAt = payload;
      alarm.closedRingAt = null;
    },
    rezonedNightChanged(alarm, {payload}: PayloadAction<Night | null>) {
      alarm.rezonedNight = payload;
    },
    silenceChanged(alarm, {payload}: PayloadAction<IsoInstant | null>) {
      alarm.silencedUntil = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(foregroundChanged, (alarm, {payload: isForeground}) => {
      if (isForeground) {
        alarm.closedRingAt = null;
      }
    }),
});

export const {
  alarmClosed,
  notificationPressed,
  rezonedNightChanged,
  silenceChanged,
} = alarmSlice.actions;
