import type {Account, Billing} from './account';
import type {AppLocker} from './appLocker';
import type {AudioPlayer, Speech} from './audio';
import type {
  AppLifecycle,
  Clock,
  CrashReporter,
  DeviceSettings,
  Display,
  Haptics,
  KeyValueStorage,
  Permissions,
  ScreenReader,
} from './device';
import type {Notifier} from './notifier';
import type {NativeViews} from './views';

export type * from './account';
export type * from './appLocker';
export type * from './audio';
export type * from './device';
export type * from './notifier';
export type * from './views';

/** Everything outside the app's own process. Each entry point builds one. */
export interface Services extends NativeViews {
  account: Account;
  appLocker: AppLocker;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  deviceSettings: DeviceSettings;
  display: Display;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  permissions: Permissions;
  screenReader: ScreenReader;
  speech: Speech;
  storage: KeyValueStorage;
}
