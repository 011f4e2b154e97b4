import type {PhonePlatform} from '../../src/domain/types';
import type {
  NotificationEvent,
  NotificationRequest,
  Notifier,
  Unsubscribe,
} from '../../src/services/types';
import type {FakeClock} from './createFakeClock';
import type {FakeLifecycle} from './createFakeLifecycle';
import type {FakePermissions} from './createFakePermissions';

/** The limit of iOS, applied on both platforms. On overflow the last added are kept. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type NotifierCall =
  | {method: 'schedule'; request: NotificationRequest}
  | {method: 'cancel' | 'dismiss'; ids: string[]}
  | {method: 'cancelAll'};

export interface Delivery extends NotificationRequest {
  deliveredAt: Date;
}

export interface FakeNotifier extends Notifier {
  /** Every call that changes notifications, oldest first. */
  readonly calls: NotifierCall[];
  /** Every notification that reached the user, oldest first. */
  readonly deliveries: Delivery[];
  /** Makes `schedule` reject. */
  failsScheduling: boolean;
  /** Returns the pending notifications in trigger order. */
  getPending(): NotificationRequest[];
  /** Returns the displayed notifications, oldest first. */
  getDisplayed(): Delivery[];
  /** Opens the app from a displayed notification. Without a listener, the event waits for the next one. */
  press(id: string): Promise<void>;
  clearDisplayed(): void;
  /** Disarms the pending notifications and keeps them listed, as a force-stop does on Android. */
  disarmPending(): void;
}

interface Dependencies {
  platform: PhonePlatform;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  /** Asks for the app's process to be started if it is not running. */
  requestLaunch(options: {isForeground: boolean}): void;
}

type Listener = (event: NotificationEvent) => Promise<void>;

export function createFakeNotifier({
  platform,
  clock,
  lifecycle,
  permissions,
  requestLaunch,
}: Dependencies): FakeNotifier {
  const pending = new Map<
    string,
    {request: NotificationRequest; disarm: Unsubscribe}
  >();
  const displayed = new Map<string, Delivery>();
  const listeners = new Set<Listener>();
  const queuedEvents: NotificationEvent[] = [];

  function emitEvent(event: NotificationEvent): void {
    listeners.forEach(listener => void listener(event));
  }

  function removePending(id: string): void {
    pending.get(id)?.disarm();
    pending.delete(id);
  }

  function isBlocked({alert}: NotificationRequest): boolean {
    return (
      permissions.getStatusSync('notifications') !== 'granted' ||
      (alert !== 'notice' &&
        permissions.getStatusSync('alarmChannel') === 'denied')
    );
  }

  function deliverNotification(request: NotificationRequest): void {
    pending.delete(request.id);
    if (isBlocked(request)) {
      return;
    }
    const delivery = {...request, deliveredAt: clock.now()};
    notifier.deliveries.push(delivery);
    displayed.set(request.id, delivery);
    if (platform === 'android') {
      requestLaunch({isForeground: false});
    }
    if (platform === 'android' || lifecycle.isForeground()) {
      emitEvent({type: 'delivered', id: request.id});
    }
  }

  const notifier: FakeNotifier = {
    calls: [],
    deliveries: [],
    failsScheduling: false,
    async schedule(request) {
      notifier.calls.push({method: 'schedule', request});
      if (notifier.failsScheduling) {
        throw new Error(`Scheduling notification ${request.id} failed.`);
      }
      if (!(request.triggerAt > clock.now())) {
        throw new Error(`triggerAt of ${request.id} must be in the future.`);
      }
      removePending(request.id);
      const disarm = clock.setWallTimer(
        () => deliverNotification(request),
        request.triggerAt,
      );
      pending.set(request.id, {request, disarm});
      [...pending.keys()]
        .slice(0, -MAX_PENDING_NOTIFICATIONS)
        .forEach(removePending);
    },
    async cancel(ids) {
      notifier.calls.push({method: 'cancel', ids});
      ids.forEach(removePending);
    },
    async dismiss(ids) {
      notifier.calls.push({method: 'dismiss', ids});
      ids.forEach(id => displayed.delete(id));
    },
    async cancelAll() {
      notifier.calls.push({method: 'cancelAll'});
      [...pending.keys()].forEach(removePending);
      displayed.clear();
    },
    getPendingIds: async () => [...pending.keys()],
    getDisplayedIds: async () => [...displayed.keys()],
    onEvent(listener) {
      listeners.add(listener);
      queuedEvents.splice(0).forEach(emitEvent);
      return () => listeners.delete(listener);
    },
    getPending: () =>
      [...pending.values()]
        .map(({request}) => request)
        .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime()),
    getDisplayed: () => [...displayed.values()],
    async press(id) {
      if (!displayed.delete(id)) {
        throw new Error(`Notification ${id} is not displayed.`);
      }
      requestLaunch({isForeground: true});
      if (listeners.size > 0) {
        lifecycle.setForeground(true);
        emitEvent({type: 'pressed', id});
      } else {
        queuedEvents.push({type: 'pressed', id});
      }
      await clock.advanceBy(0);
    },
    clearDisplayed: () => displayed.clear(),
    disarmPending: () => pending.forEach(({disarm}) => disarm()),
  };
  return notifier;
}
