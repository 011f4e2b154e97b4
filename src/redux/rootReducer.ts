import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {accountSlice} from './slices/account';
import {alarmSlice} from './slices/alarm';
import {deviceSlice} from './slices/device';
import {lockSelectionSlice} from './slices/lockSelection';
import {milestonesSlice} from './slices/milestones';
import {nightsSlice} from './slices/nights';
import {overridesSlice} from './slices/overrides';
import {playbackSlice} from './slices/playback';
import {schedulesSlice} from './slices/schedules';
import {settingsSlice} from './slices/settings';
import {testRunSlice} from './slices/testRun';

export const allDataDeleted = createAction('allDataDeleted');

const combinedReducer = combineSlices(
  accountSlice,
  alarmSlice,
  deviceSlice,
  lockSelectionSlice,
  milestonesSlice,
  nightsSlice,
  overridesSlice,
  playbackSlice,
  schedulesSlice,
  settingsSlice,
  testRunSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const isReset = allDataDeleted.match(action);
  return combinedReducer(isReset ? {device: state?.device} : state, action);
}

export function getInitialState(): RootState {
  return rootReducer(undefined, allDataDeleted());
}
