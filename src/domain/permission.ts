import type {AlarmPermission, PermissionStatus} from './types';

/** Without these the alarm still rings, but less reliably or less visibly. */
export const OPTIONAL_PERMISSIONS: AlarmPermission[] = [
  'fullScreenAlarm',
  'batteryExemption',
];

/** `status` is undefined until it has been read. */
export function isPermissionMissing(
  status: PermissionStatus | undefined,
): boolean {
  return status === 'denied' || status === 'undetermined';
}
