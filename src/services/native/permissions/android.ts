import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {PermissionsAndroid} from 'react-native';
import type {PermissionStatus} from '../../../domain/types';
import {CHANNEL_IDS} from '../notificationChannels';
import AlarmSupport from '../specs/NativeAlarmSupportAndroid';
import {cameraPermission} from './camera';
import type {PermissionAdapters} from './types';

const ALARM_CHANNEL_IDS = Object.values(CHANNEL_IDS).filter(
  id => id !== CHANNEL_IDS.notice,
);

function toStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'denied';
}

async function areNotificationsEnabled(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

/** Returns an alarm channel that the user blocked, or lowered so that it cannot interrupt. */
async function findRestrictedChannelId(): Promise<string | undefined> {
  const channels = await notifee.getChannels();
  return channels.find(
    ({id, importance = AndroidImportance.NONE}) =>
      ALARM_CHANNEL_IDS.includes(id) && importance < AndroidImportance.HIGH,
  )?.id;
}

export const androidPermissions: PermissionAdapters = {
  notifications: {
    // Android does not tell "never asked" from "denied".
    getStatus: async () => toStatus(await areNotificationsEnabled()),
    async request() {
      if (await areNotificationsEnabled()) {
        return;
      }
      const result = await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      );
      // This is also the result below API 33, which has no prompt.
      if (result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN) {
        await notifee.openNotificationSettings();
      }
    },
    openSettings: () => notifee.openNotificationSettings(),
  },

  exactAlarms: {
    getStatus: async () => toStatus(await canScheduleExactAlarms()),
    openSettings: () => notifee.openAlarmPermissionSettings(),
  },

  alarmChannel: {
    getStatus: async () => toStatus(!(await findRestrictedChannelId())),
    openSettings: async () =>
      notifee.openNotificationSettings(await findRestrictedChannelId()),
  },

  fullScreenAlarm: {
    getStatus: async () =>
      toStatus(AlarmSupport?.canUseFullScreenIntent() === true),
    openSettings: async () => AlarmSupport?.openFullScreenIntentSettings(),
  },

  // A vendor's battery manager can also remove alarms, but its state cannot be read.
  batteryExemption: {
    getStatus: async () =>
      toStatus(!(await notifee.isBatteryOptimizationEnabled())),
    async openSettings() {
      const isOptimized = await notifee.isBatteryOptimizationEnabled();
      const {activity: vendorActivity} = await notifee.getPowerManagerInfo();
      await (!isOptimized && vendorActivity
        ? notifee.openPowerManagerSettings()
        : notifee.openBatteryOptimizationSettings());
    },
  },

  camera: cameraPermission,
};
