import {
  isPermissionMissing,
  OPTIONAL_PERMISSIONS,
} from '../../domain/permission';
import {
  ALARM_PERMISSIONS,
  type AlarmPermission,
  type Night,
} from '../../domain/types';
import type {RootState} from '../types';
import {selectRingingNight} from './nights';

/** The most severe missing permission that stops the alarm from ringing on time. */
export function selectBlockingPermission(
  state: RootState,
): AlarmPermission | undefined {
  return ALARM_PERMISSIONS.find(
    kind =>
      isPermissionMissing(state.device.permissions[kind]) &&
      !OPTIONAL_PERMISSIONS.includes(kind),
  );
}

/** The last night for which an alarm is set. */
export function selectLastAlarmNight(state: RootState): Night | undefined {
  return state.nights.upcoming.at(-1) ?? selectRingingNight(state);
}

export function selectAlarmReadiness(
  state: RootState,
): 'blocked' | 'failed' | 'unscheduled' | 'ready' {
  if (selectBlockingPermission(state)) {
    return 'blocked';
  }
  if (state.device.hasSchedulingFailure) {
    return 'failed';
  }
  return selectLastAlarmNight(state) ? 'ready' : 'unscheduled';
}
