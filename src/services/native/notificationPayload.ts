import {
  AlarmType,
  AndroidCategory,
  AndroidVisibility,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
  type TimestampTrigger,
} from '@notifee/react-native';
import {RING_DURATION_MS} from '../../domain/notificationPlan';
import type {NotificationAlert, NotificationRequest} from '../types';
import {CHANNEL_IDS} from './notificationChannels';

/** Only an action with this id launches the app. */
const OPEN_APP_ACTION = {id: 'default'};

function buildAndroidOptions(alert: NotificationAlert): NotificationAndroid {
  const commonOptions = {
    channelId: CHANNEL_IDS[alert],
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
    pressAction: OPEN_APP_ACTION,
  };
  if (alert === 'notice') {
    return {...commonOptions, category: AndroidCategory.REMINDER};
  }
  return {
    ...commonOptions,
    // LockScreen.kt identifies a ringing alarm by this category.
    category: AndroidCategory.ALARM,
    fullScreenAction: OPEN_APP_ACTION,
    loopSound: true,
    timeoutAfter: RING_DURATION_MS,
  };
}

function buildIosOptions(alert: NotificationAlert): NotificationIOS {
  if (alert === 'notice') {
    return {interruptionLevel: 'active'};
  }
  return {
    interruptionLevel: 'timeSensitive',
    // iOS vibrates only for a notification that has a sound.
    sound: alert === 'vibration' ? 'alarm_silent.wav' : `alarm_${alert}.wav`,
  };
}

export function buildNotification({
  id,
  title,
  body,
  alert,
}: NotificationRequest): Notification {
  return {
    id,
    title,
    body,
    android: buildAndroidOptions(alert),
    ios: buildIosOptions(alert),
  };
}

export function buildIosTrigger(triggerAt: Date): TimestampTrigger {
  return {type: TriggerType.TIMESTAMP, timestamp: triggerAt.getTime()};
}

function getAlarmType(
  alert: NotificationAlert,
  canScheduleExactAlarms: boolean,
): AlarmType {
  if (!canScheduleExactAlarms) {
    // Notifee would list an exact trigger as pending without arming it.
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  // The system shows the earliest SET_ALARM_CLOCK as the next alarm, which a notice is not.
  return alert === 'notice'
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_ALARM_CLOCK;
}

/**
 * After a reboot notifee fires every overdue one-shot trigger at once, but moves an
 * overdue repeating trigger forward. The trigger therefore repeats weekly, and is
 * cancelled on delivery or by the next reconcile.
 */
export function buildAndroidTrigger(
  {triggerAt, alert}: NotificationRequest,
  canScheduleExactAlarms: boolean,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerAt.getTime(),
    repeatFrequency: RepeatFrequency.WEEKLY,
    alarmManager: {type: getAlarmType(alert, canScheduleExactAlarms)},
  };
}
