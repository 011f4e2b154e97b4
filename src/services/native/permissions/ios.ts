import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {PermissionStatus} from '../../../domain/types';
import {
  getScreenTimeStatus,
  requestScreenTime,
} from '../screenTime/authorization';
import {cameraPermission} from './camera';
import type {PermissionAdapters} from './types';

const NOTIFICATION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  // Provisional notifications are silent, and the prompt can still be shown.
  [AuthorizationStatus.PROVISIONAL]: 'undetermined',
} as const;

async function getNotificationStatus(): Promise<PermissionStatus> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return NOTIFICATION_STATUSES[authorizationStatus];
}

function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

export const iosPermissions: PermissionAdapters = {
  notifications: {
    getStatus: getNotificationStatus,
    async request() {
      if ((await getNotificationStatus()) === 'denied') {
        await openAppSettings();
        return;
      }
      await notifee.requestPermission({badge: false, carPlay: false});
    },
    openSettings: openAppSettings,
  },

  notificationSound: {
    async getStatus() {
      const {ios} = await notifee.getNotificationSettings();
      // The setting is NOT_SUPPORTED until notifications have been requested.
      return ios.sound === IOSNotificationSetting.DISABLED
        ? 'denied'
        : 'granted';
    },
    openSettings: openAppSettings,
  },

  camera: cameraPermission,

  screenTime: {
    getStatus: getScreenTimeStatus,
    request: requestScreenTime,
    openSettings: openAppSettings,
  },
};
