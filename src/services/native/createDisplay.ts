import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import type {Display} from '../types';
import AlarmSupport from './specs/NativeAlarmSupportAndroid';

export function createDisplay(): Display {
  return {
    setKeepAwake(isEnabled) {
      const update = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // Android rejects when the activity is destroyed, and then no window is left to update.
      update().catch(() => {});
    },

    setShowWhenLocked: isEnabled => AlarmSupport?.setShowWhenLocked(isEnabled),
  };
}
