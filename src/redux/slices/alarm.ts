import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoInstant} from '../../domain/types';
import {foregroundChanged} from './device';

interface AlarmState {
  /** The ring at which the user closed the Alarm screen; the next ring reopens it. */
  closedRingAt: IsoInstant | null;
  /** When a notification was last pressed, which stops its sound. */
  pressedAt: IsoInstant | null;
  silencedUntil: IsoInstant | null;
}

const initialState: AlarmState = {
  closedRingAt: null,
  pressedAt: null,
  silencedUntil: null,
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

export const {alarmClosed, notificationPressed, silenceChanged} =
  alarmSlice.actions;
