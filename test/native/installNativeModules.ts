import {Platform} from 'react-native';
import type {PhonePlatform} from '../../src/domain/types';

/** test/setup.ts corrects this version, and a registry reset would undo that. */
const {reactNativeVersion} = Platform.constants;

const resolveWith = (value?: unknown) => jest.fn().mockResolvedValue(value);

/** The methods of notifee's native module that the app reaches, answering as if everything is allowed. */
function createNotifeeModule() {
  const settings = {
    authorizationStatus: 1,
    android: {alarm: 1},
    ios: {sound: 1},
  };
  return {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: resolveWith(),
    cancelAllNotifications: resolveWith(),
    cancelAllNotificationsWithIds: resolveWith(),
    cancelDisplayedNotificationsWithIds: resolveWith(),
    cancelTriggerNotificationsWithIds: resolveWith(),
    getTriggerNotificationIds: resolveWith([]),
    getDisplayedNotifications: resolveWith([]),
    getChannels: resolveWith([]),
    getNotificationSettings: resolveWith(settings),
    requestPermission: resolveWith(settings),
    isBatteryOptimizationEnabled: resolveWith(false),
    getPowerManagerInfo: resolveWith({activity: null}),
    openNotificationSettings: resolveWith(),
    openAlarmPermissionSettings: resolveWith(),
    openBatteryOptimizationSettings: resolveWith(),
    openPowerManagerSettings: resolveWith(),
  };
}

function createAlarmSupportModule() {
  return {
    setShowWhenLocked: jest.fn(),
    canUseFullScreenIntent: jest.fn(() => true),
    openFullScreenIntentSettings: jest.fn(),
  };
}

/**
 * Resets the module registry and mocks only the native side of notifee, so that its
 * JavaScript and validators run. Notifee reads the platform when it is evaluated:
 * load the adapter after this call.
 */
export function installNativeModules(platform: PhonePlatform) {
  jest.resetModules();
  const reactNative =
    jest.requireActual<typeof import('react-native')>('react-native');
  const notifee = createNotifeeModule();
  const alarmSupport = createAlarmSupportModule();
  const registerHeadlessTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );

  reactNative.Platform.OS = platform;
  reactNative.Platform.constants.reactNativeVersion = reactNativeVersion;
  reactNative.NativeModules.NotifeeApiModule = notifee;
  reactNative.NativeModules.AlarmSupportAndroid =
    platform === 'android' ? alarmSupport : undefined;

  /** Delivers `event` as Android does when the app is not in the foreground. */
  function runHeadlessTask(event: object) {
    const [, getTask] = registerHeadlessTask.mock.calls.find(
      ([name]) => name === 'app.notifee.notification-event',
    )!;
    return getTask()(event);
  }

  return {reactNative, notifee, alarmSupport, runHeadlessTask};
}
