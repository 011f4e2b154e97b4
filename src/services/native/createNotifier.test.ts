import {installNativeModules} from '../../../test/native/installNativeModules';
import {ALARM_SOUNDS} from '../../domain/types';

// Values of notifee's enums, as its native modules receive and send them.
const EVENT = {dismissed: 0, press: 1, delivered: 3, triggerCreated: 7};
const ALARM_TYPE = {inexact: 1, exact: 3, alarmClock: 4};
const REPEAT = {never: -1, weekly: 2};
const SCOPE = {displayed: 1, trigger: 2};

const REQUEST = {
  id: 'ring-1',
  triggerAt: new Date('2099-01-15T22:30:00Z'),
  title: 'Time for bed',
  body: 'Tap to get into bed.',
  alert: 'chimes',
};

function setUp(platform) {
  const native = installNativeModules(platform);
  const notifier = jest.requireActual('./createNotifier').createNotifier();

  /** Returns what reaches the native module after notifee's validators. */
  async function scheduleNotification(changes = {}) {
    await notifier.schedule({...REQUEST, ...changes});
    const [notification, trigger] =
      native.notifee.createTriggerNotification.mock.lastCall;
    return {notification, trigger};
  }

  return {...native, notifier, scheduleNotification};
}

function buildEvent(type) {
  return {type, detail: {notification: {id: 'ring-1'}}};
}

describe.each(['android', 'ios'])('on %s', platform => {
  it('passes the id, text and time of a request', async () => {
    const {scheduleNotification} = setUp(platform);

    const {notification, trigger} = await scheduleNotification();

    expect(notification).toMatchObject({
      id: 'ring-1',
      title: 'Time for bed',
      body: 'Tap to get into bed.',
    });
    expect(trigger.timestamp).toBe(REQUEST.triggerAt.getTime());
  });

  it('rejects a time that is not in the future', async () => {
    const {scheduleNotification} = setUp(platform);

    await expect(
      scheduleNotification({triggerAt: new Date(0)}),
    ).rejects.toThrow('must be in the future');
  });

  it('lists the pending ids', async () => {
    const {notifier, notifee} = setUp(platform);
    notifee.getTriggerNotificationIds.mockResolvedValue(['ring-1']);

    expect(await notifier.getPendingIds()).toEqual(['ring-1']);
  });

  it('lists only the displayed notifications that it scheduled', async () => {
    const {notifier, notifee} = setUp(platform);
    notifee.getDisplayedNotifications.mockResolvedValue([
      {id: 'ring-1', trigger: {type: 0}},
      {id: '1', notification: {title: 'Rain'}},
    ]);

    expect(await notifier.getDisplayedIds()).toEqual(['ring-1']);
  });

  it('cancels pending and displayed notifications together', async () => {
    const {notifier, notifee} = setUp(platform);

    await notifier.cancelAll();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  it('reports a press in the foreground', () => {
    const {notifier, reactNative} = setUp(platform);
    const listener = jest.fn();
    notifier.onEvent(listener);

    reactNative.DeviceEventEmitter.emit(
      'app.notifee.notification-event',
      buildEvent(EVENT.press),
    );

    expect(listener.mock.calls).toEqual([[{type: 'pressed', id: 'ring-1'}]]);
  });
});

describe('Android payload', () => {
  it.each([...ALARM_SOUNDS, 'vibration'])(
    'rings %s full screen on its own channel for 55 seconds',
    async alert => {
      const {scheduleNotification} = setUp('android');

      const {notification} = await scheduleNotification({alert});

      expect(notification.android).toMatchObject({
        channelId: `alarm_${alert}`,
        category: 'alarm',
        fullScreenAction: {launchActivity: 'default'},
        loopSound: true,
        timeoutAfter: 55_000,
      });
    },
  );

  it.each(['chimes', 'notice'])('opens the app from %s', async alert => {
    const {scheduleNotification} = setUp('android');

    const {notification} = await scheduleNotification({alert});

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('shows a notice without interrupting', async () => {
    const {scheduleNotification} = setUp('android');

    const {notification} = await scheduleNotification({alert: 'notice'});

    expect(notification.android).toMatchObject({
      channelId: 'notice',
      category: 'reminder',
      loopSound: false,
    });
    expect(notification.android.fullScreenAction).toBeUndefined();
  });

  it('arms a ring as an alarm clock', async () => {
    const {trigger} = await setUp('android').scheduleNotification();

    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.alarmClock);
  });

  it('keeps a notice out of the next-alarm indicator', async () => {
    const {trigger} = await setUp('android').scheduleNotification({
      alert: 'notice',
    });

    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.exact);
  });

  it('arms an inexact alarm when exact alarms are denied', async () => {
    const {scheduleNotification, notifee} = setUp('android');
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm: 0}});

    const {trigger} = await scheduleNotification();

    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.inexact);
  });

  it('repeats weekly, so that a reboot does not fire an overdue ring', async () => {
    const {trigger} = await setUp('android').scheduleNotification();

    expect(trigger.repeatFrequency).toBe(REPEAT.weekly);
  });

  it.each([
    ['cancel', SCOPE.trigger],
    ['dismiss', SCOPE.displayed],
  ])('limits %s to its own scope', async (method, scope) => {
    const {notifier, notifee} = setUp('android');

    await notifier[method](['ring-1']);

    const [ids, actualScope] =
      notifee.cancelAllNotificationsWithIds.mock.lastCall;
    expect([ids, actualScope]).toEqual([['ring-1'], scope]);
  });
});

describe('iOS payload', () => {
  it.each([
    ...ALARM_SOUNDS.map(sound => [sound, `alarm_${sound}.wav`]),
    ['vibration', 'alarm_silent.wav'],
  ])('rings %s as time sensitive with %s', async (alert, sound) => {
    const {notification} = await setUp('ios').scheduleNotification({alert});

    expect(notification.ios).toMatchObject({
      sound,
      interruptionLevel: 'timeSensitive',
    });
  });

  it('gives a notice no sound', async () => {
    const {notification} = await setUp('ios').scheduleNotification({
      alert: 'notice',
    });

    expect(notification.ios.sound).toBeUndefined();
  });

  it('never repeats, because a repeating trigger loses its date', async () => {
    const {trigger} = await setUp('ios').scheduleNotification();

    expect(trigger.repeatFrequency).toBe(REPEAT.never);
  });

  it.each([
    ['cancel', 'cancelTriggerNotificationsWithIds'],
    ['dismiss', 'cancelDisplayedNotificationsWithIds'],
  ])('maps %s to %s', async (method, nativeMethod) => {
    const {notifier, notifee} = setUp('ios');

    await notifier[method](['ring-1']);

    expect(notifee[nativeMethod]).toHaveBeenCalledWith(['ring-1']);
  });
});

describe('Android headless task', () => {
  it('reports a delivery', async () => {
    const {notifier, runHeadlessTask} = setUp('android');
    const listener = jest.fn();
    notifier.onEvent(listener);

    await runHeadlessTask(buildEvent(EVENT.delivered));

    expect(listener.mock.calls).toEqual([[{type: 'delivered', id: 'ring-1'}]]);
  });

  it('cancels the weekly repeat of a delivered notification', async () => {
    const {notifee, runHeadlessTask} = setUp('android');

    await runHeadlessTask(buildEvent(EVENT.delivered));

    expect(notifee.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['ring-1'], SCOPE.trigger, null],
    ]);
  });

  it('lasts until the listener settles', async () => {
    const {notifier, runHeadlessTask} = setUp('android');
    let isListenerDone = false;
    notifier.onEvent(async () => {
      await new Promise(setImmediate);
      isListenerDone = true;
    });

    await runHeadlessTask(buildEvent(EVENT.press));

    expect(isListenerDone).toBe(true);
  });

  it.each(['triggerCreated', 'dismissed'])('ignores %s', async eventName => {
    const {notifier, runHeadlessTask} = setUp('android');
    const listener = jest.fn();
    notifier.onEvent(listener);

    await runHeadlessTask(buildEvent(EVENT[eventName]));

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting to a removed listener', async () => {
    const {notifier, runHeadlessTask} = setUp('android');
    const listener = jest.fn();
    const unsubscribe = notifier.onEvent(listener);

    unsubscribe();
    await runHeadlessTask(buildEvent(EVENT.press));

    expect(listener).not.toHaveBeenCalled();
  });
});
