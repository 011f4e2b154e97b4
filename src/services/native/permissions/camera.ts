import {Linking} from 'react-native';
import type {CameraFactory} from 'react-native-vision-camera';
import type {PermissionAdapter} from './types';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

/** Evaluates the camera library, which creates native objects and enumerates the cameras. */
function loadCamera(): CameraFactory {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-vision-camera').VisionCamera;
}

export const cameraPermission: PermissionAdapter = {
  getStatus: async () =>
    PERMISSION_STATUSES[loadCamera().cameraPermissionStatus],

  async request() {
    const camera = loadCamera();
    if (PERMISSION_STATUSES[camera.cameraPermissionStatus] === 'denied') {
      await Linking.openSettings();
    } else {
      await camera.requestCameraPermission();
    }
  },

  openSettings: () => Linking.openSettings(),
};
