import type {View} from 'react-native';
import type {LocaleSettings, PhonePlatform} from '../../src/domain/types';
import type {
  CrashReporter,
  DeviceSettings,
  Display,
  HapticPattern,
  Haptics,
  ScreenReader,
} from '../../src/services/types';

export type FakeLocale = Omit<LocaleSettings, 'timeZone'>;

export interface FakeDeviceSettings extends DeviceSettings {
  /** The time zone is not settable here: it is the one that `Date` and `Intl` use. */
  setLocale(changes: Partial<FakeLocale>): void;
}

export function createFakeDeviceSettings(
  platform: PhonePlatform,
): FakeDeviceSettings {
  let locale: FakeLocale = {
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  return {
    platform,
    getLocaleSettings: () => ({
      ...locale,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    setLocale(changes) {
      locale = {...locale, ...changes};
    },
  };
}

export interface FakeDisplay extends Display {
  isKeptAwake: boolean;
  isShownWhenLocked: boolean;
}

export function createFakeDisplay(platform: PhonePlatform): FakeDisplay {
  const display: FakeDisplay = {
    isKeptAwake: false,
    isShownWhenLocked: false,
    setKeepAwake(isEnabled) {
      display.isKeptAwake = isEnabled;
    },
    setShowWhenLocked(isEnabled) {
      display.isShownWhenLocked = isEnabled && platform === 'android';
    },
  };
  return display;
}

export interface FakeScreenReader extends ScreenReader {
  /** The messages that were spoken, oldest first. A disabled reader speaks none. */
  readonly announcements: string[];
  /** The view that the app last moved the cursor to. */
  getFocusedView(): View | null;
  isEnabledSync(): boolean;
  setEnabled(isEnabled: boolean): void;
}

export function createFakeScreenReader(): FakeScreenReader {
  let isEnabled = false;
  let focusedView: View | null = null;
  const announcements: string[] = [];
  return {
    announcements,
    isEnabled: async () => isEnabled,
    isEnabledSync: () => isEnabled,
    announce(message) {
      if (isEnabled) {
        announcements.push(message);
      }
    },
    focus(view) {
      focusedView = view;
    },
    getFocusedView: () => focusedView,
    setEnabled(value) {
      isEnabled = value;
    },
  };
}

export interface FakeHaptics extends Haptics {
  /** The triggered patterns, oldest first. */
  readonly patterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const patterns: HapticPattern[] = [];
  return {patterns, trigger: pattern => void patterns.push(pattern)};
}

export interface FakeCrashReporter extends CrashReporter {
  /** The captured errors, oldest first. */
  readonly errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {errors, captureError: error => void errors.push(error)};
}
