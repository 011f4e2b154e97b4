import {
  ALARM_PERMISSIONS,
  type AlarmPermission,
  type PermissionStatus,
} from '../../domain/types';
import type {RootState} from '../types';

/** Without these the alarm still rings, but less reliably or less visibly. */
const OPTIONAL_PERMISSIONS: AlarmPermission[] = [
  'fullScreenAlarm',
  'batteryExemption',
];

export function isMissing(status: PermissionStatus | undefined): boolean {
  return status === 'denied' || status === 'undetermined';
}

/** The most severe missing permission that stops the alarm from ringing on time. */
export function selectBlockingPermission(
  state: RootState,
): AlarmPermission | undefined {
  return ALARM_PERMISSIONS.find(
    kind =>
      isMissing(state.device.permissions[kind]) &&
      !OPTIONAL_PERMISSIONS.includes(kind),
  );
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
  return state.nights.upcoming.length > 0 ? 'ready' : 'unscheduled';
}
