import type {PermissionKind} from '../../src/domain/types';

export const PERMISSION_LABELS: Record<PermissionKind, string> = {
  notifications: 'Notifications',
  notificationSound: 'Notification sounds',
  exactAlarms: 'Alarms and reminders',
  alarmChannel: 'Alarm channel',
  fullScreenAlarm: 'Full-screen alarms',
  batteryExemption: 'Unrestricted battery',
  camera: 'Camera',
  screenTime: 'Screen Time',
};
