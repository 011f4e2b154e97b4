import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TestRun} from '../../domain/testRun';
import type {IsoInstant} from '../../domain/types';

export const testRunSlice = createSlice({
  name: 'testRun',
  initialState: null as TestRun | null,
  reducers: {
    testRunStarted: (_, {payload}: PayloadAction<{ringAt: IsoInstant}>) => ({
      ringAt: payload.ringAt,
      isAlarmOver: false,
    }),
    testAlarmEnded(testRun) {
      if (testRun) {
        testRun.isAlarmOver = true;
      }
    },
    testRunEnded: () => null,
  },
});

export const {testRunStarted, testAlarmEnded, testRunEnded} =
  testRunSlice.actions;
