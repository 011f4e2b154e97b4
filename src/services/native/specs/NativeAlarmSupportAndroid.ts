import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * The Android calls that notifee lacks. Codegen requires this file's name and both exports.
 * @public
 */
export interface Spec extends TurboModule {
  setShowWhenLocked(isEnabled: boolean): void;
  canUseFullScreenIntent(): boolean;
  openFullScreenIntentSettings(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('AlarmSupportAndroid');
