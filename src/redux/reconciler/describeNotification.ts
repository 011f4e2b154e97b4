import type {TFunction} from 'i18next';
import type {PlannedNotification} from '../../domain/notificationPlan';
import type {NotificationAlert} from '../../services/types';
import {selectFormatter} from '../selectors/device';
import type {RootState} from '../types';

export function getNotificationAlert(
  {kind}: PlannedNotification,
  {settings}: RootState,
): NotificationAlert {
  if (kind === 'notice') {
    return 'notice';
  }
  return settings.quietMode ? 'vibration' : settings.alarmSound;
}

/** Returns a key that changes whenever the notification's time, sound or text would. */
export function getNotificationKey(
  notification: PlannedNotification,
  state: RootState,
): string {
  const {languageTag, uses24HourClock, timeZone} = state.device.locale;
  return [
    notification.kind,
    notification.triggerAt,
    notification.bedtime,
    getNotificationAlert(notification, state),
    languageTag,
    uses24HourClock ? 'h23' : 'h12',
    timeZone,
  ].join('|');
}

export function getNotificationText(
  {kind, bedtime, repeatIndex}: PlannedNotification,
  state: RootState,
  t: TFunction,
): {title: string; body: string} {
  const copyKey = repeatIndex > 0 ? 'repeat' : kind;
  const time = selectFormatter(state).formatTime(bedtime);
  return {
    title: t(`notification.${copyKey}.title`, {time}),
    body: t(`notification.${copyKey}.body`, {time}),
  };
}
