import type {View} from 'react-native';
import type {
  LocaleSettings,
  PermissionKind,
  PermissionStatus,
  PhonePlatform,
} from '../../domain/types';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Permissions {
  /** Resolves with `unsupported` when `kind` does not exist on this platform. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt, or opens the system setting when no prompt can be shown. */
  request(kind: PermissionKind): Promise<void>;
  openSettings(kind: PermissionKind): Promise<void>;
}

export interface DeviceSettings {
  platform: PhonePlatform;
  /** Returns the current values; they can change while the app is in the background. */
  getLocaleSettings(): LocaleSettings;
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  /** Shows the app over the Android lock screen. No effect on iOS. */
  setShowWhenLocked(isEnabled: boolean): void;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announce(message: string): void;
  /** Moves the screen reader's cursor to `view`. */
  focus(view: View): void;
}

export type HapticPattern =
  'selection' | 'impact' | 'success' | 'error' | 'inhale' | 'exhale';

export interface Haptics {
  trigger(pattern: HapticPattern): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}
