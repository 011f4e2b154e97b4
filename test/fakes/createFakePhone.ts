import type {PhonePlatform} from '../../src/domain/types';
import type {Services, Unsubscribe} from '../../src/services/types';
import {createFakeAccount} from './createFakeAccount';
import {createFakeAppLocker} from './createFakeAppLocker';
import {createFakeAudioPlayer} from './createFakeAudioPlayer';
import {createFakeBilling} from './createFakeBilling';
import {createFakeCamera} from './createFakeCamera';
import {createFakeClock} from './createFakeClock';
import {
  createFakeCrashReporter,
  createFakeDeviceSettings,
  createFakeDisplay,
  createFakeHaptics,
  createFakeScreenReader,
} from './createFakeDevice';
import {createFakeLifecycle} from './createFakeLifecycle';
import {createFakeNotifier} from './createFakeNotifier';
import {
  createFakePermissions,
  type PermissionStatuses,
} from './createFakePermissions';
import {createFakeAppPicker, createFakeTimePicker} from './createFakePickers';
import {createFakeProcess, type FakeProcess} from './createFakeProcess';
import {createFakeSpeech} from './createFakeSpeech';
import {createFakeStorage} from './createFakeStorage';

export interface FakePhoneOptions {
  now: Date | string;
  platform: PhonePlatform;
  /** A permission that is absent here is granted. */
  permissions?: PermissionStatuses;
}

export interface LaunchOptions {
  /** False for a headless launch. */
  isForeground: boolean;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A phone whose storage, notifications and locks outlive the app's process. */
export function createFakePhone(options: FakePhoneOptions) {
  const {platform} = options;
  const launchListeners = new Set<(options: LaunchOptions) => void>();
  let appProcess: FakeProcess | null = null;

  const clock = createFakeClock(options.now);
  const lifecycle = createFakeLifecycle();
  const permissions = createFakePermissions(platform, options.permissions);
  const appLocker = createFakeAppLocker(clock, permissions);
  const notifier = createFakeNotifier({
    platform,
    clock,
    lifecycle,
    permissions,
    requestLaunch(launchOptions) {
      if (!appProcess) {
        launchListeners.forEach(listener => listener(launchOptions));
      }
    },
  });
  const fakes = {
    account: createFakeAccount(clock),
    appLocker,
    audioPlayer: createFakeAudioPlayer(clock),
    billing: createFakeBilling(clock),
    crashReporter: createFakeCrashReporter(),
    deviceSettings: createFakeDeviceSettings(platform),
    display: createFakeDisplay(platform),
    haptics: createFakeHaptics(),
    lifecycle,
    notifier,
    permissions,
    screenReader: createFakeScreenReader(),
    speech: createFakeSpeech(clock),
    storage: createFakeStorage(clock),
  };
  const camera = createFakeCamera();
  const timePicker = createFakeTimePicker();
  const appPicker = createFakeAppPicker(appLocker);

  /** Ends the app's process: its timers and listeners are dropped and its services become inert. */
  function killApp(): void {
    appProcess?.kill();
    appProcess = null;
    lifecycle.setForeground(false);
    void fakes.audioPlayer.stop();
    fakes.display.setKeepAwake(false);
    fakes.display.setShowWhenLocked(false);
  }

  /** Starts a process, after killing the running one. `overrides` replace the phone's own fakes. */
  function createServices(
    {isForeground}: LaunchOptions = {isForeground: true},
    overrides: Partial<Pick<Services, keyof typeof fakes>> = {},
  ): Services {
    killApp();
    lifecycle.setForeground(isForeground);
    appProcess = createFakeProcess(clock, lifecycle);
    return {
      ...appProcess.bindServices({...fakes, ...overrides}),
      clock: appProcess.clock,
      FaceCamera: camera.createView(appProcess.clock),
      TimePicker: timePicker.View,
      AppPicker: appPicker.View,
    };
  }

  return {
    ...fakes,
    platform,
    clock,
    camera,
    timePicker,
    appPicker,
    createServices,
    killApp,
    /** Returns the app's running process, or null. */
    getProcess: (): FakeProcess | null => appProcess,
    /** Kills the app. Android also drops its displayed notifications; pending ones are restored. */
    reboot(): void {
      killApp();
      if (platform === 'android') {
        notifier.clearDisplayed();
      }
    },
    /** Reports that the system starts the dead app: for a press, or headless for a delivery on Android. */
    onLaunchRequest(listener: (options: LaunchOptions) => void): Unsubscribe {
      launchListeners.add(listener);
      return () => launchListeners.delete(listener);
    },
  };
}
