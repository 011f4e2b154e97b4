import notifee, {
  EventType,
  type Event,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationEvent, NotificationRequest, Notifier} from '../types';
import {canScheduleExactAlarms} from './permissions/android';
import {
  buildAndroidTrigger,
  buildIosTrigger,
  buildNotification,
} from './notificationPayload';

type Listener = (event: NotificationEvent) => Promise<void>;

/**
 * Android also starts the background handler for TRIGGER_NOTIFICATION_CREATED.
 * Reporting it would make every reconcile cause another.
 */
const REPORTED_EVENT_TYPES: Partial<
  Record<EventType, NotificationEvent['type']>
> = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'pressed',
};

async function buildTrigger(
  request: NotificationRequest,
): Promise<TimestampTrigger> {
  return Platform.OS === 'android'
    ? buildAndroidTrigger(request, await canScheduleExactAlarms())
    : buildIosTrigger(request.triggerAt);
}

/** Create it while the entry module is evaluated: a headless launch needs the background handler. */
export function createNotifier(): Notifier {
  const listeners = new Set<Listener>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    const reportedType = REPORTED_EVENT_TYPES[type];
    const id = detail.notification?.id;
    if (!reportedType || !id) {
      return;
    }
    if (Platform.OS === 'android' && reportedType === 'delivered') {
      // Removes the weekly repeat that buildAndroidTrigger adds.
      await notifee.cancelTriggerNotifications([id]);
    }
    await Promise.all(
      [...listeners].map(listener => listener({type: reportedType, id})),
    );
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  return {
    async schedule(request) {
      await notifee.createTriggerNotification(
        buildNotification(request),
        await buildTrigger(request),
      );
    },

    cancel: ids => notifee.cancelTriggerNotifications(ids),

    dismiss: ids => notifee.cancelDisplayedNotifications(ids),

    cancelAll: () => notifee.cancelAllNotifications(),

    getPendingIds: () => notifee.getTriggerNotificationIds(),

    async getDisplayedIds() {
      const notifications = await notifee.getDisplayedNotifications();
      // On Android the list includes the player's media notification, which has no trigger.
      return notifications.flatMap(({id, trigger}) =>
        id && trigger ? [id] : [],
      );
    },

    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
